import { GOAL_ID, withGoal } from "@/testing/goals";
import { NEW_JOURNAL } from "@/testing/journals";
import type { Locator } from "@/testing/phone-host/locator";
import { expect, test } from "@/testing/phone-host/test";

import { FORMS, JOURNAL, launchAt } from "./keyboard-forms";

const PHONES = {
  "a usual phone": {},
  "a small phone with large text": {
    window: { width: 320, height: 640 },
    insets: { top: 24, right: 0, bottom: 24, left: 0 },
    fontScale: 1.3,
  },
};
const LONG_TEXT = "It was a long month, and there is a good deal to say about it. ".repeat(12);

/** The caret is on the last line. */
function expectCaretInView(field: Locator): void {
  const lastLine = { x: 0.5, y: 1 - 14 / field.box().height };
  expect(field.screen.keyboardIsUp).toBe(true);
  expect(field.obstacle(lastLine), `The end of "${field.name()}"`).toBeUndefined();
}

const SEARCHES = [
  { name: "the word search", route: "/values/choose" },
  { name: "the journal's search", route: "/summary/journal" },
];

for (const form of [...FORMS, ...SEARCHES]) {
  for (const [size, settings] of Object.entries(PHONES)) {
    test(`${form.name} stays usable with the keyboard up on ${size}`, async ({ phone }) => {
      await phone.install({ journal: JOURNAL, ...settings });
      await launchAt(phone, form);
      expect(phone.role("textbox")).toBeShown();

      for (const field of phone.role("textbox").all()) {
        for (const text of ["Rest", LONG_TEXT, "Rest"]) {
          await field.fill(text);
          await phone.wait(100);
          expectCaretInView(field);
        }
        for (const way of phone.button(/^(Save|Done|Add step|Back$|Close$)/).all())
          await way.reach();
      }
    });
  }
}

test("a sheet raises the keyboard for its field", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/more/affirmations" });
  await phone.press("Add an affirmation");
  expect(phone.field("Affirmation").isFocused()).toBe(true);
  expectCaretInView(phone.field("Affirmation"));
});

test("a sheet that opens with the keyboard already up stands above it", async ({ phone }) => {
  await phone.open({ journal: withGoal(["Jog"]), path: `/compass/goal/${GOAL_ID}` });
  await phone.field("New step").type("Stretch");
  await phone.press(/^Edit.* Jog/);
  expectCaretInView(phone.field("Step"));
  expect(phone.button("Save").obstacle()).toBeUndefined();
});

test("the keyboard leaves a covered page where it was", async ({ phone }) => {
  await phone.open({ journal: JOURNAL, path: "/summary" });
  const place = await phone.button("New note").reach();
  await phone.press("New note");
  await phone.field("Note").tap();
  await phone.press("Back");
  expect(phone.keyboardIsUp).toBe(false);
  expect(phone.button("New note").point()).toEqual(place);
});
