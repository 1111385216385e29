import { plural, t } from "@lingui/core/macro";

import { yearOf } from "@/lib/journal/dates";
import type { LifeArea } from "@/lib/journal/schema";
import type { AreaYear, MonthFigures, YearFigures } from "@/lib/journal/year/figures";

import { dayText, monthName } from "./dates";
import { averageText, type FigureText, scoreText } from "./figures";
import { areaName, asHeading, isolated } from "./names";

// What the screen and the PDF say of a year's figures. Each sentence claims only what they show.

export function howFiguresAreMade(): string {
  return t`An area's average is the plain mean of its scores in the year, and the overall average is the mean of every score. An area that was not rated is left out, never counted as 0. Steps count in the year you ticked them.`;
}

/** How many assessments the figures rest on. */
export function coverageSentence(
  { year, assessments, months }: YearFigures,
  today: string,
): string {
  const underWay = year === yearOf(today);
  const [first] = assessments;
  if (!first) {
    if (year > yearOf(today)) return t`${year} has not begun.`;
    return underWay ? t`No assessments in ${year} so far.` : t`No assessments in ${year}.`;
  }
  const count = assessments.length;
  if (count === 1) {
    const date = dayText(first.day);
    return underWay
      ? t`1 assessment so far, on ${date}. These are that day's scores.`
      : t`1 assessment, on ${date}. These are that day's scores.`;
  }
  return underWay
    ? t`${plural(count, { one: "# assessment", other: "# assessments" })} in ${plural(months, { one: "# month", other: "# months" })} so far.`
    : t`${plural(count, { one: "# assessment", other: "# assessments" })} in ${plural(months, { one: "# month", other: "# months" })}.`;
}

export function headlineFigures(figures: YearFigures): { label: string; value: string | number }[] {
  const { assessments, average, stepsDone, goalsMet } = figures;
  return [
    { label: t`Assessments`, value: assessments.length },
    ...(average === undefined ? [] : [{ label: t`Average`, value: averageText(average) }]),
    { label: t`Steps done`, value: stepsDone },
    { label: t`Goals met`, value: goalsMet },
  ];
}

interface Finding {
  label: string;
  text: string;
  /** `text` with no direction marks, for a screen reader. */
  spoken: string;
  /** One for each area named whose average rests on only some of the year's assessments. */
  caveats: string[];
}

function findingOf(label: string, named: readonly LifeArea[], figures: YearFigures): Finding {
  const names = named.map(areaName);
  const total = figures.assessments.length;
  const caveats = figures.areas
    .filter((row) => named.includes(row.area) && row.scores.length < total)
    .map((row) => {
      const [area, rated] = [isolated(areaName(row.area)), row.scores.length];
      return plural(total, {
        one: `${area}: rated in ${rated} of # assessment`,
        other: `${area}: rated in ${rated} of # assessments`,
      });
    });
  return { label, text: names.map(isolated).join(", "), spoken: names.join(", "), caveats };
}

/** The best and the weakest areas, or the one statement that takes their place. */
export function bestAndWeakest(figures: YearFigures): Finding[] {
  const [first, second] = figures.areas;
  if (!first) return [];
  if (figures.best.length > 0) {
    return [
      findingOf(t`Best area`, figures.best, figures),
      findingOf(t`Weakest area`, figures.weakest, figures),
    ];
  }
  const average = averageText(first.average);
  const text = second ? t`All areas are equal, at ${average}` : t`Only one area was rated`;
  return [{ label: t`No best or weakest`, text, spoken: text, caveats: [] }];
}

/** Said only of an area that missed some of the year's assessments. */
export function timesRatedText(
  { scores }: AreaYear,
  { assessments }: YearFigures,
): string | undefined {
  const [rated, total] = [scores.length, assessments.length];
  if (rated === total) return undefined;
  return t({ message: `Rated in ${rated} of ${total}`, comment: "Of the year's assessments" });
}

/** "Health: average 6.2, up 0.9 on 2025, from 12 scores". */
export function areaSentence(row: AreaYear, year: number): string {
  const { change } = row;
  const [area, average, count] = [areaName(row.area), averageText(row.average), row.scores.length];
  if (change === undefined) {
    return t`${area}: average ${average}, from ${plural(count, { one: "# score", other: "# scores" })}`;
  }
  const [amount, lastYear] = [averageText(Math.abs(change)), year - 1];
  if (change === 0) {
    return t`${area}: average ${average}, unchanged on ${lastYear}, from ${plural(count, { one: "# score", other: "# scores" })}`;
  }
  return change > 0
    ? t`${area}: average ${average}, up ${amount} on ${lastYear}, from ${plural(count, { one: "# score", other: "# scores" })}`
    : t`${area}: average ${average}, down ${amount} on ${lastYear}, from ${plural(count, { one: "# score", other: "# scores" })}`;
}

/** "March: 2 assessments, average 6.1". A month that is `ahead` has not been missed. */
export function monthSentence(figures: MonthFigures, ahead = false): string {
  const [month, count] = [asHeading(monthName(figures.month)), figures.assessments.length];
  if (count === 0) return ahead ? t`${month}: still to come` : t`${month}: no assessment`;
  const average = averageText(figures.average);
  return plural(count, {
    one: `${month}: # assessment, average ${average}`,
    other: `${month}: # assessments, average ${average}`,
  });
}

/** A month's wheel holds scores, or with several assessments, averages. */
export function monthFigureText({ assessments }: MonthFigures): FigureText {
  return assessments.length > 1 ? averageText : scoreText;
}
