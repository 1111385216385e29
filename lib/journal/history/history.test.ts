import fc from "fast-check";

import { assessmentDate, tickLabel } from "@/lib/language/history";
import { someAssessments } from "@/testing/arbitrary-assessments";
import { inventJournal } from "@/testing/invent-journal";
import { assessmentOn, testId, threeYears, TWELVE_AREAS } from "@/testing/journals";

import { monthNumber } from "../dates";
import { datedAssessments, upToLatest } from "./assessments";
import { dayToAddIn, earlierWheelDay } from "./earlier-wheel";
import { areaLines, isHollow, linePaths, markerShape } from "./lines";
import { methodOf } from "./methods";
import { openingRange, withinRange } from "./ranges";
import { nearestIndex, timeAxis } from "./time-axis";

test("two assessments on one day are told apart, in the order that they were made", () => {
  const noon = assessmentOn("2026-03-01", [5]);
  const morning = { ...noon, id: testId(1), createdAt: "2026-03-01T17:00:00+09:00" };
  const dated = datedAssessments({ assessments: [noon, assessmentOn("2026-02-01", [5]), morning] });
  expect(dated.map(assessmentDate)).toEqual([
    "1 Feb 2026",
    "1 Mar 2026 (1 of 2)",
    "1 Mar 2026 (2 of 2)",
  ]);
  expect(dated[1].id).toBe(morning.id);
});

test("days stand in proportion to time, under labels that never collide", () => {
  fc.assert(
    fc.property(someAssessments(1), fc.integer({ min: 220, max: 700 }), (assessments, width) => {
      const days = datedAssessments({ assessments }).map(({ day }) => day);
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
  expect(timeAxis([first, last], 0, 300).ticks.map(tickLabel)).toEqual(labels);
});

test("a line has a point for each score, and joins only neighbours that both rate its area", () => {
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
  const few = datedAssessments({ assessments: days.map((day) => assessmentOn(day, [5])) });
  expect(withinRange(few, 6).map(({ day }) => day)).toEqual(days.slice(2));
  expect(openingRange(few)).toBe(Infinity);
  expect(openingRange(datedAssessments(threeYears()))).toBe(12);
  expect(openingRange(datedAssessments(inventJournal("heavy", 1)))).toBe(6);
});

test("one dated ahead is charted and compared only when they all are", () => {
  const assessments = ["2026-12-01", "2027-01-07", "2099-03-05"].map((day) =>
    assessmentOn(day, [5]),
  );
  const days = (today) => upToLatest({ assessments }, today).map(({ day }) => day);
  expect(days("2027-01-06")).toEqual(["2026-12-01", "2027-01-07"]);
  expect(days("2001-01-01")).toHaveLength(3);
});

test("an earlier wheel is suggested for the last empty month, from 1970 to today", () => {
  const dated = datedAssessments({
    assessments: ["2026-09-30", "2026-11-01", "2026-12-31"].map((day) => assessmentOn(day, [5])),
  });
  expect(earlierWheelDay(dated, "2027-01-06")).toBe("2026-10-15");
  const months = ["1969-12", "1970-01", "2027-01", "2027-02"].map(monthNumber);
  expect(months.map((month) => dayToAddIn(month, "2027-01-06"))).toEqual([
    undefined,
    "1970-01-15",
    "2027-01-06",
    undefined,
  ]);
});

test("an assessment's method goes by its answers, and by its mode only when it has none", () => {
  const assessment = assessmentOn("2026-03-01", [5, 5]);
  const answers = Object.keys(assessment.scores).map((areaId) => ({
    assessmentId: assessment.id,
    areaId,
  }));
  expect([0, 1, 2].map((count) => methodOf(answers.slice(0, count), assessment))).toEqual([
    "slider",
    "both",
    "questions",
  ]);
});
