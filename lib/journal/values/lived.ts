import { assessmentsInOrder, isAhead } from "../assessment/lookups";
import { memoized } from "../collections";
import { dayOf, firstDayOfMonth, monthNumber } from "../dates";
import type { Journal } from "../schema";

export const CLOSEST = 5;

export interface LivedMonth {
  /** The month's first day. */
  month: string;
  /** From 1 to `CLOSEST`, as last answered in that month. */
  closeness?: number;
}

export interface LivedYear {
  /** Twelve, oldest first. */
  months: LivedMonth[];
  hasEarlier: boolean;
}

const newestFirst = memoized((assessments: Journal["assessments"]) =>
  [...assessmentsInOrder(assessments)].reverse(),
);

/**
 * How closely a value was lived in the twelve months that end with its latest answer, or
 * `yearsBack` years before those. Missing if it has no answer.
 */
export function livedYear(
  assessments: Journal["assessments"],
  valueId: string,
  today: string,
  yearsBack = 0,
): LivedYear | undefined {
  const byMonth = new Map<number, number>();
  let first: number | undefined;
  let hasEarlier = false;
  for (const assessment of newestFirst(assessments)) {
    const closeness = assessment.lived?.[valueId];
    if (closeness === undefined || isAhead(assessment, today)) continue;
    const month = monthNumber(dayOf(assessment));
    first ??= month - 11 - 12 * yearsBack;
    hasEarlier = month < first;
    if (hasEarlier) break;
    if (!byMonth.has(month)) byMonth.set(month, closeness);
  }
  if (first === undefined) return undefined;
  const start = first;
  const months = Array.from({ length: 12 }, (_, at) => ({
    month: firstDayOfMonth(start + at),
    closeness: byMonth.get(start + at),
  }));
  return { months, hasEarlier };
}
