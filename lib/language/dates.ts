import { plural, t } from "@lingui/core/macro";

import { memoized } from "@/lib/journal/collections";
import { DAY_MS, dayNumber, monthsBetween, yearOf } from "@/lib/journal/dates";

import { currentRegion, type Region } from "./region";

/**
 * Writes instants in UTC, so that a stored day never shifts with the zone. Hermes crosses into the
 * platform to make a formatter and to use it, so both the formatter and its results are kept.
 */
function writer(
  options: (region: Region) => Intl.DateTimeFormatOptions,
): (instant: number) => string {
  const stateFor = memoized((region: Region) => ({
    format: new Intl.DateTimeFormat(`${region.locale}-u-ca-gregory-nu-latn`, {
      ...options(region),
      timeZone: "UTC",
    }),
    written: new Map<number, string>(),
  }));
  return (instant) => {
    const { format, written } = stateFor(currentRegion());
    const text = written.get(instant) ?? format.format(instant);
    written.set(instant, text);
    return text;
  };
}

const fullDate = writer(() => ({ day: "numeric", month: "short", year: "numeric" }));
const dayAndMonth = writer(() => ({ day: "numeric", month: "short" }));
const longMonth = writer(() => ({ month: "long" }));
const shortMonth = writer(() => ({ month: "short" }));
const narrowMonth = writer(() => ({ month: "narrow" }));
const longMonthAndYear = writer(() => ({ month: "long", year: "numeric" }));
const clock = writer(({ uses24Hours }) => ({
  hour: "numeric",
  minute: "2-digit",
  ...(uses24Hours !== undefined && { hourCycle: uses24Hours ? "h23" : "h12" }),
}));

/** "6 Jan 2027", or "6 Jan" when `today` is given and in the same year. */
export function dateText(date: string, today?: string): string {
  const write = today && yearOf(today) === yearOf(date) ? dayAndMonth : fullDate;
  return write(dayNumber(date) * DAY_MS);
}

/** "6 Jan", where the year is plain from the page. */
export function dayText(day: string): string {
  return dateText(day, day);
}

/** "January", for a month from 1 to 12. */
export function monthName(month: number): string {
  return longMonth(Date.UTC(2000, month - 1));
}

/** "Jan". */
export function shortMonthName(month: number): string {
  return shortMonth(Date.UTC(2000, month - 1));
}

/** "J", for a chart's axis. A language that numbers its months gets the number alone. */
export function monthInitial(month: number): string {
  const initial = narrowMonth(Date.UTC(2000, month - 1));
  return /\d+/.exec(initial)?.[0] ?? initial;
}

/** "January 2027". */
export function monthAndYear(date: string): string {
  return longMonthAndYear(dayNumber(`${date.slice(0, 7)}-01`) * DAY_MS);
}

/** A stored "HH:mm" as the phone shows times. */
export function timeText(time: string): string {
  return clock(Date.UTC(2000, 0, 1, Number(time.slice(0, 2)), Number(time.slice(3, 5))));
}

/** "today", "yesterday", "3 weeks ago". A day that is still ahead, after flying west, is today. */
export function ageText(date: string, today: string): string {
  const days = dayNumber(today) - dayNumber(date);
  if (days < 2) return days === 1 ? t`yesterday` : t`today`;
  if (days < 14) return plural(days, { one: "# day ago", other: "# days ago" });
  const months = monthsBetween(date, today);
  const weeks = Math.floor(days / 7);
  if (months < 2) return plural(weeks, { one: "# week ago", other: "# weeks ago" });
  if (months < 24) return plural(months, { one: "# month ago", other: "# months ago" });
  const years = Math.floor(months / 12);
  return plural(years, { one: "# year ago", other: "# years ago" });
}
