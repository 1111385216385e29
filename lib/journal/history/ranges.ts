import type { CheckIn } from "./check-ins";
import { monthsBefore } from "./months";

/** Each value is a number of months. */
export const RANGES = [
  { value: 6, label: "6 months" },
  { value: 12, label: "1 year" },
  { value: 36, label: "3 years" },
  { value: Infinity, label: "All" },
] as const;

/** Past this many check-ins, a phone's width cannot keep every area's line clear on one chart. */
export const MOST_ON_ONE_CHART = 18;

/** Counted back from the latest check-in and not from today, so that a range is never empty. */
export function withinRange(checkIns: readonly CheckIn[], months: number): readonly CheckIn[] {
  const latest = checkIns.at(-1);
  if (!latest || months === Infinity) return checkIns;
  const start = monthsBefore(latest.day, months);
  return checkIns.filter(({ day }) => day >= start);
}

/** The longest range that is clear on one chart. */
export function openingRange(checkIns: readonly CheckIn[]): number {
  const clear = RANGES.findLast(
    ({ value }) => withinRange(checkIns, value).length <= MOST_ON_ONE_CHART,
  );
  return (clear ?? RANGES[0]).value;
}
