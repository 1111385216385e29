import { dayNumber, firstDayOfMonth, monthNumber, monthOf } from "../dates";

export interface Tick {
  x: number;
  day: string;
  /** What begins on that day, and so what the tick is named after. An initial is a month's. */
  marks: "year" | "month" | "initial" | "day";
}

export interface TimeAxis {
  /** Where each day stands, in proportion to the time that has passed. */
  xs: number[];
  ticks: Tick[];
}

const TICK_ROOM = 48;
const MONTH_STEPS = [1, 2, 3, 4, 6];

/** Lays `days`, oldest first, between `left` and `right`. One day alone stands in the middle. */
export function timeAxis(days: readonly string[], left: number, right: number): TimeAxis {
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return { xs: [], ticks: [] };
  const start = dayNumber(first);
  const span = dayNumber(last) - start;
  const xOf = (day: string): number =>
    left + (right - left) * (span === 0 ? 0.5 : (dayNumber(day) - start) / span);

  const needed = ((span / 30) * TICK_ROOM) / (right - left);
  const step = MONTH_STEPS.find((months) => months >= needed) ?? 12 * Math.ceil(needed / 12);
  const ticks: Tick[] = [];
  const firstMonth = Math.ceil(monthNumber(first) / step) * step;
  for (let month = firstMonth; month <= monthNumber(last); month += step) {
    const day = firstDayOfMonth(month);
    if (day >= first)
      ticks.push({ x: xOf(day), day, marks: monthOf(day) === 1 ? "year" : "month" });
  }
  const ends = [...new Set([first, last])].map((day): Tick => ({ x: xOf(day), day, marks: "day" }));
  return { xs: days.map(xOf), ticks: ticks.length > 1 ? ticks : ends };
}

/** The index of the nearest of `xs`, and the later of two that are as near. */
export function nearestIndex(xs: readonly number[], x: number): number {
  const distances = xs.map((each) => Math.abs(each - x));
  return distances.lastIndexOf(Math.min(...distances));
}
