import { assessmentOn, NEW_JOURNAL, withPro } from "@/testing/journals";

import { latestWheel } from "./latest-wheel";
import { suggestedAreas } from "./suggestions";
import { figuresOf } from "../wheel/figures";

const TODAY = "2027-01-06";

function slicesFor(latest, before = [], isPro = true) {
  const assessments = [assessmentOn("2026-12-05", before), assessmentOn(TODAY, latest)];
  return latestWheel(withPro({ ...NEW_JOURNAL, assessments }, isPro), TODAY).slices;
}

test.each([
  [["2026-11-01", "2026-12-05", "2099-03-05"], "2026-12-05", "2026-11-01"],
  [["2026-12-05", "2027-01-07", "2027-01-08"], "2027-01-07", "2026-12-05"],
  [["2098-01-01", "2099-03-05"], "2099-03-05", undefined],
])("of %j, the latest is %s and the one before it %s", (days, latestDay, dayBefore) => {
  const assessments = days.map((day) => assessmentOn(day, [5]));
  const { latest, previous } = latestWheel(withPro({ ...NEW_JOURNAL, assessments }), TODAY);
  expect([latest.localDate, previous?.localDate]).toEqual([latestDay, dayBefore]);
});

test("the corner figures count a 0 and leave out an area that was not rated", () => {
  expect(figuresOf(slicesFor([0, 8.3, undefined, 5]))).toEqual({
    average: 4.4,
    highest: 8.3,
    lowest: 0,
    spread: 8.3,
  });
  expect(figuresOf(slicesFor([]))).toBeUndefined();
});

test("the average's change needs Pro, and the same areas both times", () => {
  expect(figuresOf(slicesFor([6, 7], [5, 5])).averageChange).toBe(1.5);
  expect(figuresOf(slicesFor([6, 7], [5, 5], false)).averageChange).toBeUndefined();
  expect(figuresOf(slicesFor([6, 7, 10], [5, 5])).averageChange).toBeUndefined();
});

test("reflection starts with the lowest area and, with Pro, offers the one that moved most", () => {
  const reasons = (...given) =>
    suggestedAreas(slicesFor(...given)).map(({ name, reason }) => `${reason}: ${name}`);
  expect(reasons([7, 0, 4], [6, 1, 9])).toEqual(["lowest: Career", "movedMost: Finances"]);
  expect(reasons([7, 0, 4], [6, 1, 9], false)).toEqual(["lowest: Career"]);
  expect(reasons([7, 2], [7, 2])).toEqual(["lowest: Career"]);
  expect(reasons([10, 10], [10, 8])).toEqual(["movedMost: Career"]);
});
