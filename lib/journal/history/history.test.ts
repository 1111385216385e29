import fc from "fast-check";

import { someAssessments } from "@/testing/arbitrary-assessments";
import { inventJournal } from "@/testing/invent-journal";
import {
  assessmentOn,
  contextOn,
  edited,
  testId,
  threeYears,
  TWELVE_AREAS,
  withPro,
} from "@/testing/journals";

import { checkInsOf } from "./check-ins";
import { deleteAssessment } from "./delete-assessment";
import { areaLines, isHollow, linePaths, markerShape } from "./lines";
import { openingRange, withinRange } from "./ranges";
import { nearestIndex, timeAxis } from "./time-axis";

test("two assessments on one day are told apart, in the order that they were made", () => {
  const noon = assessmentOn("2026-03-01", [5]);
  const morning = { ...noon, id: testId(1), createdAt: "2026-03-01T17:00:00+09:00" };
  const checkIns = checkInsOf({ assessments: [noon, assessmentOn("2026-02-01", [5]), morning] });
  expect(checkIns.map(({ label }) => label)).toEqual([
    "1 Feb 2026",
    "1 Mar 2026 (1 of 2)",
    "1 Mar 2026 (2 of 2)",
  ]);
  expect(checkIns[1].id).toBe(morning.id);
});

test("days stand in proportion to time, under labels that never collide", () => {
  fc.assert(
    fc.property(someAssessments(1), fc.integer({ min: 220, max: 700 }), (assessments, width) => {
      const days = checkInsOf({ assessments }).map(({ day }) => day);
      const { xs, ticks } = timeAxis(days, 20, 20 + width);
      const [start, end] = [days[0], days.at(-1)].map(Date.parse);
      days.forEach((day, at) => {
        const share = end === start ? 0.5 : (Date.parse(day) - start) / (end - start);
        expect(xs[at]).toBeCloseTo(20 + share * width);
        expect(days[nearestIndex(xs, xs[at] + 0.01)]).toBe(day);
      });
      expect(ticks.length).toBeGreaterThan(0);
      ticks.forEach(({ x }, at) => {
        expect(x).toBeGreaterThanOrEqual(at === 0 ? 20 : ticks[at - 1].x + 42);
        expect(x).toBeLessThanOrEqual(20 + width);
      });
    }),
  );
});

test.each([
  ["2026-12-03", "2026-12-20", ["3 Dec", "20 Dec"]],
  ["2025-10-20", "2026-02-20", ["Nov", "Dec", "2026", "Feb"]],
  ["2017-01-20", "2026-12-20", ["2018", "2020", "2022", "2024", "2026"]],
])("the axis from %s to %s reads %j", (first, last, labels) => {
  expect(timeAxis([first, last], 0, 300).ticks.map(({ label }) => label)).toEqual(labels);
});

test("a line has a point for each rating, and joins only neighbours that both rate its area", () => {
  fc.assert(
    fc.property(someAssessments(1), (assessments) => {
      const lines = areaLines(TWELVE_AREAS, assessments);
      const xs = assessments.map((_, at) => at);
      for (const area of TWELVE_AREAS) {
        const rates = (at) => assessments[at]?.scores[area.id] !== undefined;
        const place = (at) => `${at}.0 ${assessments[at].scores[area.id].toFixed(1)}`;
        const found = lines.find((line) => line.area === area);
        expect(found !== undefined).toBe(xs.some(rates));
        if (!found) continue;
        const { line, points } = linePaths(found.scores, xs, (score) => score, "");
        expect(points.split("M").slice(1)).toEqual(xs.filter(rates).map(place));
        expect(line.match(/(?<=L)[^ML]+/g) ?? []).toEqual(
          xs.filter((at) => rates(at) && rates(at - 1)).map(place),
        );
      }
    }),
  );
});

test("twelve areas have twelve different markers", () => {
  expect(new Set(TWELVE_AREAS.map((_, at) => markerShape(at, 3) + isHollow(at))).size).toBe(12);
});

test("a range counts back from the latest assessment, and opens as long as stays clear", () => {
  const days = ["2016-01-01", "2020-02-28", "2020-02-29", "2020-08-31"];
  const few = checkInsOf({ assessments: days.map((day) => assessmentOn(day, [5])) });
  expect(withinRange(few, 6).map(({ day }) => day)).toEqual(days.slice(2));
  expect(openingRange(few)).toBe(Infinity);
  expect(openingRange(checkInsOf(threeYears()))).toBe(12);
  expect(openingRange(checkInsOf(inventJournal("heavy", 1)))).toBe(6);
});

test("deleting an assessment takes its answers and nothing else, and needs Pro", () => {
  const journal = withPro(threeYears());
  const [{ id }, ...others] = journal.assessments;
  const answers = journal.questionAnswers.filter(({ assessmentId }) => assessmentId !== id);
  expect(journal.questionAnswers.length - answers.length).toBe(8);
  const after = edited(journal, deleteAssessment, id);
  expect(after).toEqual({ ...journal, assessments: others, questionAnswers: answers });
  expect(deleteAssessment(after, id, contextOn())).toEqual({ changes: {} });
  expect(deleteAssessment(threeYears(), id, contextOn())).toEqual({
    refused: "pro",
    feature: "history",
  });
});
