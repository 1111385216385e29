import type { AreaChange, OverallChange } from "@/lib/journal/compare/comparison";
import type { Pair } from "@/lib/journal/compare/pairs";
import { dayNumber } from "@/lib/journal/dates";
import { MODE_NAMES } from "@/lib/journal/history/check-ins";
import { countOf, listOf } from "@/lib/journal/wording";

import { averageText, changeWords, type FigureText, scoreText } from "./figures";

const NUMBER_WORDS = "no one two three four five six seven eight nine ten eleven twelve".split(" ");
const DAYS_IN_A_MONTH = 365.25 / 12;

function inWords(count: number): string {
  return NUMBER_WORDS[count] ?? String(count);
}

function counted(count: number, noun: string): string {
  return `${inWords(count)} ${noun}${count === 1 ? "" : "s"}`;
}

function spanText({ earlier, later }: Pair): string {
  const days = dayNumber(later.day) - dayNumber(earlier.day);
  const months = Math.round(days / DAYS_IN_A_MONTH);
  if (days === 0) return "Within one day";
  if (days < 28) return `In ${counted(days, "day")}`;
  if (months < 12) return `In ${counted(months, "month")}`;
  const rest = months % 12 === 0 ? "" : ` and ${counted(months % 12, "month")}`;
  return `In ${counted(Math.floor(months / 12), "year")}${rest}`;
}

/** "In three months, four areas rose, two dipped and two held." */
export function summarySentence(pair: Pair, rows: readonly AreaChange[]): string {
  const signs = rows.flatMap(({ change }) => (change === undefined ? [] : Math.sign(change)));
  if (signs.length === 0) return "These two assessments have no area in common.";
  const moves = Object.entries({ rose: 1, dipped: -1, held: 0 })
    .map(([verb, sign]) => ({ verb, count: signs.filter((each) => each === sign).length }))
    .filter(({ count }) => count > 0)
    .map(({ verb, count }, at) => `${at === 0 ? counted(count, "area") : inWords(count)} ${verb}`);
  return `${spanText(pair)}, ${listOf(moves)}.`;
}

function moveText({ before, after, change }: Omit<AreaChange, "area">, show: FigureText): string {
  const move = `${show(before)} to ${show(after)}`;
  return change === undefined ? move : `${move}, ${changeWords(change, show)}`;
}

/** "Health: 5 to 7, up 2", or "Spirit: not rated to 6". */
export function rowLabel(row: AreaChange): string {
  return `${row.area.name}: ${moveText(row, scoreText)}`;
}

export function overallLabel(overall: OverallChange): string {
  return `Overall: ${moveText(overall, averageText)}`;
}

/** What makes the two less alike than their figures suggest. */
export function caveats({ earlier, later }: Pair, rows: readonly AreaChange[]): string[] {
  const notes: string[] = [];
  if (earlier.mode !== later.mode) {
    notes.push(
      `You rated the earlier one with ${MODE_NAMES[earlier.mode]} and the later one with ` +
        `${MODE_NAMES[later.mode]}, so a small difference may come from the method.`,
    );
  }
  for (const checkIn of [earlier, later]) {
    const names = rows
      .filter(({ area, change }) => change === undefined && area.id in checkIn.scores)
      .map(({ area }) => area.name);
    if (names.length === 0) continue;
    const verb = names.length === 1 ? "was" : "were";
    const which = checkIn === earlier ? "earlier" : "later";
    notes.push(`${listOf(names)} ${verb} rated only in the ${which} one.`);
  }
  return notes;
}

export function methodNote(rows: readonly AreaChange[]): string {
  const shared = rows.filter(({ change }) => change !== undefined).length;
  const overall = `Overall is the mean of the ${countOf(shared, "area")} rated both times. `;
  return `${shared > 0 ? overall : ""}A difference is the later figure minus the earlier one.`;
}
