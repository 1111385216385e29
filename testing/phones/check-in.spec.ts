import { NEW_JOURNAL } from "@/testing/journals";
import { notificationsOf } from "@/testing/phone-host/modules/notifications";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

import { FINANCES, HEALTH, REST, SECOND_MONTH } from "./check-in-journals";

async function rate(phone: Phone, journal = SECOND_MONTH): Promise<void> {
  await phone.open({ journal, path: "/wheel/assess" });
  await phone.press("Save");
}

async function pressAll(phone: Phone, ...buttons: string[]): Promise<void> {
  for (const button of buttons) await phone.press(button);
}

test("a check-in looks back, reflects, and ends with a plan, though killed at every step", async ({
  phone,
}) => {
  const killAndReturn = async (): Promise<void> => {
    await phone.wait(1000);
    await phone.launch();
    await phone.press("Finish your check-in");
  };
  await rate(phone);
  await phone.role("checkbox", /^Book a class/).tap();
  await phone.role("radio", "Partly").doubleTap();
  await phone.field("What do you notice?").fill("Lighter evenings");
  await killAndReturn();
  expect(phone.field("What do you notice?").value()).toBe("Lighter evenings");
  await phone.button("Next").doubleTap();

  expect(phone.role("heading", "Finances")).toBeShown();
  await phone.field("Want to change").fill("Know where it goes");
  await killAndReturn();
  await phone.button("Save").doubleTap();

  expect(phone.text("Stopping before I have to.")).toBeShown();
  await phone.role("radio", /^4/).tap();
  await killAndReturn();
  await phone.press("Next");

  await phone.role("slider", "Hoping for").act("increment");
  await phone.field("One small step").fill("Open the statement");
  await killAndReturn();
  await phone.button("Done").doubleTap();

  expect(phone.stored("reflections")).toMatchObject([{ areaId: FINANCES }]);
  expect(phone.stored("assessments")).toMatchObject([
    { focus: { outcome: "partly", step: { done: true } } },
    {
      line: "Lighter evenings",
      lived: { [REST]: 4 },
      focus: {
        areaId: FINANCES,
        want: "Know where it goes",
        hopedScore: 5,
        step: { text: "Open the statement", done: false },
      },
    },
  ]);
  expect(phone.button("New assessment")).toBeShown();
  expect(phone.button("Finish your check-in")).not.toBeShown();
});

test("passing every step stores nothing, and replacing today's asks none of them", async ({
  phone,
}) => {
  await rate(phone, NEW_JOURNAL);
  const rated = phone.stored("assessments");
  await pressAll(phone, "Next", "Next", "Done");
  expect(phone.stored("assessments")).toEqual(rated);
  await pressAll(phone, "New assessment", "Save", "Replace");
  expect(phone.button("New assessment")).toBeShown();
});

test("how it went is asked without scrolling, and the confetti ends with that step", async ({
  phone,
}) => {
  await rate(phone);
  expect(phone.role("radio", "Not this time").obstacle()).toBeUndefined();
  expect(phone.testId("confetti").count()).toBe(1);
  await phone.button("Next").tap({ settle: 50 });
  expect(phone.testId("confetti").count()).toBe(0);
});

test("a wedge opens its area, and Back returns to the saved reflection to change it", async ({
  phone,
}) => {
  await rate(phone);
  await phone.role("img", /^Wheel: /).tap({ at: { x: 0.6, y: 0.25 } });
  await phone.field("Want to change").fill("Sleap");
  await phone.press("Save");
  await phone.back();
  expect(phone.field("Want to change").value()).toBe("Sleap");
  await phone.field("Want to change").fill("Sleep");
  await pressAll(phone, "Save", "Next", "Done");
  expect(phone.stored("reflections")).toMatchObject([{ areaId: HEALTH, toChange: "Sleep" }]);
  expect(phone.stored("assessments")[1].focus).toMatchObject({ areaId: HEALTH, want: "Sleep" });
});

test("what was typed before Skip is on home, saved or waiting", async ({ phone }) => {
  await rate(phone);
  await phone.field("What do you notice?").fill("Lighter ");
  await phone.wait(2000);
  await phone.field("What do you notice?").type("evenings");
  await phone.press("Next");
  await phone.field("Going well").fill("Half a thought");
  await phone.press("Skip");
  expect(phone.text("Lighter evenings")).toBeShown();
  expect(phone.text("Half a thought")).toBeShown();
  await pressAll(phone, "Finish your check-in", "Save", "Next");
  await phone.field("What do you want?").fill("A cushion");
  await pressAll(phone, "Skip", "Not now");
  await phone.launch();
  expect(phone.button("Finish your check-in")).not.toBeShown();
  await phone.goTo(`/wheel/focus/${phone.stored("assessments")[1].id}`);
  expect(phone.field("What do you want?").value()).toBe("A cushion");
});

test("a line past its limit is not cut, and waits", async ({ phone }) => {
  await rate(phone);
  await phone.field("What do you notice?").fill("a".repeat(143));
  expect(phone.text("3 over the limit")).toBeShown();
  expect(phone.button("Next").isDisabled()).toBe(true);
  await pressAll(phone, "Skip", "Finish your check-in");
  expect(phone.field("What do you notice?").value()).toHaveLength(143);
});

test("a focus that fails to save stays on screen", async ({ phone }) => {
  await rate(phone, NEW_JOURNAL);
  await pressAll(phone, "Next", "Next");
  await phone.field("What do you want?").fill("Sleep");
  phone.storage.fault = () => "fail";
  await phone.press("Done");
  expect(phone.text(/^Couldn't save/)).toBeShown();
  phone.storage.fault = () => undefined;
  await phone.press("Done");
  expect(phone.stored("assessments")[0].focus.want).toBe("Sleep");
});

test("the reminder is offered in view, for this day of the month", async ({ phone }) => {
  await rate(phone, NEW_JOURNAL);
  await pressAll(phone, "Next", "Next");
  expect(phone.role("switch", "Monthly reminder").obstacle()).toBeUndefined();
  await phone.role("switch", "Monthly reminder").tap();
  expect(phone.stored("settings")).toMatchObject({ reminderOn: true, reminderDay: 6 });
  expect(notificationsOf(phone).alarms.size).toBe(1);
});

test("two months on, neither the reminder nor a broken-off check-in is offered again", async ({
  phone,
}) => {
  await rate(phone, NEW_JOURNAL);
  await pressAll(phone, "Next", "Next");
  await phone.set({ now: "2027-03-06T12:00:00Z" });
  await phone.launch();
  expect(phone.button("Finish your check-in")).not.toBeShown();
  await pressAll(phone, "New assessment", "Save", "Next", "Next");
  expect(phone.field("One small step")).toBeShown();
  expect(phone.role("switch")).not.toBeShown();
});

test("a check-in broken off at the values goes on when they have been let go", async ({
  phone,
}) => {
  await rate(phone);
  await pressAll(phone, "Next", "Next");
  phone.kill();
  await phone.open({ storage: { ...phone.storage.entries, "wheel-life:chosenValues": "[]" } });
  await phone.press("Finish your check-in");
  expect(phone.label("Step 3 of 3")).toBeShown();
});

test("a month averaging 3 has less confetti, and anchors, breathing and care within reach", async ({
  phone,
}) => {
  const handfuls = (): number => phone.testId("confetti").views()[0].children.length;
  await rate(phone);
  const usual = handfuls();
  expect(phone.text(/professional care/)).not.toBeShown();

  const [december] = SECOND_MONTH.assessments;
  const scores = Object.fromEntries(Object.keys(december.scores).map((id) => [id, 3]));
  await rate(phone, { ...SECOND_MONTH, assessments: [{ ...december, scores }] });
  expect(handfuls()).toBeLessThan(usual);
  expect(phone.text("My sister")).toBeShown();
  expect(phone.text(/professional care/)).toBeShown();
  await pressAll(phone, "Breathe for a minute", "Back");
  expect(phone.field("What do you notice?")).toBeShown();
});

test("each question stays in view over a long answer, with the keyboard up at 320 wide", async ({
  phone,
}) => {
  const insets = { top: 24, right: 0, bottom: 24, left: 0 };
  await phone.open({
    journal: NEW_JOURNAL,
    path: "/wheel/assess",
    window: { width: 320, height: 640 },
    insets,
  });
  const answer = async (label: string, question = label): Promise<void> => {
    await phone.field(label).fill("There is a good deal to say about it. ".repeat(12));
    await phone.wait(100);
    expect(phone.text(question).obstacle({ x: 0.5, y: 0.1 }), question).toBeUndefined();
    await phone.field(label).fill("Rest");
  };
  await phone.press("Save");
  await answer("What do you notice?");
  await phone.press("Next");
  await answer("Going well", "What has been good here lately?");
  await answer("Want to change", "What would make this a 6?");
  await phone.press("Save");
  await answer("What do you want?");
  await answer("One small step");
  expect(phone.button("Done").obstacle()).toBeUndefined();
});
