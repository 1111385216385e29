import fc from "fast-check";

import { caveats, rowLabel, summarySentence } from "@/lib/language/compare";
import { someAssessments } from "@/testing/arbitrary-assessments";
import { assessmentOn, TWELVE_AREAS } from "@/testing/journals";

import { byLargestChange, comparisonOf, methodsDiffer } from "./comparison";
import { datedAssessments } from "../history/assessments";
import { DEFAULT_AREAS } from "../schema/blank";

// The reference works on decimal text and finds a mean by trying every candidate.
const tenths = (score) => Number(score.toFixed(1).replace(".", ""));
function naiveMean(scores) {
  const total = scores.reduce((sum, score) => sum + tenths(score), 0);
  const miss = (guess) => Math.abs(guess * scores.length - total);
  let best = 0;
  for (let guess = 1; guess <= 100; guess++) if (miss(guess) <= miss(best)) best = guess;
  return best / 10;
}
const naiveChange = (before, after) => Number((after - before).toFixed(1));

test("a comparison agrees with a naive reference, and skips areas that are gone", () => {
  fc.assert(
    fc.property(someAssessments(2), fc.subarray([...TWELVE_AREAS]), ([one, two], areas) => {
      const rows = [];
      for (const area of areas) {
        const [before, after] = [one.scores[area.id], two.scores[area.id]];
        if (before !== undefined && after !== undefined) {
          rows.push({ area, before, after, change: naiveChange(before, after) });
        } else if ((before ?? after) !== undefined) rows.push({ area, before, after });
      }
      const both = rows.filter((row) => "change" in row);
      const before = naiveMean(both.map((row) => row.before));
      const after = naiveMean(both.map((row) => row.after));
      const overall = { before, after, change: naiveChange(before, after) };
      expect(comparisonOf(areas, one, two)).toEqual(both.length ? { rows, overall } : { rows });
    }),
    { numRuns: 400 },
  );
});

function compared(before, after, [from, to] = ["2026-01-04", "2026-04-06"], mode = "slider") {
  const assessments = [assessmentOn(from, before), { ...assessmentOn(to, after), mode }];
  const [earlier, later] = datedAssessments({ assessments });
  return [{ earlier, later }, comparisonOf(DEFAULT_AREAS, earlier, later).rows];
}

test("rows sort by the size of their change, with ties in wheel order and unmatched areas last", () => {
  const [, rows] = compared([undefined, 5, 5, 8.3, 0, 5], [6, 5, 7, 7.5, undefined, 3]);
  expect(byLargestChange(rows).map(rowLabel)).toEqual([
    "Finances: 5 to 7, up 2",
    "Personal Growth: 5 to 3, down 2",
    "Relationships: 8.3 to 7.5, down 0.8",
    "Career: 5 to 5, unchanged",
    "Health: not rated to 6",
    "Family & Friends: 0 to not rated",
  ]);
});

test.each([
  [[1, 1, 5, 5], [2, 2, 4, 5], "2026-04-06", "3 months apart. 2 areas rose, 1 dipped and 1 held."],
  [[5, 5], [4], "2026-01-05", "1 day apart. 1 area dipped."],
  [[5, 5], [5, 5], "2026-01-04", "On the same day. 2 areas held."],
  [[5], [6], "2027-01-02", "1 year apart. 1 area rose."],
  [[5], [6], "2028-03-04", "2 years and 2 months apart. 1 area rose."],
  [[5, 5], [6, 4], "2026-01-31", "27 days apart. 1 area rose and 1 dipped."],
  [[5, 5], [6, 5], "2026-02-01", "1 month apart. 1 area rose and 1 held."],
  [[5, 5], [4, 5], "2026-02-04", "1 month apart. 1 area dipped and 1 held."],
  [[5], [undefined, 6], "2026-02-04", "These two assessments have no area in common."],
])("%j to %j by %s reads: %s", (before, after, to, sentence) => {
  expect(summarySentence(...compared(before, after, ["2026-01-04", to]))).toBe(sentence);
});

test("different methods and areas rated once are pointed out, and nothing else is", () => {
  const caveatsOf = ([pair, rows]) => caveats(pair, rows, methodsDiffer([], pair, rows));
  expect(caveatsOf(compared([5, 5], [6, 6]))).toEqual([]);
  expect(
    caveatsOf(compared([0, 5, 5], [undefined, undefined, 5, 1], undefined, "questions")),
  ).toEqual([
    expect.stringContaining("scores from sliders beside scores from questions"),
    "Rated only in the earlier one: Health and Career.",
    "Rated only in the later one: Relationships.",
  ]);
});

test("a right-to-left name is isolated in a sentence, and bare in a label", () => {
  const [pair, [row]] = compared([5], []);
  const renamed = { ...row, area: { ...row.area, name: "בריאות" } };
  expect(caveats(pair, [renamed], false)).toEqual([expect.stringContaining("\u2068בריאות\u2069")]);
  expect(rowLabel(renamed)).toBe("בריאות: 5 to not rated");
});
