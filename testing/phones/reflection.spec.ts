import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";
import { assessmentOn, NEW_JOURNAL } from "@/testing/journals";
import { expect, test } from "@/testing/phone-host/test";

const [HEALTH, CAREER] = DEFAULT_AREAS.map(({ id }) => id);
const journal = {
  ...NEW_JOURNAL,
  assessments: [assessmentOn("2027-01-06", [2, 5, 5, 5, 5, 5, 5, 5])],
};

test("last month's unsaved feeling is dated, and saving another area leaves it alone", async ({
  phone,
}) => {
  await phone.open({ journal, path: "/wheel/reflect" });
  await phone.role("radio", "Tense").tap();
  await phone.role("radio", /^5/).tap();
  await phone.press("Skip");

  await phone.set({ now: "2027-02-06T12:00:00Z" });
  await phone.launch("/wheel/reflect");
  await phone.press("Another area");
  await phone.role("radio", /^Career/).tap();
  await phone.field("Going well").fill("A kind team");
  await phone.button("Save").doubleTap();
  expect(phone.button("New assessment")).toBeShown();
  expect(phone.stored("reflections")).toMatchObject([{ areaId: CAREER }]);

  await phone.goTo("/wheel/reflect");
  expect(phone.text("Begun on 6 Jan, and not saved yet.").obstacle()).toBeUndefined();
  await phone.press("Discard");
  await phone.press("Discard");
  await phone.field("Going well").fill("Early nights");
  await phone.press("Save");
  expect(phone.stored("reflections")[1]).toMatchObject({ feeling: "", checkInSkipped: true });
});

test("a double tap on Save does not also save the other area begun in this visit", async ({
  phone,
}) => {
  await phone.open({ journal, path: "/wheel/reflect" });
  await phone.field("Going well").fill("Half a thou");
  await phone.press("Another area");
  await phone.role("radio", /^Career/).tap();
  await phone.field("Going well").fill("A kind team");
  await phone.button("Save").doubleTap();
  expect(phone.stored("reflections")).toMatchObject([{ areaId: CAREER }]);
  expect(phone.field("Going well").value()).toBe("Half a thou");
});

test("a reflection opens its goal after that is reworded and completed", async ({ phone }) => {
  await phone.open({ journal, path: `/more/area/${HEALTH}` });
  await phone.field("Want to change").fill("Sleep more");
  await phone.press("Save");
  await phone.press("Make this a goal");
  await phone.field("Title").fill("In bed by ten");
  await phone.press("Save");
  await phone.press("Mark done");
  await phone.press("Back");
  await phone.press("Open its goal");
  expect(phone.text("In bed by ten")).toBeShown();
  expect(phone.role("tab", /^More/).isSelected()).toBe(true);
});

test("deleting a reflection deletes the goal that was begun from it and abandoned", async ({
  phone,
}) => {
  const everything = (): string => JSON.stringify(phone.storage.entries);
  await phone.open({ journal, path: `/wheel/area/${HEALTH}` });
  await phone.field("Want to change").fill("A private thing");
  await phone.press("Save");
  await phone.press("Make this a goal");
  await phone.field("Title").fill("A private thing, soon");
  await phone.press("Back");
  expect(everything()).toContain("A private thing, soon");
  await phone.press("Delete the reflection of 6 Jan 2027");
  await phone.press("Delete");
  expect(everything()).not.toContain("A private thing");
});

test("Delete on a reflection's own page asks, goes back, and takes unsaved changes too", async ({
  phone,
}) => {
  await phone.open({ journal, path: `/wheel/area/${HEALTH}` });
  await phone.field("Want to change").fill("A private thing");
  await phone.press("Save");
  await phone.press(/^Edit the reflection/);
  await phone.field("Going well").fill("Another private thing");
  for (const button of ["Delete", "Cancel"]) await phone.press(button);
  expect(phone.field("Going well").value()).toBe("Another private thing");
  expect(phone.stored("reflections")).toHaveLength(1);

  await phone.press("Delete");
  await phone.button("Delete").doubleTap();
  expect(phone.role("heading", "Health")).toBeShown();
  expect(phone.text("Reflection deleted.")).toBeShown();
  expect(JSON.stringify(phone.storage.entries)).not.toContain("private thing");
});
