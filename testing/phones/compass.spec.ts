import { saveReview } from "@/lib/journal/reviews/reviews";
import { GOAL_ID, withGoal } from "@/testing/goals";
import { edited, NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";
import { expect, test } from "@/testing/phone-host/test";

const GOAL = `/compass/goal/${GOAL_ID}`;

test("a goal survives a kill as a draft, saves once, and is completed by its step", async ({
  phone,
}) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/compass" });
  await phone.press("Add a goal");
  await phone.field("Title").fill("Run 5 km");
  await phone.role("radio", "Health").tap();
  await phone.pickWhen("Target date", "2027-06-30T23:30");
  await phone.wait(1000);

  await phone.launch("/compass");
  await phone.press("Add a goal");
  await phone.button("Save").doubleTap();
  expect(phone.text("Target date: 30 Jun 2027")).toBeShown();
  await phone.field("New step").fill("Buy shoes");
  await phone.button("Add step").doubleTap();
  await phone.role("checkbox", /^Buy shoes/).tap();
  expect(phone.testId("confetti")).toBeShown();

  await phone.launch("/summary");
  expect(phone.button(/^Run 5 km, 1 of 1 step done, Health, Completed/)).toBeShown();
  expect(phone.stored("goals")).toHaveLength(1);
});

test("a card ticks one step for a double tap, can undo it, and folds away when done", async ({
  phone,
}) => {
  await phone.open({ journal: withGoal(["Buy shoes", "Jog"]), path: "/summary" });
  await phone.tab("Compass");
  await phone.role("checkbox", /^Buy shoes/).doubleTap();
  expect(phone.button("Run 5 km, 1 of 2 steps done")).toBeShown();
  await phone.role("checkbox", /^Jog/).tap();
  await phone.press("Undo");
  await phone.role("checkbox", /^Jog/).tap();
  expect(phone.button(/^Run 5 km/)).not.toBeShown();
  await phone.press("Completed · 1");
  expect(phone.button(/^Run 5 km, 2 of 2 steps done/)).toBeShown();

  await phone.tab("Summary");
  expect(phone.button("Run 5 km, 2 of 2 steps done, Completed 6 Jan 2027")).toBeShown();
});

test("a tick that cannot be saved is taken back, with no confetti", async ({ phone }) => {
  await phone.open({ journal: withGoal(["Buy shoes"]), path: GOAL });
  phone.storage.fault = () => "fail";
  await phone.role("checkbox").tap();
  expect(phone.role("checkbox").isChecked()).toBe(false);
  expect(phone.text(/Couldn't save that/)).toBeShown();
  expect(phone.testId("confetti")).not.toBeShown();
});

test("two quick taps move a step two places, and its card follows", async ({ phone }) => {
  await phone.open({ journal: withGoal(["Jog", "Race", "Buy shoes"]), path: "/compass" });
  await phone.press(/^Run 5 km/);
  await phone.press("Reorder");
  await phone.button("Move up: Buy shoes").doubleTap();
  expect(phone.role("checkbox").names()).toEqual(["Buy shoes", "Jog", "Race"]);
  await phone.back();
  expect(phone.role("checkbox").names()).toEqual(["Buy shoes, next step"]);
});

test("a deleted step's Undo goes once its goal is archived", async ({ phone }) => {
  await phone.open({ journal: withGoal(["Buy shoes", "Jog"]), path: GOAL });
  await phone.press("Edit Jog");
  await phone.press("Delete step");
  expect(phone.button("Undo")).toBeShown();
  await phone.press("Archive");
  expect(phone.button("Undo")).not.toBeShown();
});

test("a goal begun under 1y is found under 3y, and Compass follows its horizon", async ({
  phone,
}) => {
  await phone.open({ journal: withPro(NEW_JOURNAL), path: "/compass" });
  await phone.press("Add a goal");
  await phone.field("Title").fill("Learn Welsh");
  await phone.role("radio", "3y").tap();
  await phone.press("Back");
  await phone.role("radio", "3y").tap();
  await phone.press("Add a goal");
  expect(phone.field("Title").value()).toBe("Learn Welsh");
  await phone.press("Save");

  await phone.press("Edit goal");
  await phone.pickWhen("Target date", "2031-06-30T12:00");
  expect(phone.text(/^That date is more than 3 years away/)).toBeShown();
  await phone.press("Make it a 5-year goal");
  await phone.press("Save");
  await phone.press("Back");
  expect(phone.role("radio", "5y").isChecked()).toBe(true);
  expect(phone.button("Learn Welsh, No steps, By 30 Jun 2031")).toBeShown();
  await phone.tab("Summary");
  expect(phone.button(/^Learn Welsh, No steps, 5-year goal/)).toBeShown();
});

test("a form left with no title does not choose the next goal's horizon", async ({ phone }) => {
  await phone.open({ journal: withPro(NEW_JOURNAL), path: "/compass" });
  await phone.press("Add a goal");
  await phone.role("radio", "Health").tap();
  await phone.press("Back");
  await phone.role("radio", "3y").tap();
  await phone.press("Add a goal");
  expect(phone.role("radio", "3y").isChecked()).toBe(true);
});

test("a goal begun from a value starts with that value linked", async ({ phone }) => {
  const journal = threeYears();
  const courage = journal.values.find(({ word }) => word === "Courage");
  await phone.open({ journal, path: `/values/new-goal?value=${courage?.id}` });
  const linked = phone
    .role("checkbox")
    .all()
    .filter((value) => value.isChecked());
  expect(linked.map((value) => value.name())).toEqual(["Courage"]);
});

test("deleting a goal says that a review keeps it, only if one does", async ({ phone }) => {
  const journal = withGoal(["Jog"]);
  for (const [start, count] of [
    [journal, 0],
    [edited(journal, saveReview, ""), 1],
  ] as const) {
    await phone.open({ journal: start, path: GOAL });
    await phone.press("Delete goal");
    expect(phone.text(/^Its 1 step will be deleted too/)).toBeShown();
    expect(phone.text(/A saved review/).count()).toBe(count);
  }
});

test("drafts stored by 1.0.0 still open", async ({ phone }) => {
  const drafts = {
    "new-goal:3": { title: "Learn Welsh", horizon: 3, valueIds: [] },
    [`new-step:${GOAL_ID}`]: "Find a club",
    "anchor:places": "The pier",
  };
  const storage = Object.fromEntries(
    Object.entries(drafts).map(([name, value]) => [
      `wheel-life:draft:${name}`,
      JSON.stringify(value),
    ]),
  );
  await phone.open({ journal: withPro(withGoal([])), storage, path: GOAL });
  expect(phone.field("New step").value()).toBe("Find a club");
  await phone.press("Back");
  await phone.press("Add a goal");
  expect(phone.field("Title").value()).toBe("Learn Welsh");
  await phone.press("Back");
  await phone.press("Add a place");
  expect(phone.field("Where do you feel well?").value()).toBe("The pier");
});
