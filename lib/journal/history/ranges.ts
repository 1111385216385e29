import { monthsBefore } from "../dates";
import type { DatedAssessment } from "./assessments";

/** In months. */
export const RANGES = [6, 12, 36, Infinity] as const;

/** Past this many assessments, a phone's width cannot keep each one's point clear of the next. */
const MOST_AT_FIRST = 18;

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

/** The longest range in which every point is clear. */
export function openingRange(assessments: readonly DatedAssessment[]): number {
  const clear = RANGES.findLast(
    (months) => withinRange(assessments, months).length <= MOST_AT_FIRST,
  );
  return clear ?? RANGES[0];
}

/** From the first assessment that rates an area to the last. */
export function ratedSpan(
  assessments: readonly DatedAssessment[],
  areaId: string,
): readonly DatedAssessment[] {
  const rates = ({ scores }: DatedAssessment): boolean => areaId in scores;
  return assessments.slice(assessments.findIndex(rates), assessments.findLastIndex(rates) + 1);
}
