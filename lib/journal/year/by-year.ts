import { dayOf, doneDayOf, monthOf, yearOf } from "../dates";
import { assessmentsInOrder, goalMetOn } from "../lookups";
import { groupedBy, remembered } from "../remembered";
import type { Assessment, Goal, Journal, Step } from "../schema";

// Each collection is sorted into years once, so opening a year reads only that year's records.

export interface OnDay<Item> {
  item: Item;
  day: string;
}

/** Leaves out whatever has no day. */
function byYear<Item>(
  items: readonly Item[],
  dayOfItem: (item: Item) => string | undefined,
): Map<number, OnDay<Item>[]> {
  const dated = items.flatMap((item) => {
    const day = dayOfItem(item);
    return day ? { item, day } : [];
  });
  return groupedBy(dated, ({ day }) => yearOf(day));
}

const checkInsByYear = remembered((list: Journal["assessments"]) =>
  byYear(assessmentsInOrder(list), dayOf),
);

const stepsByYear = remembered((steps: Journal["steps"]) =>
  byYear(steps, (step) => (step.done ? doneDayOf(step) : undefined)),
);

const goalsByYear = remembered((goals: Journal["goals"]) =>
  remembered((steps: Journal["steps"]) => byYear(goals, (goal) => goalMetOn(goal, steps))),
);

export type YearSource = Pick<Journal, "assessments" | "lifeAreas" | "goals" | "steps">;

/** Oldest first. */
export function checkInsIn(source: YearSource, year: number): readonly OnDay<Assessment>[] {
  return checkInsByYear(source.assessments).get(year) ?? [];
}

export function stepsDoneIn(source: YearSource, year: number): readonly OnDay<Step>[] {
  return stepsByYear(source.steps).get(year) ?? [];
}

export function goalsMetIn(source: YearSource, year: number): readonly OnDay<Goal>[] {
  return goalsByYear(source.goals)(source.steps).get(year) ?? [];
}

function yearsWithFigures({ assessments, goals, steps }: YearSource): number[] {
  return [
    ...checkInsByYear(assessments).keys(),
    ...stepsByYear(steps).keys(),
    ...goalsByYear(goals)(steps).keys(),
  ];
}

/** The year that a link asks for. Otherwise last year in January, or the latest year with data. */
export function openingYear(source: YearSource, today: string, asked?: string): number {
  if (asked && /^[1-9]\d{3}$/.test(asked)) return Number(asked);
  const years = yearsWithFigures(source);
  const thisYear = yearOf(today);
  if (monthOf(today) === 1 && years.includes(thisYear - 1)) return thisYear - 1;
  return years.length > 0 ? Math.max(...years) : thisYear;
}

/** Every year that has something to show, and the one that is open. Oldest first. */
export function yearsToOffer(
  source: YearSource & Pick<Journal, "values" | "reviews">,
  open: number,
  today: string,
): number[] {
  const valueDays = source.values
    .flatMap(({ spells = [] }) => spells)
    .flatMap(({ chosenOn, letGoOn }) => [chosenOn ?? [], letGoOn ?? []].flat());
  // A year's closing answers are shown again in the next, once that has begun.
  const closed = source.reviews.flatMap(({ yearEnd }) =>
    yearEnd ? [yearEnd.year, yearEnd.year + 1].filter((year) => year <= yearOf(today)) : [],
  );
  const years = [...yearsWithFigures(source), ...valueDays.map(yearOf), ...closed, open];
  return [...new Set(years)].sort((a, b) => a - b);
}
