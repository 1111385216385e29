import { GOAL_ID, withGoal } from "@/testing/goals";
import { NEW_JOURNAL } from "@/testing/journals";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

async function chooseThreeWords(phone: Phone): Promise<void> {
  await phone.open({ journal: NEW_JOURNAL, path: "/values/choose" });
  for (const word of [/^Honesty/, /^Kindness/, /^Courage/])
    await phone.role("checkbox", word).tap();
}

function chosenWords(phone: Phone): (string | undefined)[] {
  return [...phone.stored("chosenValues")]
    .sort((a, b) => a.rank - b.rank)
    .map(({ valueId }) => phone.stored("values").find(({ id }) => id === valueId)?.word);
}

test("onboarding shows each card", async ({ phone }) => {
  await phone.open();
  await phone.button("Next").doubleTap();
  expect(phone.text("2 of 3")).toBeShown();
  await phone.button("Next").doubleTap();
  expect(phone.text("3 of 3")).toBeShown();
});

test("Questions skips no area", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/wheel/assess" });
  await phone.role("radio", "Questions").tap();
  await phone.button("Next").doubleTap();
  await phone.button("Next").doubleTap();
  expect(phone.text(/^Area 3 of 8$/i)).toBeShown();
});

test("a chosen word is let go, and not chosen again in last place", async ({ phone }) => {
  await chooseThreeWords(phone);
  await phone.role("checkbox", /^Honesty/).doubleTap();
  expect(chosenWords(phone)).toEqual(["Kindness", "Courage"]);
});

test("Move up moves twice, and stops at the top", async ({ phone }) => {
  await chooseThreeWords(phone);
  await phone.role("radio", /^Chosen/).tap();
  await phone.button("Move Courage up").doubleTap();
  expect(chosenWords(phone)).toEqual(["Courage", "Honesty", "Kindness"]);
  await phone.button("Move Honesty up").doubleTap();
  expect(chosenWords(phone)).toEqual(["Honesty", "Courage", "Kindness"]);
});

test("Save leaves another area's unfinished reflection unsaved", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/wheel/assess" });
  await phone.button("Save").doubleTap();
  expect(phone.stored("assessments")).toHaveLength(1);
  await phone.press("Next");
  await phone.field("Going well").fill("Half a thought");
  await phone.press("Another area");
  await phone.role("radio", /^Career/).tap();
  await phone.field("Going well").fill("A new role");
  await phone.button("Save").doubleTap();
  expect(phone.stored("reflections")).toMatchObject([{ goingWell: "A new role" }]);
});

test("a second press is ignored while the first one's save is under way", async ({ phone }) => {
  await phone.open({ journal: withGoal([]), path: `/compass/goal/${GOAL_ID}` });
  await phone.field("New step").fill("Buy shoes");
  phone.app.keyboard.pressReturn();
  await phone.pressReturn();
  expect(phone.stored("steps")).toHaveLength(1);
});
