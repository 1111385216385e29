import fc from "fast-check";
import { parse } from "papaparse";

import { EVERY_TEXT } from "@/testing/every-text";

import { scoresAsTable } from "./scores-table";

test("each assessment is a row, in which 0 differs from not rated", () => {
  const assessments = [...EVERY_TEXT.assessments].reverse();
  const lifeAreas = EVERY_TEXT.lifeAreas.map((area, at) => ({ ...area, active: at === 2 }));
  expect(scoresAsTable({ ...EVERY_TEXT, assessments, lifeAreas }).split("\r\n")).toEqual([
    "\ufeffDate,Health,«renamed»,Finances,Average,The month in a line",
    "2026-01-04,3.7,0,,1.9,«older line»",
    "2026-12-06,8.3,,,8.3,",
  ]);
});

test("no name or line becomes a formula, whichever sign a spreadsheet splits at", () => {
  const typed = fc.string({ unit: fc.constantFrom(..."=+-@＝,;\"' \t\r\n\u200ba") });
  fc.assert(
    fc.property(typed, (text) => {
      const table = scoresAsTable({
        ...EVERY_TEXT,
        lifeAreas: EVERY_TEXT.lifeAreas.map((area) => ({ ...area, name: text })),
        assessments: EVERY_TEXT.assessments.map((each) => ({ ...each, line: text })),
      });
      const rows = parse<string[]>(table, { delimiter: "," }).data;
      expect(rows.map((row) => row.length)).toEqual([11, 11, 11]);
      for (const cell of rows.flat()) expect(cell).not.toMatch(/^[\s\u200b]*[=+\-@＝]/);
      for (const cell of table.split(/[;\t\n]/)) expect(cell).not.toMatch(/^[\s"]*[=+\-@＝]/);
    }),
  );
});
