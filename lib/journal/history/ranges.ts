import type { DatedAssessment } from "./assessments";
import { monthsBefore } from "./months";

/** In months. */
export const RANGES = [6, 12, 36, Infinity] as const;

/** Past this many assessments, a phone's width cannot keep every area's line clear on one chart. */
export const MOST_ON_ONE_CHART = 18;

/** Counted back from the latest assessment and not from today, so that a range is never empty. */
export function withinRange(
  assessments: readonly DatedAssessment[],
  months: number,
): readonly DatedAssessment[] {
  const latest = assessments.at(-1);
  if (!latest || months === Infinity) return assessments;
  const start = monthsBefore(latest.day, months);
  return assessments.filter(({ day }) => day >= start);
}

/** The longest range that is clear on one chart. */
export function openingRange(assessments: readonly DatedAssessment[]): number {
  const clear = RANGES.findLast(
    (months) => withinRange(assessments, months).length <= MOST_ON_ONE_CHART,
  );
  return clear ?? RANGES[0];
}
