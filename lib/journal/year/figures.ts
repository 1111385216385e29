import { areasInOrder } from "../areas/lookups";
import { groupedBy } from "../collections";
import { monthOf } from "../dates";
import type { Assessment, LifeArea } from "../schema";
import { checkInsIn, goalsMetIn, type OnDay, stepsDoneIn, type YearSource } from "./by-year";
import { meanScore, scoreChange } from "../wheel/scores";
import type { Slice } from "../wheel/slices";

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;

export interface Rating {
  day: string;
  score: number;
  mode: Assessment["mode"];
}

export interface AreaYear {
  area: LifeArea;
  /** Oldest first, and never empty. */
  ratings: readonly Rating[];
  average: number;
  /** Against the year before, if the area was rated then. */
  change?: number;
  /** The average of each month from January, with gaps where the area was not rated. */
  monthly: readonly (number | undefined)[];
}

export interface YearFigures {
  year: number;
  checkIns: readonly OnDay<Assessment>[];
  /** How many months had a check-in. */
  months: number;
  average?: number;
  /** Every area rated in the year, active or not, in wheel order. */
  areas: readonly AreaYear[];
  /** Both are empty when no area stands out from another. */
  best: readonly LifeArea[];
  weakest: readonly LifeArea[];
  stepsDone: number;
  goalsMet: number;
}

function ratingsOf(area: LifeArea, checkIns: readonly OnDay<Assessment>[]): Rating[] {
  return checkIns.flatMap(({ item: { scores, mode }, day }) => {
    const score = scores[area.id];
    return score === undefined ? [] : { day, score, mode };
  });
}

function meanOf(ratings: readonly Rating[] = []): number | undefined {
  return meanScore(ratings.map(({ score }) => score));
}

export function yearFigures(source: YearSource, year: number): YearFigures {
  const checkIns = checkInsIn(source, year);
  const yearBefore = checkInsIn(source, year - 1);
  const areas = areasInOrder(source.lifeAreas).flatMap((area): AreaYear | [] => {
    const ratings = ratingsOf(area, checkIns);
    const average = meanOf(ratings);
    if (average === undefined) return [];
    const before = meanOf(ratingsOf(area, yearBefore));
    const byMonth = groupedBy(ratings, ({ day }) => monthOf(day));
    return {
      area,
      ratings,
      average,
      change: before === undefined ? undefined : scoreChange(before, average),
      monthly: MONTHS.map((month) => meanOf(byMonth.get(month))),
    };
  });
  const averages = areas.map(({ average }) => average);
  const [highest, lowest] = [Math.max(...averages), Math.min(...averages)];
  const standingAt = (figure: number): LifeArea[] =>
    highest > lowest
      ? areas.filter(({ average }) => average === figure).map(({ area }) => area)
      : [];
  return {
    year,
    checkIns,
    months: new Set(checkIns.map(({ day }) => monthOf(day))).size,
    average: meanOf(areas.flatMap(({ ratings }) => ratings)),
    areas,
    best: standingAt(highest),
    weakest: standingAt(lowest),
    stepsDone: stepsDoneIn(source, year).length,
    goalsMet: goalsMetIn(source, year).length,
  };
}

/** The year's average wheel, or one month's. */
export function averageWheel({ areas }: YearFigures, month?: number): Slice[] {
  return areas.map(({ area: { id, name, color }, average, monthly }) => ({
    id,
    name,
    color,
    score: month ? monthly[month - 1] : average,
  }));
}

export interface MonthFigures {
  month: number;
  checkIns: readonly OnDay<Assessment>[];
  average?: number;
  slices: readonly Slice[];
}

export function monthFigures(figures: YearFigures): MonthFigures[] {
  const checkIns = groupedBy(figures.checkIns, ({ day }) => monthOf(day));
  const ratings = groupedBy(
    figures.areas.flatMap((area) => area.ratings),
    ({ day }) => monthOf(day),
  );
  return MONTHS.map((month) => ({
    month,
    checkIns: checkIns.get(month) ?? [],
    average: meanOf(ratings.get(month)),
    slices: averageWheel(figures, month),
  }));
}
