import { dayNumber, firstDayOfMonth, monthNumber } from "../dates";
import { linePaths, markerShape } from "./lines";
import { type Tick, type TimeAxis, timeAxis } from "./time-axis";
import type { Point } from "../wheel/geometry";

// One geometry for an area's trend, on the screen and on paper.

interface TrendPoint {
  day: string;
  /** Without one the area was not rated, and the line breaks. */
  score?: number;
}

export interface Trend {
  /** Oldest first. */
  points: readonly TrendPoint[];
  /** The days that stand out. Where two badges would overlap, the one named first keeps its badge. */
  marked: readonly string[];
  width: number;
  height: number;
}

type Badge = Point & Required<TrendPoint>;

interface TrendLayout extends Record<"rules" | "wash" | "line" | "dots" | "rings", string> {
  /** Marked points with room for their score. The others are `rings`. */
  badges: Badge[];
  ticks: Tick[];
}

export const BADGE_RADIUS = 13;
const EDGE = BADGE_RADIUS + 2;
/** Up to this many months, each one is named. */
const NAMED_MONTHS = 14;
const ROOM_FOR_A_NAME = 40;

export function trendLayout(trend: Trend): TrendLayout {
  const { points, marked, width, height } = trend;
  const { xs, ticks } = monthAxis(trend);
  const yOf = (score: number): number => EDGE + (1 - score / 10) * (height - 2 * EDGE);
  const dot = markerShape(0, width / points.length > 9 ? 3 : 1.2);
  const scores = points.map(({ score }) => score);
  const { line, points: dots } = linePaths(scores, xs, yOf, dot);

  const rated = new Map<string, Badge>();
  points.forEach(({ day, score }, at) => {
    if (score !== undefined) rated.set(day, { day, score, x: xs[at] ?? 0, y: yOf(score) });
  });
  const badges: Badge[] = [];
  let rings = "";
  for (const point of [...new Set(marked)].flatMap((day) => rated.get(day) ?? [])) {
    const isClear = badges.every(
      ({ x, y }) => Math.hypot(x - point.x, y - point.y) >= 2 * BADGE_RADIUS,
    );
    if (isClear) badges.push(point);
    else rings += `M${point.x.toFixed(1)} ${point.y.toFixed(1)}${markerShape(0, 4)}`;
  }
  const rules = [0, 5, 10].map((score) => `M0,${yOf(score)}H${width}`).join("");
  return { rules, wash: washUnder(line, yOf(0)), line, dots, rings, badges, ticks };
}

/** Closes each unbroken run of the line down to the floor. */
function washUnder(line: string, floor: number): string {
  return line.replace(/M(\S+)[^M]*/g, (run, left: string) => `${run}V${floor}H${left}z`);
}

/** Spans whole months. While they are few each is named, and its only point stands over the name. */
export function monthAxis({ points, width }: Omit<Trend, "marked" | "height">): TimeAxis {
  const [first, last] = [points[0]?.day, points.at(-1)?.day];
  if (!first || !last) return { xs: [], ticks: [] };
  const [start, end] = [monthNumber(first), monthNumber(last) + 1];
  const [opening, closing] = [firstDayOfMonth(start), `${last.slice(0, 8)}31`];
  const origin = dayNumber(opening);
  const perDay = (width - 2 * EDGE) / (dayNumber(closing) - origin);
  const xOf = (day: string): number => EDGE + (dayNumber(day) - origin) * perDay;
  const xs = points.map(({ day }) => xOf(day));
  if (end - start > NAMED_MONTHS) {
    const { ticks } = timeAxis([opening, closing], EDGE, width - EDGE);
    const years = ticks.filter(({ marks }) => marks === "year");
    return { xs, ticks: years.length > 1 ? years : ticks };
  }

  const marks = width / (end - start) < ROOM_FOR_A_NAME ? "initial" : "month";
  const ticks = Array.from({ length: end - start }, (_, at): Tick => {
    const day = firstDayOfMonth(start + at);
    return { x: xOf(day) + 15 * perDay, day, marks };
  });
  const months = points.map(({ day }) => monthNumber(day) - start);
  const overNames = months.map((month, at) => {
    const isAlone = months[at - 1] !== month && months[at + 1] !== month;
    return (isAlone ? ticks[month]?.x : undefined) ?? xs[at] ?? 0;
  });
  return { xs: overNames, ticks };
}
