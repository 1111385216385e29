import dayjs from "dayjs";

import { monthOf, yearOf } from "../dates";

/** The same day of the month, or the last day of a shorter month. */
export function monthsBefore(date: string, months: number): string {
  return dayjs(date).subtract(months, "month").format("YYYY-MM-DD");
}

/** Months since January of the year 0. */
export function monthNumber(date: string): number {
  return yearOf(date) * 12 + monthOf(date) - 1;
}

export function firstDayOfMonth(number: number): string {
  const year = String(Math.floor(number / 12)).padStart(4, "0");
  return `${year}-${String((number % 12) + 1).padStart(2, "0")}-01`;
}
