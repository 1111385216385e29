import dayjs from "dayjs";

// Plain dates are "YYYY-MM-DD" and are compared as text, because parsing is slow on Hermes.

/** An instant, with the calendar day where the user was. */
export interface LocalTime {
  at: string;
  localDate: string;
}

interface Dated {
  createdAt: string;
  localDate?: string;
}

/** The day of an instant in the device's time zone. Whole lists pass through it, and dayjs is slow. */
export function localDateAt(instant: string | Date): string {
  const date = new Date(instant);
  const padded = (part: number, digits = 2): string => String(part).padStart(digits, "0");
  return `${padded(date.getFullYear(), 4)}-${padded(date.getMonth() + 1)}-${padded(date.getDate())}`;
}

export function localTimeAt(instant: Date): LocalTime {
  return { at: instant.toISOString(), localDate: localDateAt(instant) };
}

export function dayOf(record: Dated): string {
  return record.localDate ?? localDateAt(record.createdAt);
}

/** The day on which a step or goal was done, if it has one. */
export function doneDayOf(record: { doneAt?: string; doneLocalDate?: string }): string | undefined {
  return record.doneLocalDate ?? (record.doneAt && localDateAt(record.doneAt));
}

/** Orders instants whatever their UTC offsets. */
export function compareInstants(a: string, b: string): number {
  const sameShape = a.length === b.length && a.endsWith("Z") && b.endsWith("Z");
  return sameShape ? compareText(a, b) : Date.parse(a) - Date.parse(b);
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** Oldest first, by the day where the user was and then by the instant. */
export function inDateOrder<Item extends Dated>(records: readonly Item[]): Item[] {
  return records
    .map((record) => ({ record, day: dayOf(record) }))
    .sort(
      (a, b) =>
        compareText(a.day, b.day) || compareInstants(a.record.createdAt, b.record.createdAt),
    )
    .map(({ record }) => record);
}

export function yearOf(date: string): number {
  return Number(date.slice(0, 4));
}

/** 1 to 12. */
export function monthOf(date: string): number {
  return Number(date.slice(5, 7));
}

export const DAY_MS = 86_400_000;

/** Days since 1970. Counted in UTC so that a clock change never makes a day longer. */
export function dayNumber(date: string): number {
  return Date.UTC(yearOf(date), monthOf(date) - 1, Number(date.slice(8, 10))) / DAY_MS;
}

/** Whole calendar months from one day to a later one. */
export function monthsBetween(earlier: string, later: string): number {
  return dayjs(later).diff(earlier, "month");
}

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

/** The furthest that a timestamp's own date can lie from its day in the device's zone. */
const ZONE_DAYS = 2;

const dateOf = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);

/**
 * The records between two `dayNumber`s, and a few from just outside. Comparing dates as text is far
 * quicker than finding the day of each.
 */
export function roughlyBetween<Item extends Dated>(
  records: readonly Item[],
  first: number,
  last?: number,
): Item[] {
  const from = dateOf(first - ZONE_DAYS);
  const until = last !== undefined && dateOf(last + ZONE_DAYS + 1);
  const near: Item[] = [];
  for (let at = 0; at < records.length; at++) {
    const record = records[at] as Item;
    const day = record.localDate ?? record.createdAt;
    if (day >= from && (!until || day < until)) near.push(record);
  }
  return near;
}
