import { FIRST_DAY } from "../assessment/limits";
import { monthNumber, firstDayOfMonth } from "../dates";
import type { DatedAssessment } from "./assessments";

const FIRST_MONTH = monthNumber(FIRST_DAY);

/** The day to suggest for a wheel added to a month, if the month can take one. */
export function dayToAddIn(month: number, today: string): string | undefined {
  if (month < FIRST_MONTH || month > monthNumber(today)) return undefined;
  return month === monthNumber(today) ? today : `${firstDayOfMonth(month).slice(0, 8)}15`;
}

/** A day in the last month before this one that has no assessment. */
export function earlierWheelDay(
  assessments: readonly DatedAssessment[],
  today: string,
): string | undefined {
  const taken = new Set(assessments.map(({ day }) => monthNumber(day)));
  let month = monthNumber(today) - 1;
  while (taken.has(month)) month--;
  return dayToAddIn(month, today);
}
