import fc from "fast-check";

import { assessmentOn, NEW_JOURNAL, testId, TWELVE_AREAS } from "@/testing/journals";

import type { Journal } from "../schema";
import { monthFigures, yearFigures } from "./figures";
import { goalsThatMovedIn } from "./goals";
import { trendPaths } from "./trend-geometry";

const AREAS = TWELVE_AREAS.slice(0, 4).map((area, at) => ({ ...area, active: at !== 1 }));
const day = fc
  .date({ min: new Date("2025-01-01"), max: new Date("2027-01-10"), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
// Few distinct scores make ties common; tenths make halves common.
const score = fc.oneof(
  fc.constantFrom(0, 5, 10, undefined),
  fc.integer({ min: 0, max: 100 }).map((tenths) => tenths / 10),
);
const perhaps = <Value>(value: fc.Arbitrary<Value>) =>
  fc.option(value, { nil: undefined, freq: 2 });

const journals: fc.Arbitrary<Journal> = fc
  .record({
    // The fifth score belongs to an area that is gone, and goal 3 is gone too.
    rated: fc.uniqueArray(fc.tuple(day, fc.array(score, { minLength: 5, maxLength: 5 })), {
      selector: ([date]) => date,
      maxLength: 30,
    }),
    goals: fc.array(fc.tuple(fc.constantFrom("active", "done", "archived"), perhaps(day)), {
      maxLength: 3,
    }),
    steps: fc.array(fc.tuple(fc.nat(3), perhaps(day))),
  })
  .map(({ rated, goals, steps }) => ({
    ...NEW_JOURNAL,
    lifeAreas: [...AREAS].reverse(),
    assessments: rated.map(([date, scores]) => assessmentOn(date, scores, TWELVE_AREAS)),
    goals: goals.map(([status, doneLocalDate], at) => ({
      id: testId(at),
      title: "Goal",
      horizon: 1,
      valueIds: [],
      createdAt: "2024-01-01T12:00:00Z",
      status,
      doneLocalDate,
    })),
    steps: steps.map(([goal, doneLocalDate], order) => ({
      id: testId(100 + order),
      goalId: testId(goal),
      text: "Step",
      done: doneLocalDate !== undefined,
      doneLocalDate,
      order,
    })),
  }));

// The naive reference: filter everything each time, and find a mean by trying every tenth.

function tenthsIn(journal: Journal, period: string, areas = AREAS): number[] {
  return journal.assessments
    .filter(({ localDate }) => localDate.startsWith(period))
    .sort((a, b) => a.localDate.localeCompare(b.localDate))
    .flatMap(({ scores }) => areas.filter(({ id }) => id in scores).map(({ id }) => scores[id]))
    .map((each) => Number(each.toFixed(1).replace(".", "")));
}

function naiveMean(tenths: number[]): number | undefined {
  if (tenths.length === 0) return undefined;
  const total = tenths.reduce((sum, each) => sum + each, 0);
  const miss = (guess: number) => Math.abs(total - guess * tenths.length);
  let nearest = 0;
  for (let guess = 0; guess <= 100; guess++) if (miss(guess) <= miss(nearest)) nearest = guess;
  return nearest / 10;
}

const MONTHS = Array.from({ length: 12 }, (_, at) => `2026-${String(at + 1).padStart(2, "0")}`);

test("averages, changes, best and weakest agree with a naive reference", () => {
  fc.assert(
    fc.property(journals, (journal) => {
      const areas = AREAS.map((area) => {
        const mean = (period: string) => naiveMean(tenthsIn(journal, period, [area]));
        const [average, before] = [mean("2026"), mean("2025")];
        const change = before === undefined ? undefined : Number((average - before).toFixed(1));
        return { area, average, change, monthly: MONTHS.map(mean) };
      }).filter(({ average }) => average !== undefined);
      const standingOut = (sign: number) => {
        const top = areas.filter((a) => areas.every((b) => sign * (a.average - b.average) >= 0));
        return top.length === areas.length ? [] : top.map(({ area }) => area);
      };
      const days = journal.assessments.map(({ localDate }) => localDate);

      const figures = yearFigures(journal, 2026);
      expect(figures).toMatchObject({
        areas,
        average: naiveMean(tenthsIn(journal, "2026")),
        best: standingOut(1),
        weakest: standingOut(-1),
        months: MONTHS.filter((month) => days.some((date) => date.startsWith(month))).length,
      });
      expect(figures.assessments).toHaveLength(
        days.filter((date) => date.startsWith("2026")).length,
      );
      expect(monthFigures(figures).map(({ average }) => average)).toEqual(
        MONTHS.map((month) => naiveMean(tenthsIn(journal, month))),
      );
    }),
  );
});

test("steps done and goals met agree with a naive reference, and each is named once", () => {
  fc.assert(
    fc.property(journals, (journal) => {
      const steps = journal.steps.filter(({ doneLocalDate }) => doneLocalDate?.startsWith("2026"));
      const met = journal.goals.filter(({ id, status, doneLocalDate }) => {
        const stepDays = journal.steps
          .filter((step) => step.goalId === id && step.done)
          .map((step) => step.doneLocalDate);
        const metOn = doneLocalDate ?? (status === "done" ? stepDays.sort().at(-1) : undefined);
        return status !== "active" && metOn?.startsWith("2026");
      });
      expect(yearFigures(journal, 2026)).toMatchObject({
        stepsDone: steps.length,
        goalsMet: met.length,
      });

      const goalYears = goalsThatMovedIn(journal, 2026);
      const named = goalYears.flatMap((goalYear) => goalYear.steps.map(({ item }) => item));
      expect(named.sort((a, b) => a.order - b.order)).toEqual(steps);
      expect(new Set(goalYears.slice(0, met.length).map(({ goal }) => goal))).toEqual(new Set(met));
      for (const { goal, steps: own } of goalYears) {
        for (const { item } of own)
          expect(goal).toBe(journal.goals.find(({ id }) => id === item.goalId));
      }
    }),
  );
});

test("a trend is solid only between neighbouring months", () => {
  const { solid, faint } = trendPaths([0, 10, undefined, 5]);
  expect(solid).toMatch(/^M2.5 27.5L9.7 2.5M24.0 15.0m/);
  expect(faint).toBe("M9.7 2.5L24.0 15.0");
});
