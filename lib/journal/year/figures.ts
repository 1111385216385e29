import { areasInOrder } from "../areas/lookups";
import { groupedBy } from "../collections";
import { firstDayOfMonth, monthOf } from "../dates";
import type { Assessment, LifeArea } from "../schema";
import { assessmentsIn, goalsMetIn, type OnDay, stepsDoneIn, type YearSource } from "./by-year";
import { meanScore, scoreChange } from "../wheel/scores";
import type { Slice } from "../wheel/slices";

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;

export interface DatedScore {
  day: string;
  score: number;
  assessment: Assessment;
}

export interface AreaYear {
  area: LifeArea;
  /** Oldest first, and never empty. */
  scores: readonly DatedScore[];
  average: number;
  /** The average of the year before, if the area was rated then, and the change from it. */
  before?: number;
  change?: number;
  /** The average of each month from January, with gaps where the area was not rated. */
  monthly: readonly (number | undefined)[];
}

export interface YearFigures {
  year: number;
  assessments: readonly OnDay<Assessment>[];
  /** How many months had an assessment. */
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

function scoresOf(area: LifeArea, assessments: readonly OnDay<Assessment>[]): DatedScore[] {
  return assessments.flatMap(({ item: assessment, day }) => {
    const score = assessment.scores[area.id];
    return score === undefined ? [] : { day, score, assessment };
  });
}

function meanOf(scores: readonly DatedScore[] = []): number | undefined {
  return meanScore(scores.map(({ score }) => score));
}

export function yearFigures(source: YearSource, year: number): YearFigures {
  const assessments = assessmentsIn(source, year);
  const yearBefore = assessmentsIn(source, year - 1);
  const areas = areasInOrder(source.lifeAreas).flatMap((area): AreaYear | [] => {
    const scores = scoresOf(area, assessments);
    const average = meanOf(scores);
    if (average === undefined) return [];
    const before = meanOf(scoresOf(area, yearBefore));
    const byMonth = groupedBy(scores, ({ day }) => monthOf(day));
    return {
      area,
      scores,
      average,
      before,
      change: before === undefined ? undefined : scoreChange(before, average),
      monthly: MONTHS.map((month) => meanOf(byMonth.get(month))),
    };
  });
  const averages = areas.map(({ average }) => average);
  const [highest, lowest] = [Math.max(...averages), Math.min(...averages)];
  const areasAt = (figure: number): LifeArea[] =>
    highest > lowest
      ? areas.filter(({ average }) => average === figure).map(({ area }) => area)
      : [];
  return {
    year,
    assessments,
    months: new Set(assessments.map(({ day }) => monthOf(day))).size,
    average: meanOf(areas.flatMap(({ scores }) => scores)),
    areas,
    best: areasAt(highest),
    weakest: areasAt(lowest),
    stepsDone: stepsDoneIn(source, year).length,
    goalsMet: goalsMetIn(source, year).length,
  };
}

/** The year's average wheel, or one month's. Each has only the areas that were rated in it. */
export function averageWheel({ areas }: YearFigures, month?: number): Slice[] {
  return areas.flatMap(({ area: { id, name, color }, average, monthly }) => {
    const score = month ? monthly[month - 1] : average;
    return score === undefined ? [] : { id, name, color, score };
  });
}

export interface MonthFigures {
  month: number;
  firstDay: string;
  assessments: readonly OnDay<Assessment>[];
  average?: number;
  slices: readonly Slice[];
}

export function monthFigures(figures: YearFigures): MonthFigures[] {
  const assessments = groupedBy(figures.assessments, ({ day }) => monthOf(day));
  const scores = groupedBy(
    figures.areas.flatMap((area) => area.scores),
    ({ day }) => monthOf(day),
  );
  return MONTHS.map((month) => ({
    month,
    firstDay: firstDayOfMonth(figures.year * 12 + month - 1),
    assessments: assessments.get(month) ?? [],
    average: meanOf(scores.get(month)),
    slices: averageWheel(figures, month),
  }));
}
