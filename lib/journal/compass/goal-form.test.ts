import fc from "fast-check";

import { targetText } from "@/lib/language/goals";
import { withGoal } from "@/testing/goals";
import { edited, NEW_JOURNAL, testId, threeYears } from "@/testing/journals";

import { canSaveGoal, newGoalFrom } from "./goal-form";
import { goalMadeFrom, linkGoalsToReflections } from "./goal-links";
import { addGoal, markGoalDone, reviseGoal } from "./goals";
import { targetDoubt } from "./target-date";

const TODAY = "2027-01-06";
const reflection = { ...threeYears().reflections[0], toChange: "Run\n5 km " };

test("a reflection keeps its goal when that is reworded and completed", () => {
  const journal = { ...NEW_JOURNAL, reflections: [reflection] };
  const { details, reflectionId } = newGoalFrom(journal, { reflection: reflection.id });
  const made = edited(journal, addGoal, { ...details, reflectionId });
  const { id } = made.goals[0];
  const reworded = edited(made, reviseGoal, { ...details, id, title: "Walk" });
  expect(goalMadeFrom(edited(reworded, markGoalDone, id).goals, reflection.id)).toMatchObject({
    title: "Walk",
    areaId: reflection.areaId,
    localDate: TODAY,
  });
});

test("however long a reflection is, its goal opens ready to save", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 200, size: "max" }), (text) => {
      const journal = { ...NEW_JOURNAL, reflections: [{ ...reflection, toChange: `I ${text}` }] };
      expect(canSaveGoal(newGoalFrom(journal, { reflection: reflection.id }).details)).toBe(true);
    }),
  );
});

describe("linking 1.0.0's goals", () => {
  const { areaId } = reflection;
  const { goals } = withGoal([], { areaId, status: "done" });
  const written = (month: number, more = {}) => ({
    ...reflection,
    id: testId(10 + month),
    createdAt: `2026-0${month}-02T12:00:00Z`,
    ...more,
  });

  test("takes the area's last matching reflection before the goal, or else the first after", () => {
    const linkOf = (...reflections) =>
      linkGoalsToReflections({ goals, reflections })[0].reflectionId;
    expect(linkOf(written(4), written(2), written(1))).toBe(testId(12));
    expect(linkOf(written(5), written(4), written(2, { areaId: testId(9) }))).toBe(testId(14));
    expect(linkOf(written(2, { toChange: "Run" }))).toBeUndefined();
  });

  test.each([{ localDate: "2026-03-01" }, { reflectionId: testId(9) }])(
    "leaves one with %j",
    (since) => {
      const newer = [{ ...goals[0], ...since }];
      expect(linkGoalsToReflections({ goals: newer, reflections: [written(2)] })).toBe(newer);
    },
  );
});

test.each([
  ["2026-12-31", "You aimed for 31 Dec 2026"],
  ["2027-01-06", "By today"],
  ["2027-01-07", "By tomorrow"],
  ["2027-01-20", "14 days to go"],
  ["2027-01-21", "By 21 Jan"],
])("a target of %s reads %s", (date, text) => {
  expect(targetText(date, TODAY)).toBe(text);
});

test.each([
  ["2027-01-05", 1, { kind: "past" }],
  ["2027-01-06", 1, undefined],
  ["2028-01-06", 1, undefined],
  ["2028-01-07", 1, { kind: "beyondHorizon", fits: 3 }],
  ["2030-01-07", 1, { kind: "beyondHorizon", fits: 5 }],
  ["2032-01-07", 5, { kind: "beyondHorizon" }],
] as const)(
  "a target of %s over %i years is queried only as it is set",
  (targetDate, horizon, doubt) => {
    const aim = { horizon, targetDate };
    expect(targetDoubt(aim, { horizon }, TODAY)).toEqual(doubt);
    expect(targetDoubt(aim, aim, TODAY)).toBeUndefined();
  },
);

test("shortening the horizon under a target queries it", () => {
  const targetDate = "2029-01-01";
  expect(targetDoubt({ horizon: 1, targetDate }, { horizon: 3, targetDate }, TODAY)).toEqual({
    kind: "beyondHorizon",
    fits: 3,
  });
});
