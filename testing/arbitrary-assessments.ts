import fc from "fast-check";

import type { Assessment } from "@/lib/journal/schema";

import { assessmentOn, testId, TWELVE_AREAS } from "./journals";

const day = fc
  .integer({ min: 0, max: 1500 })
  .map((days) => new Date(Date.UTC(2023, 0, 1 + days)).toISOString().slice(0, 10));

const score = fc.option(
  fc.oneof(
    fc.nat(10),
    fc.nat(100).map((tenths) => tenths / 10),
  ),
  { nil: undefined, freq: 4 },
);

/** Assessments of `TWELVE_AREAS` in no order, with unrated areas and days that repeat. */
export function someAssessments(minLength: number): fc.Arbitrary<Assessment[]> {
  const one = fc.tuple(
    fc.oneof({ arbitrary: day, weight: 5 }, fc.constant("2024-02-29")),
    fc.array(score, { maxLength: 12, size: "max" }),
  );
  return fc.array(one, { minLength, maxLength: 14 }).map((all) =>
    all.map(([date, scores], at) => ({
      ...assessmentOn(date, scores, TWELVE_AREAS),
      id: testId(100 + at),
    })),
  );
}
