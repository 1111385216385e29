import { assessmentsInOrder, assessmentsSoFar } from "../assessment/lookups";
import { groupedBy, memoized } from "../collections";
import { goalMetOn } from "../compass/lookups";
import { dayOf, doneDayOf, inDateOrder, monthOf, yearOf } from "../dates";
import type { Assessment, Goal, Journal, Note, Reflection, Step } from "../schema";

// Each collection is sorted into years once, so opening a year reads only that year's records.

export interface OnDay<Item> {
  item: Item;
  day: string;
}

type DayOf<Item> = (item: Item) => string | undefined;

/** One pass that makes nothing for each record. Whatever has no day stands under the year 0. */
function byYear<Item>(items: readonly Item[], dayOfItem: DayOf<Item>): Map<number, Item[]> {
  return groupedBy(items, (item) => yearOf(dayOfItem(item) ?? "0"));
}

function datedIn<Item>(year: number, dayOfItem: DayOf<Item>, items?: Item[]): OnDay<Item>[] {
  return (items ?? [])
    .map((item) => ({ item, day: dayOfItem(item) ?? "0" }))
    .filter(({ day }) => yearOf(day) === year);
}

const tickedOn: DayOf<Step> = (step) => (step.done ? doneDayOf(step) : undefined);

const assessmentsByYear = memoized((list: Journal["assessments"]) =>
  byYear(assessmentsInOrder(list), dayOf),
);

const stepsByYear = memoized((steps: Journal["steps"]) => byYear(steps, tickedOn));

/** By their own dates. A goal that has none was met in the year of one of its steps. */
const goalsByYear = memoized((goals: Journal["goals"]) =>
  byYear(goals, (goal) => (goal.status === "active" ? undefined : doneDayOf(goal))),
);

/** Finds a year's records once, oldest first. These lists are the longest, so the pass only compares. */
function yearFinder<Item extends Note | Reflection>(
  records: readonly Item[],
): (year: number) => Item[] {
  const found = new Map<number, Item[]>();
  return (year) => {
    const [first, last] = [`${year}-01-01`, `${year}-12-31`];
    const isInYear = (record: Item): boolean => {
      const day = record.localDate ?? dayOf(record);
      return day >= first && day <= last;
    };
    const own = found.get(year) ?? inDateOrder(records.filter(isInYear));
    found.set(year, own);
    return own;
  };
}

export const reflectionsIn = memoized(yearFinder<Reflection>);
export const notesIn = memoized(yearFinder<Note>);

export type YearSource = Pick<Journal, "assessments" | "lifeAreas" | "goals" | "steps">;

/** What a year's figures are made of. An assessment that is dated ahead counts in none. */
export function yearSourceOn(journal: YearSource, today: string): YearSource {
  return { ...journal, assessments: assessmentsSoFar(journal.assessments, today) };
}

/** Oldest first. */
export function assessmentsIn(source: YearSource, year: number): OnDay<Assessment>[] {
  return datedIn<Assessment>(year, dayOf, assessmentsByYear(source.assessments).get(year));
}

export function stepsDoneIn(source: YearSource, year: number): OnDay<Step>[] {
  return datedIn(year, tickedOn, stepsByYear(source.steps).get(year));
}

export function goalsMetIn({ goals, steps }: YearSource, year: number): OnDay<Goal>[] {
  const moved = new Set(
    stepsByYear(steps)
      .get(year)
      ?.map(({ goalId }) => goalId),
  );
  const candidates = goals.filter((goal) => moved.has(goal.id) || doneDayOf(goal));
  return datedIn(year, (goal) => goalMetOn(goal, steps), candidates);
}

function yearsWithFigures({ assessments, goals, steps }: YearSource): number[] {
  return [
    ...assessmentsByYear(assessments).keys(),
    ...stepsByYear(steps).keys(),
    ...goalsByYear(goals).keys(),
  ].filter((year) => year > 0);
}

/** The year that a link asks for. Otherwise last year in January, or the latest year with data. */
export function openingYear(source: YearSource, today: string, asked?: string): number {
  if (asked && /^[1-9]\d{3}$/.test(asked)) return Number(asked);
  const thisYear = yearOf(today);
  const years = yearsWithFigures(source).filter((year) => year <= thisYear);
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
