import { dayOf, yearOf } from "@/lib/journal/dates";
import type { Reflection } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import { capitalised, countOf } from "@/lib/journal/wording";
import type { Deed } from "@/lib/journal/year/deeds";
import type { AreaYear, MonthFigures, YearFigures } from "@/lib/journal/year/figures";
import type { Move } from "@/lib/journal/year/moves";
import type { ValueChange } from "@/lib/journal/year/value-changes";

import { dateText, monthName } from "./dates";
import { averageText, changeWords, scoreText } from "./figures";

// What the screen and the PDF say about a year. Each sentence claims only what the figures show.

export const HOW_FIGURES_ARE_MADE =
  "An area's average is the plain mean of its ratings in the year, and the overall average is the mean of every score. An area that was not rated is left out, never counted as 0. Steps count in the year you ticked them.";

/** "6 Jan": the year is the page's own. */
export function dayText(day: string): string {
  return dateText(day, day);
}

/** How much stands behind the figures. */
export function coverageSentence({ year, checkIns, months }: YearFigures, today: string): string {
  const soFar = year === yearOf(today) ? " so far" : "";
  const [first, second] = checkIns;
  if (!first)
    return year > yearOf(today) ? `${year} has not begun.` : `No check-ins in ${year}${soFar}.`;
  if (!second) return `1 check-in${soFar}, on ${dayText(first.day)}. These are that day's scores.`;
  return `${checkIns.length} check-ins in ${countOf(months, "month")}${soFar}.`;
}

export function headlineFigures(figures: YearFigures): { label: string; value: string | number }[] {
  const { checkIns, average, stepsDone, goalsMet } = figures;
  return [
    { label: "Check-ins", value: checkIns.length },
    ...(average === undefined ? [] : [{ label: "Average", value: averageText(average) }]),
    { label: "Steps done", value: stepsDone },
    { label: "Goals met", value: goalsMet },
  ];
}

/** The best and the weakest areas, or the one statement that takes their place. */
export function standings({
  areas,
  best,
  weakest,
}: YearFigures): { label: string; text: string }[] {
  const [first, second] = areas;
  if (!first) return [];
  if (best.length > 0) {
    return [
      { label: "Best area", text: best.map(({ name }) => name).join(", ") },
      { label: "Weakest area", text: weakest.map(({ name }) => name).join(", ") },
    ];
  }
  const text = second
    ? `All areas are equal, at ${averageText(first.average)}`
    : `${first.area.name} is the only area rated`;
  return [{ label: "No best or weakest", text }];
}

/** Names what the areas' changes are measured against, if any has one. */
export function baselineText({ year, areas }: YearFigures, today: string): string | undefined {
  if (areas.every(({ change }) => change === undefined)) return undefined;
  return `${year === yearOf(today) ? "so far, " : ""}against ${year - 1}`;
}

/** Said only of an area that missed some of the year's check-ins. */
export function shareText({ ratings }: AreaYear, { checkIns }: YearFigures): string | undefined {
  return ratings.length < checkIns.length
    ? `Rated in ${ratings.length} of ${checkIns.length}`
    : undefined;
}

/** "Health: average 6.2, up 0.9 on 2025, from 12 ratings". */
export function areaSentence({ area, average, change, ratings }: AreaYear, year: number): string {
  const against =
    change === undefined ? "" : `, ${changeWords(change, averageText)} on ${year - 1}`;
  return `${area.name}: average ${averageText(average)}${against}, from ${countOf(ratings.length, "rating")}`;
}

/** "March: 2 check-ins, average 6.1". A month that is `ahead` has not been missed. */
export function monthSentence({ month, checkIns, average }: MonthFigures, ahead = false): string {
  return checkIns.length === 0
    ? `${monthName(month)}: ${ahead ? "still to come" : "no check-in"}`
    : `${monthName(month)}: ${countOf(checkIns.length, "check-in")}, average ${averageText(average)}`;
}

export function moveTitle({ change }: Move, moves: readonly Move[]): string {
  const shared = moves.filter((move) => move.change === change).length > 1;
  return `${shared ? "Joint largest" : "Largest"} ${change > 0 ? "rise" : "dip"}`;
}

export function moveSentence({ first, last }: Move): string {
  const [from, to] = [first, last].map(({ score, day }) => `${scoreText(score)} (${dayText(day)})`);
  const modes = " One was rated with sliders and the other by questions.";
  return `From ${from} to ${to}.${first.mode === last.mode ? "" : modes}`;
}

/** Says so when there is no rise, or no dip, to name. */
export function missingMoveSentence(moves: readonly Move[]): string | undefined {
  const rose = moves.some(({ change }) => change > 0);
  const dipped = moves.some(({ change }) => change < 0);
  if (rose && dipped) return undefined;
  const missing = rose ? "lower than" : dipped ? "higher than" : "different from";
  return `No area's last rating is ${missing} its first.`;
}

/** The parts of a reflection that have words in them, each labelled with its day. */
export function reflectionParts(reflection: Reflection): { label: string; text: string }[] {
  const day = dayText(dayOf(reflection));
  return [
    { label: `${day} · Going well`, text: reflection.goingWell },
    { label: `${day} · Want to change`, text: reflection.toChange },
  ].filter(({ text }) => hasText(text));
}

/** "Taken up on 3 Mar, let go on 9 Oct". */
export function turnsSentence({ turns }: ValueChange): string {
  return capitalised(turns.map(({ turn, day }) => `${turn} on ${dayText(day)}`).join(", "));
}

export function deedTitle({ goal }: Deed): string {
  return goal?.title ?? "Other steps";
}

/** "Met on 3 Mar · 4 steps done". */
export function deedSentence({ metOn, steps }: Deed): string {
  const done = steps.length > 0 && `${countOf(steps.length, "step")} done`;
  return [metOn && `Met on ${dayText(metOn)}`, done].filter(Boolean).join(" · ");
}
