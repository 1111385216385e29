import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";
import { NEW_JOURNAL } from "@/testing/journals";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

/** Today the form has its `own` button. A month later it has only the notice's. */
async function expectOneWayToDrop(phone: Phone, path: string, own: string): Promise<void> {
  expect(phone.button(own)).toBeShown();
  expect(phone.button("Discard")).not.toBeShown();

  await phone.set({ now: "2027-02-06T12:00:00Z" });
  await phone.launch(path);
  expect(phone.button(own)).not.toBeShown();
  await phone.press("Discard");
  await phone.press("Discard");
  expect(phone.text(/^Begun/)).not.toBeShown();
}

const FORMS = [
  { path: "/wheel/assess", own: "Start again", taps: ["Questions", /^5, /], role: "radio" },
  { path: "/values/sort", own: "Start again", taps: ["Essential"], role: "button" },
] as const;

for (const { path, own, taps, role } of FORMS) {
  test(`${path} has one way to drop its draft, new or old`, async ({ phone }) => {
    const begin = async (): Promise<void> => {
      for (const name of taps) await phone.role(role, name).nth(0).tap();
    };
    await phone.open({ journal: NEW_JOURNAL, path });
    await begin();
    await expectOneWayToDrop(phone, path, own);
    await begin();
    expect(phone.button(own)).toBeShown();
  });
}

test("a new goal has one way to drop its draft, new or old", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/compass/new-goal" });
  await phone.field("Title").fill("Learn cello");
  await phone.role("radio", "Health").tap();
  await expectOneWayToDrop(phone, "/compass/new-goal", "Discard changes");
});

test("a saved reflection has one way to drop its changes, new or old", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: `/wheel/area/${DEFAULT_AREAS[0]?.id}` });
  await phone.field("Going well").fill("Early nights");
  await phone.press("Save");
  const path = `/wheel/reflection/${phone.stored("reflections")[0]?.id}`;
  await phone.launch(path);
  await phone.role("radio", "Tense").tap();
  await expectOneWayToDrop(phone, path, "Discard changes");
});
