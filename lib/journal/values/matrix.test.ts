import { conflictSentences, supportSentences } from "@/lib/language/matrix";
import {
  assessmentOn,
  contextOn,
  edited,
  NEW_JOURNAL,
  TWELVE_AREAS,
  withPro,
} from "@/testing/journals";

import type { Journal } from "../schema";
import { acceptRanking } from "./choosing";
import { conflictFinding, supportFinding } from "./findings";
import { cycleMark, markAt, matrixAreas } from "./matrix";

const THREE = edited(withPro(NEW_JOURNAL), acceptRanking, ["Rest", "Joy", "Love"]);
const MARKS = { "+": 1, "0": 0, "-": -1 } as const;

/** A string for each value, with a character for each area in wheel order. */
function marked(rows: string[], journal = THREE): Journal {
  const matrixCells = journal.values.flatMap((value, row) =>
    journal.lifeAreas.flatMap((area, column) => {
      const mark = MARKS[rows[row]?.[column] as keyof typeof MARKS];
      return mark === undefined ? [] : { valueId: value.id, areaId: area.id, mark };
    }),
  );
  return { ...journal, matrixCells };
}

test("a cell cycles through supports, neutral and conflict, and back to unmarked", () => {
  const [{ valueId = "", areaId = "" } = {}] = marked(["+"]).matrixCells;
  const place = { valueId, areaId };
  let journal = THREE;
  for (const mark of [1, 0, -1, undefined]) {
    journal = edited(journal, cycleMark, place);
    expect(markAt(journal.matrixCells, place)).toBe(mark);
  }
  expect(journal.matrixCells).toEqual([]);
  expect(cycleMark(withPro(THREE, false), place, contextOn())).toEqual({
    refused: "pro",
    feature: "matrix",
  });
});

test("after losing Pro, an extra area stays if it has marks", () => {
  const journal = withPro(marked([".........+"], { ...THREE, lifeAreas: TWELVE_AREAS }), false);
  expect(matrixAreas(journal).map(({ order }) => order)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 9]);
});

test.each([
  [["++"], "Mark two or more values to see which has least support."],
  [
    ["++000000", "+-000000", "+0000000"],
    "Joy has the least support, with 1 supporting area and 1 conflict.",
  ],
  [
    ["+0000000", "00000000", "00000000"],
    "Joy and Love have the least support, with no supporting areas and no conflicts each.",
  ],
  [
    ["+0000000", "0+000000"],
    "The values you have marked are level, with 1 supporting area and no conflicts each. That could change as you mark the rest.",
  ],
  [
    ["0", "+-------", "-"],
    "Joy has the least support, with 1 supporting area and 7 conflicts. That could change as you mark the rest.",
  ],
])("the marks %p read as %p", (rows, sentences) => {
  expect(supportSentences(supportFinding(marked(rows))).join(" ")).toBe(sentences);
});

const HIGH = [9, 9, 9, 9, 9, 9];

test.each([
  [
    ["----", "0-", "00"],
    [5, 0, 5.1, ...HIGH],
    [
      "Career, which you rated 0, conflicts with Rest and Joy.",
      "Health, which you rated 5, conflicts with Rest.",
    ],
  ],
  [[], [2, 2, ...HIGH], ["Mark the matrix to see whether any conflict falls in a low area."]],
  [["++", "++", "+"], [2, 2, ...HIGH], ["Not fully marked yet: Career."]],
  [
    ["-", "0", "0"],
    [undefined, 9, ...HIGH],
    ["Health, which you did not rate last time, conflicts with Rest."],
  ],
  [
    ["+-", "0", "0"],
    [2, 9, ...HIGH],
    ["No conflict falls in an area that you last rated 5 or lower."],
  ],
])("the marks %p beside the scores %p read as %p", (rows, scores, sentences) => {
  const finding = conflictFinding(marked(rows), assessmentOn("2026-06-01", scores));
  expect(conflictSentences(finding)).toEqual(sentences);
});
