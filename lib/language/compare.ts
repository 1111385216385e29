import { plural, t } from "@lingui/core/macro";

import type { AreaChange, OverallChange } from "@/lib/journal/compare/comparison";
import { type Pair, type RequestFault, SIDES } from "@/lib/journal/compare/pairs";
import { type ChangeStory, type Passage, reflectionCount } from "@/lib/journal/compare/stories";
import { dayNumber } from "@/lib/journal/dates";

import { feelingWord } from "./feelings";
import { averageText, type FigureText, scoreText } from "./figures";
import { areaName, isolated, nameList } from "./names";

const DAYS_IN_A_MONTH = 365.25 / 12;

export function sideName(side: keyof Pair): string {
  return side === "earlier"
    ? t({ message: "Earlier", context: "assessment in a comparison" })
    : t({ message: "Later", context: "assessment in a comparison" });
}

export function passageName(field: Passage["field"]): string {
  if (field === "feeling") return t`Feeling`;
  return field === "goingWell" ? t`Going well` : t`Want to change`;
}

export function passageText({ field, text }: Passage): string {
  return field === "feeling" ? feelingWord(text) : text;
}

export function requestNotice(fault: RequestFault): string {
  if (fault === "outOfOrder") return t`These two are shown in the order of their dates.`;
  return fault === "missing"
    ? t`An assessment that you asked for isn't here, so another is shown in its place.`
    : t`An assessment can't be compared with itself, so it is shown beside its neighbour.`;
}

function spanSentence({ earlier, later }: Pair): string {
  const days = dayNumber(later.day) - dayNumber(earlier.day);
  if (days === 0) return t`On the same day.`;
  if (days < 28) return plural(days, { one: "# day apart.", other: "# days apart." });
  const allMonths = Math.round(days / DAYS_IN_A_MONTH);
  const [years, months] = [Math.floor(allMonths / 12), allMonths % 12];
  if (years === 0) return plural(months, { one: "# month apart.", other: "# months apart." });
  if (months === 0) return plural(years, { one: "# year apart.", other: "# years apart." });
  return t`${plural(years, { one: "# year", other: "# years" })} and ${plural(months, { one: "# month", other: "# months" })} apart.`;
}

function movesSentence(rose: number, dipped: number, held: number): string {
  if (rose && dipped && held) {
    return t`${plural(rose, { one: "# area rose", other: "# areas rose" })}, ${plural(dipped, { one: "# dipped", other: "# dipped" })} and ${plural(held, { one: "# held", other: "# held" })}.`;
  }
  if (rose && dipped) {
    return t`${plural(rose, { one: "# area rose", other: "# areas rose" })} and ${plural(dipped, { one: "# dipped", other: "# dipped" })}.`;
  }
  if (rose && held) {
    return t`${plural(rose, { one: "# area rose", other: "# areas rose" })} and ${plural(held, { one: "# held", other: "# held" })}.`;
  }
  if (dipped && held) {
    return t`${plural(dipped, { one: "# area dipped", other: "# areas dipped" })} and ${plural(held, { one: "# held", other: "# held" })}.`;
  }
  if (rose) return plural(rose, { one: "# area rose.", other: "# areas rose." });
  if (dipped) return plural(dipped, { one: "# area dipped.", other: "# areas dipped." });
  return plural(held, { one: "# area held.", other: "# areas held." });
}

/** "3 months apart. 4 areas rose, 2 dipped and 2 held." */
export function summarySentence(pair: Pair, rows: readonly AreaChange[]): string {
  const signs = rows.flatMap(({ change }) => (change === undefined ? [] : Math.sign(change)));
  if (signs.length === 0) return t`These two assessments have no area in common.`;
  const count = (sign: number): number => signs.filter((each) => each === sign).length;
  return `${spanSentence(pair)} ${movesSentence(count(1), count(-1), count(0))}`;
}

function changeLabel(name: string, figures: Omit<AreaChange, "area">, show: FigureText): string {
  const { change } = figures;
  const [before, after] = [show(figures.before), show(figures.after)];
  if (change === undefined) return t`${name}: ${before} to ${after}`;
  if (change === 0) return t`${name}: ${before} to ${after}, unchanged`;
  const amount = show(Math.abs(change));
  return change > 0
    ? t`${name}: ${before} to ${after}, up ${amount}`
    : t`${name}: ${before} to ${after}, down ${amount}`;
}

/** "Health: 5 to 7, up 2", or "Spirit: not rated to 6". */
export function rowLabel(row: AreaChange): string {
  return changeLabel(areaName(row.area), row, scoreText);
}

export function overallLabel(overall: OverallChange): string {
  return changeLabel(t`Overall`, overall, averageText);
}

/** What a row opens to: "2 reflections", "1 step". */
export function storyCounts(story: ChangeStory): string[] {
  const [reflections, steps] = [reflectionCount(story), story.steps.length];
  return [
    reflections > 0 ? plural(reflections, { one: "# reflection", other: "# reflections" }) : [],
    steps > 0 ? plural(steps, { one: "# step", other: "# steps" }) : [],
  ].flat();
}

/** What makes the two less alike than their figures suggest. */
export function caveats(pair: Pair, rows: readonly AreaChange[], methodsDiffer: boolean): string[] {
  const ratedOnce = SIDES.flatMap((side) => {
    const names = rows
      .filter(({ area, change }) => change === undefined && area.id in pair[side].scores)
      .map(({ area }) => isolated(areaName(area)));
    if (names.length === 0) return [];
    const areas = nameList(names);
    return side === "earlier"
      ? t`Rated only in the earlier one: ${areas}.`
      : t`Rated only in the later one: ${areas}.`;
  });
  const methods = t`This sets scores from sliders beside scores from questions, so a small difference may come from the method.`;
  return methodsDiffer ? [methods, ...ratedOnce] : ratedOnce;
}

export function methodNote(rows: readonly AreaChange[]): string {
  const shared = rows.filter(({ change }) => change !== undefined).length;
  const difference = t`A difference is the later figure minus the earlier one.`;
  if (shared === 0) return difference;
  const overall = plural(shared, {
    one: "Overall is the mean of the # area rated both times.",
    other: "Overall is the mean of the # areas rated both times.",
  });
  return `${overall} ${difference}`;
}
