import { plural, t } from "@lingui/core/macro";

import { dayOf } from "@/lib/journal/dates";
import { CLOSEST } from "@/lib/journal/values/lived";
import type { Slice } from "@/lib/journal/wheel/slices";
import type { PageId } from "@/lib/journal/year/chapters";
import type { NamedFeeling } from "@/lib/journal/year/feelings";
import type { YearFigures } from "@/lib/journal/year/figures";
import type { GoalYear } from "@/lib/journal/year/goals";
import type { MonthWords, ToldMonth } from "@/lib/journal/year/month-words";
import type { FocusYear } from "@/lib/journal/year/story";
import type { ValueYear } from "@/lib/journal/year/value-years";

import { dayText, monthName } from "./dates";
import { averageText, scoreText } from "./figures";
import { areaName, asHeading, dotted, isolated, nameList } from "./names";
import { bodySpotName } from "./reflection";

// What the chapters and the PDF say of a year. Each sentence follows from its figures.

export function chapterTitle(page: PageId, year: number): string {
  switch (page) {
    case "wheel":
      return t`${year} in review`;
    case "months":
      return t`Month by month`;
    case "wayBack":
    case "rise":
    case "dip":
      return t`Turning points`;
    case "intentions":
      return t`What you set out to do`;
    case "values":
      return t`Your values`;
    case "feelings":
      return t`How it felt`;
    case "yearBefore":
      return t`What you hoped for`;
    case "closing":
      return t`Closing ${year}`;
    case "hopes":
      return hopesHeading(year + 1);
  }
}

export function hopesHeading(year: number): string {
  return t`Your hopes for ${year}`;
}

/** The key to a wheel that has the first month's scores laid over it. */
export function firstMonthKey(first: number): string {
  const month = monthName(first);
  return t({ message: `Dashed: ${month}`, comment: "The key to a wheel's dashed arcs" });
}

export function hopesKey(): string {
  return t`Dashed: what you hoped for. Filled: your last scores.`;
}

/** "Hoped for 8 · Last score: 6". */
export function hopeBesideText({ earlier, score }: Slice): string {
  const last = scoreText(score);
  const came = score === undefined ? t`Not rated` : t`Last score: ${last}`;
  return `${hopedText(earlier)} · ${came}`;
}

function hopedText(hoped?: number): string {
  const score = scoreText(hoped);
  return t`Hoped for ${score}`;
}

/** For a year whose areas changed. */
export function partYearSentence({ areas, assessments }: YearFigures): string | undefined {
  const names = areas
    .filter(({ scores }) => scores.length < assessments.length)
    .map(({ area }) => isolated(areaName(area)));
  const list = nameList(names);
  return list ? t`Rated for part of the year: ${list}.` : undefined;
}

export function sourceName(source: MonthWords["source"]): string {
  return {
    line: t`The month in a line`,
    goingWell: t`Going well`,
    toChange: t`Want to change`,
    focus: t`Focus`,
    note: t`Note`,
  }[source];
}

/** "March", or where its words are not its line, "March · Health · Going well". */
export function monthLabel({ month, words }: ToldMonth): string {
  const area = words?.area && isolated(areaName(words.area));
  const source = words && words.source !== "line" && sourceName(words.source);
  return dotted(asHeading(monthName(month)), area, source);
}

export function wordlessMonthText(month: ToldMonth): string {
  const average = averageText(month.average);
  return month.average === undefined ? t`Not rated` : t`Average ${average}`;
}

export function focusLabel({ day, area }: FocusYear): string {
  return dotted(dayText(day), isolated(areaName(area)));
}

export function focusStepText(focus: FocusYear): string | undefined {
  if (!focus.step) return undefined;
  const step = isolated(focus.step.text);
  return focus.step.done ? t`Step done: ${step}` : t`Step: ${step}`;
}

/** "Was 4 · Hoped for 6 · Next score: 5". */
export function focusScores(focus: FocusYear): string {
  const [score, next] = [scoreText(focus.score), scoreText(focus.nextScore)];
  return dotted(
    focus.score !== undefined && t`Was ${score}`,
    focus.hopedScore !== undefined && hopedText(focus.hopedScore),
    focus.nextScore !== undefined && t`Next score: ${next}`,
  );
}

/** "Taken up on 3 Mar · Let go on 9 Oct · Reworded". */
export function valueChangeText({ changes, earlierMeaning }: ValueYear): string {
  const dated = changes.map(({ change, day }) => {
    const date = dayText(day);
    return change === "takenUp" ? t`Taken up on ${date}` : t`Let go on ${date}`;
  });
  const reworded = t({ message: "Reworded", comment: "A value whose meaning was written anew" });
  return dotted(...dated, earlierMeaning && reworded);
}

export function livedText(closeness: number): string {
  const average = averageText(closeness);
  return t`How closely you lived it: ${average} of ${CLOSEST} on average`;
}

export function valueMeanings(told: ValueYear): { label: string; text: string }[] {
  const { earlierMeaning, meaning } = told;
  if (!meaning) return [];
  if (!earlierMeaning) return [{ label: t`In your words`, text: meaning }];
  return [
    {
      label: t({ message: "Earlier", context: "wording of a value's meaning" }),
      text: earlierMeaning,
    },
    { label: t({ message: "Later", context: "wording of a value's meaning" }), text: meaning },
  ];
}

export function momentLabel(moment: ValueYear["moments"][number]): string {
  return dotted(t`A moment`, dayText(dayOf(moment)));
}

export function timesNamedText({ count }: NamedFeeling): string {
  return plural(count, {
    1: "Named once",
    2: "Named twice",
    one: "Named # time",
    other: "Named # times",
  });
}

const MOST_AREAS = 3;

/** "Chest 4 · Throat 1", and the areas in which it was named most. */
export function feelingPlaces({ spots, areas }: NamedFeeling): string[] {
  const inBody = spots.map(({ spot, count }) => `${isolated(bodySpotName(spot))}\u00a0${count}`);
  const rest = areas.length - MOST_AREAS;
  const names = areas.slice(0, MOST_AREAS).map((area) => isolated(areaName(area)));
  if (rest > 0) names.push(plural(rest, { one: "# other", other: "# others" }));
  return [dotted(...inBody), nameList(names)].filter(Boolean);
}

export function goalYearTitle({ goal }: GoalYear): string {
  return goal?.title ?? t`Other steps`;
}

/** What one year did for a goal: "Met on 3 Mar · 4 steps done". */
export function yearProgressText(steps: number, metOn?: string): string {
  const date = metOn && dayText(metOn);
  return dotted(
    date && t({ message: `Met on ${date}`, comment: "A goal that was reached" }),
    steps > 0 && plural(steps, { one: "# step done", other: "# steps done" }),
  );
}
