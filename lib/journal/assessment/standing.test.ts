import { assessmentOn, NEW_JOURNAL, TWELVE_AREAS, withPro } from "@/testing/journals";

import { figuresOf, standingOf, standingSentence, suggestedAreas } from "./standing";

function slicesFor(latest, before = [], isPro = true) {
  const assessments = [assessmentOn("2026-12-05", before), assessmentOn("2027-01-06", latest)];
  return standingOf(withPro({ ...NEW_JOURNAL, assessments }, isPro)).slices;
}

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

test.each([
  [[9, 3, 5], "Fullest in Health. Most room in Career."],
  [[9, 9, 0], "Fullest in Health and Career. Most room in Finances."],
  [[9, 5, 5, 5, 5, 5], "Fullest in Health. Most room in Career, Finances and 3 others."],
  [[0, 0, 0], "Every area you rated stands at 0."],
])("the scores %j read: %s", (scores, sentence) => {
  expect(standingSentence(slicesFor(scores))).toBe(sentence);
});

test("long names that tie are counted, so that the sentence stays short", () => {
  const slices = TWELVE_AREAS.slice(0, 3).map((area, at) => ({ ...area, score: at < 2 ? 9 : 1 }));
  expect(standingSentence(slices)).toMatch(
    /^Fullest in Health of body, mind and sleep and 1 other\./,
  );
});

test("reflection starts with the lowest area and, with Pro, offers the one that moved most", () => {
  const reasons = (...given) =>
    suggestedAreas(slicesFor(...given)).map(({ name, reason }) => `${reason}: ${name}`);
  expect(reasons([7, 0, 4], [6, 1, 9])).toEqual(["Lowest: Career", "Moved most: Finances"]);
  expect(reasons([7, 0, 4], [6, 1, 9], false)).toEqual(["Lowest: Career"]);
  expect(reasons([7, 2], [7, 2])).toEqual(["Lowest: Career"]);
  expect(reasons([10, 10], [10, 8])).toEqual(["Moved most: Career"]);
});
