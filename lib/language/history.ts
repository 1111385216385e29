import { t } from "@lingui/core/macro";

import { monthOf, yearOf } from "@/lib/journal/dates";
import type { CheckIn } from "@/lib/journal/history/check-ins";
import type { Tick } from "@/lib/journal/history/time-axis";

import { dateText, shortMonthName } from "./dates";

/** Its date, and "(1 of 2)" when an import has brought two for one day. */
export function assessmentDate({ day, inDay }: CheckIn): string {
  const date = dateText(day);
  if (!inDay) return date;
  const { place, count } = inDay;
  return t`${date} (${place} of ${count})`;
}

export function tickLabel({ marks, day }: Tick): string {
  if (marks === "year") return String(yearOf(day));
  return marks === "month" ? shortMonthName(monthOf(day)) : dateText(day, day);
}
