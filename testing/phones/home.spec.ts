import { GOAL_ID, withGoal } from "@/testing/goals";
import { assessmentOn, NEW_JOURNAL } from "@/testing/journals";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";
import { sampleJournal } from "@/testing/sample";

import { DECEMBER, SECOND_MONTH } from "./check-in-journals";

const SAMPLE = { ...sampleJournal("2027-01-06"), settings: NEW_JOURNAL.settings };
/** The question about a lost phone is answered. */
const storage = { "wheel-life:device:lost-phone": JSON.stringify({ since: 99 }) };

function isLoud(phone: Phone): boolean {
  const colourOf = (name: string): unknown => phone.button(name).props().backgroundColor;
  return colourOf("New assessment") !== colourOf("History");
}

const hasWorklets = (phone: Phone): boolean => "__workletsModuleProxy" in phone.app.realm;

test("New assessment is quiet, and Worklets unloaded, until a check-in is due", async ({
  phone,
}) => {
  await phone.open({ journal: SAMPLE, storage });
  await phone.wait(10_000);
  expect([isLoud(phone), hasWorklets(phone)]).toEqual([false, false]);

  await phone.moveTo("background");
  await phone.set({ now: "2027-02-03T09:00:00Z" });
  await phone.moveTo("active", 10_000);
  expect([isLoud(phone), hasWorklets(phone)]).toEqual([true, true]);

  await phone.button("Not now").doubleTap();
  await phone.set({ now: "2027-02-28T09:00:00Z" });
  await phone.launch();
  expect([isLoud(phone), hasWorklets(phone)]).toEqual([false, false]);
  expect(phone.stored("assessments")).toEqual(SAMPLE.assessments);
});

test("after a long gap there is a welcome and no count, and what was begun is still there", async ({
  phone,
}) => {
  await phone.open({ journal: SECOND_MONTH, storage, path: "/wheel/assess" });
  await phone.role("slider", "Health").act("increment");
  await phone.moveTo("background");
  await phone.set({ now: "2027-09-14T09:00:00Z" });
  await phone.launch();
  expect(phone.role("heading", "Welcome back")).toBeShown();
  expect(phone.text(/^You began one on 6 Jan/)).toBeShown();
  expect(phone.outline()).not.toMatch(/ago|months|weeks|missed/);
});

test("the value changes at midnight, and its page leads back home", async ({ phone }) => {
  await phone.open({ journal: SAMPLE, storage, now: "2027-01-06T23:59:50Z" });
  expect(phone.button(/Rest.*, in your words/)).toBeShown();
  await phone.wait(15_000);
  await phone.press(/Belonging.*, in your words.*Being the one who invites/);
  expect(phone.button("Add a moment")).toBeShown();
  await phone.back();
  expect(phone.role("heading", "January")).toBeShown();
});

test("Compare is suggested once, even if its paywall is closed", async ({ phone }) => {
  const assessments = [DECEMBER, assessmentOn("2027-01-05", [6])];
  await phone.open({ journal: { ...SECOND_MONTH, assessments }, storage });
  await phone.press("See what changed");
  expect(phone.button(/^Buy Pro/)).toBeShown();
  await phone.set({ now: "2027-02-01T09:00:00Z" });
  await phone.launch();
  expect(phone.button("Compare")).toBeShown();
  expect(phone.button("Not now")).not.toBeShown();
});

const { goals, steps } = withGoal(["Buy shoes"]);
const WITH_GOAL = { ...DECEMBER, focus: { ...DECEMBER.focus, goalId: GOAL_ID } };
const HARD = assessmentOn("2027-01-05", [2, 3]);
const LATER_PARTS = [
  ["Look back on 2026", SAMPLE],
  ["Your anchors", { ...SECOND_MONTH, goals, steps, assessments: [WITH_GOAL, HARD] }],
  ["Buy shoes", { ...SECOND_MONTH, goals, steps, assessments: [WITH_GOAL] }],
] as const;

for (const [text, journal] of LATER_PARTS) {
  test(`no button moves at launch as "${text}" arrives`, async ({ phone }) => {
    const firstSeenAt = new Map<string, number>();
    const places = () =>
      phone
        .role("button")
        .all()
        .map((button) => [button.name(), button.box().y] as const);
    await phone.install({ journal, storage });
    await phone.launch(undefined, 1500, () => {
      for (const [name, y] of places()) if (!firstSeenAt.has(name)) firstSeenAt.set(name, y);
      return false;
    });
    expect(phone.text(text)).toBeShown();
    expect(new Map(places())).toEqual(firstSeenAt);
  });
}

test("onboarding's wheel answers a touch, and saves nothing", async ({ phone }) => {
  await phone.open();
  await phone.role("img", /^Wheel: Health 8, /).tap({ at: { x: 0.53, y: 0.42 } });
  expect(phone.role("img", /^Wheel: Health 2, /)).toBeShown();
  for (const button of ["Next", "Next", "Start", "Rate my areas"]) await phone.press(button);
  expect(phone.role("slider", "Health").value()).toBe(5);
  expect(phone.stored("assessments")).toEqual([]);
});

test("a clock that is changed while the app is open is noticed at the next press", async ({
  phone,
}) => {
  await phone.open({ journal: SECOND_MONTH, storage, now: "2026-12-06T12:00:00Z" });
  await phone.set({ now: "2027-01-20T12:00:00Z" });
  await phone.role("tab", /^Wheel/).tap();
  expect(phone.role("heading", "Time for your monthly check-in")).toBeShown();

  await phone.press("New assessment");
  await phone.set({ now: "2027-02-20T12:00:00Z" });
  await phone.press("Save");
  expect(phone.field("What do you notice?")).toBeShown();
  await phone.press("Skip");
  expect(phone.role("heading", "February")).toBeShown();
});

test("the focus stands above an offer of Pro, and a hard month's help above both", async ({
  phone,
}) => {
  const headingsAfter = async (score: number): Promise<string[]> => {
    const assessments = [DECEMBER, assessmentOn("2027-01-05", [score])];
    await phone.open({ journal: { ...SECOND_MONTH, assessments }, storage });
    return phone.role("heading").names().slice(1, 3);
  };
  const focus = "Your focus · 5 Dec 2026";
  expect(await headingsAfter(6)).toEqual([focus, "There is now something to compare"]);
  expect(phone.text(/^Every rated area/)).toBeShown();
  expect(await headingsAfter(1)).toEqual(["Nothing has to be solved today", focus]);
  expect(phone.text(/^Every rated area/)).not.toBeShown();
  expect(phone.button("Breathe for a minute").obstacle()).toBeUndefined();
});
