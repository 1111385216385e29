import { dayNumber, monthOf, yearOf } from "../dates";
import type { Settings } from "../schema";

/** Four weeks, so that every month has a day on which one is due. */
const DUE_AFTER_DAYS = 28;
const LONG_GAP_DAYS = 90;
const MID_DECEMBER = "12-15";

export function inSameMonth(a: string, b: string): boolean {
  return a.slice(0, 7) === b.slice(0, 7);
}

/** In a month with no assessment: four weeks after the last, or from the reminder's day. */
export function isCheckInDue(
  lastDay: string,
  today: string,
  { reminderOn, reminderDay }: Pick<Settings, "reminderOn" | "reminderDay">,
): boolean {
  if (today < lastDay || inSameMonth(lastDay, today)) return false;
  const isReminded = reminderOn && Number(today.slice(8)) >= reminderDay;
  return isReminded || dayNumber(today) - dayNumber(lastDay) >= DUE_AFTER_DAYS;
}

export function isLongGap(lastDay: string, today: string): boolean {
  return dayNumber(today) - dayNumber(lastDay) >= LONG_GAP_DAYS;
}

/** The year to look back on, from mid-December until January ends. */
export function endingYear(today: string): number | undefined {
  if (monthOf(today) === 1) return yearOf(today) - 1;
  return today.slice(5) >= MID_DECEMBER ? yearOf(today) : undefined;
}
