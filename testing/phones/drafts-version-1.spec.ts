import { readFileSync } from "node:fs";

import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";
import { testId } from "@/testing/journals";
import type { Name } from "@/testing/phone-host/locator";
import { expect, test } from "@/testing/phone-host/test";

// What 1.0.0's own bundle stored, with every kind of draft left unfinished.
const storage = JSON.parse(readFileSync("testing/fixtures/version-1/drafts.json", "utf8"));

const HEALTH = DEFAULT_AREAS[0].id;
const [REFLECTION, VALUE, GOAL, NOTE] = [4, 7, 11, 14].map(testId);

type Places = Record<string, [path: string, button?: Name]>;

const IN_THEIR_FORMS: Places = {
  "Old reflection": [`/wheel/area/${HEALTH}`, "Finish your reflection"],
  "Old affirmation": ["/more/affirmations", "Add an affirmation"],
  "Old goal": ["/compass/new-goal?horizon=3"],
  "Old grown goal": [`/compass/new-goal?reflection=${REFLECTION}`],
  "Old area goal": [`/compass/new-goal?area=${HEALTH}`],
  "Old value goal": [`/compass/new-goal?value=${VALUE}`],
  "Old new step": [`/compass/goal/${GOAL}`],
  "Old anchor": ["/compass/anchors/places", "Add a place"],
  "Old new note": ["/summary", /unsaved note/i],
  "Old review": ["/summary", "Save review"],
  "Old new area": ["/more/areas", "Add area"],
};

const BESIDE_SAVED_TEXT: Places = {
  "Old vision": [`/wheel/area/${HEALTH}`],
  "Old rewording": [`/wheel/reflection/${REFLECTION}`],
  "Old meaning": [`/values/value/${VALUE}`],
  "Old daily life": [`/values/value/${VALUE}`],
  "Old word": ["/values/choose", "Edit Gemütlichkeit"],
  "Old saying": ["/more/affirmations", /^Edit/],
  "Old title": [`/compass/edit-goal/${GOAL}`],
  "Old step": [`/compass/goal/${GOAL}`, "Edit List three courses"],
  "Old note": [`/summary/note/${NOTE}`],
  "Old closing": ["/summary/year?year=2026"],
  "Old area": ["/more/areas", /^Health/],
};

test("1.0.0's drafts of new things open in their forms", async ({ phone }) => {
  await phone.open({ storage, path: "/wheel/assess" });
  expect(phone.role("slider", "Health").value()).toBe(8);
  await phone.goTo("/values/sort");
  expect(phone.text(/^3 of /)).toBeShown();
  for (const [words, [path, button]] of Object.entries(IN_THEIR_FORMS)) {
    await phone.launch(path);
    if (button) await phone.press(button);
    const fields = phone.role("textbox").all();
    expect(fields.map((field) => field.value())).toContain(words);
  }
});

test("1.0.0's drafts of changes are offered beside the saved text", async ({ phone }) => {
  await phone.install({ storage });
  for (const [words, [path, button]] of Object.entries(BESIDE_SAVED_TEXT)) {
    await phone.launch(path);
    if (button) await phone.press(button);
    const typed = () =>
      phone
        .role("textbox")
        .all()
        .map((field) => field.value());
    expect(typed()).not.toContain(words);
    await phone.button("Use this version").nth(0).tap();
    expect(typed()).toContain(words);
  }
});
