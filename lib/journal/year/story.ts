import { yearOf } from "../dates";
import { hasWords } from "../reflection/lookups";
import type { Assessment, Journal, LifeArea, Review } from "../schema";
import { notesIn, reflectionsIn, type YearSource, yearSourceOn } from "./by-year";
import { closingReview } from "./close-year";
import { feelingsNamed, type NamedFeeling } from "./feelings";
import { monthFigures, type YearFigures, yearFigures } from "./figures";
import { type GoalYear, goalsThatMovedIn } from "./goals";
import { monthsWithWords, type ToldMonth } from "./month-words";
import { turnStories, type TurnStory } from "./turn-stories";
import type { TurnKind } from "./turning-points";
import { type ValueYear, valueYears } from "./value-years";
import { hopedWheel, hopesBeside } from "./wheels";
import { hasText } from "../schema/fields";
import type { Slice } from "../wheel/slices";

export interface FocusYear extends NonNullable<Assessment["focus"]> {
  /** Its assessment's. */
  id: string;
  day: string;
  area: LifeArea;
  /** The area's score then, and the next that the year gave it. */
  score?: number;
  nextScore?: number;
}

/** All that the page, the chapters and the PDF tell of a year. */
export interface YearStory {
  year: number;
  begun: boolean;
  /** The year after is not over, so it can still be hoped for. */
  looksAhead: boolean;
  /** If so, nothing below holds anything that the user wrote, bar the names of areas. */
  wordsHidden: boolean;
  figures: YearFigures;
  months: readonly ToldMonth[];
  turns: ReadonlyMap<TurnKind, readonly TurnStory[]>;
  focuses: readonly FocusYear[];
  goals: readonly GoalYear[];
  values: readonly ValueYear[];
  feelings: readonly NamedFeeling[];
  /** The review that closed the year before, and its hoped-for wheel over what came. */
  lastReview?: Review;
  hopes: readonly Slice[];
  /** The review that closes this year, and its hoped-for wheel. */
  review?: Review;
  nextHopes: readonly Slice[];
}

type StorySource = YearSource &
  Pick<
    Journal,
    "questionAnswers" | "reflections" | "notes" | "values" | "chosenValues" | "reviews"
  >;

function focusesOf(figures: YearFigures, lifeAreas: readonly LifeArea[]): FocusYear[] {
  return figures.assessments.flatMap(({ item: { id, focus, scores }, day }) => {
    const area = focus && lifeAreas.find((each) => each.id === focus.areaId);
    if (!area) return [];
    const row = figures.areas.find((each) => each.area === area);
    const nextScore = row?.scores.find((each) => each.day > day)?.score;
    return { ...focus, id, day, area, score: scores[area.id], nextScore };
  });
}

export function yearStory(
  journal: StorySource,
  year: number,
  today: string,
  wordsHidden = false,
): YearStory {
  const { lifeAreas, questionAnswers } = journal;
  const source = yearSourceOn(journal, today);
  const figures = yearFigures(source, year);
  const focuses = focusesOf(figures, lifeAreas);
  const lastReview = closingReview(journal.reviews, year - 1);
  const review = closingReview(journal.reviews, year);
  const facts = {
    year,
    begun: year <= yearOf(today),
    looksAhead: year + 1 >= yearOf(today),
    wordsHidden,
    figures,
    hopes: hopesBeside(figures, lifeAreas, lastReview),
    nextHopes: hopedWheel(lifeAreas, review),
  };
  if (wordsHidden) {
    return {
      ...facts,
      months: monthFigures(figures),
      turns: turnStories(figures, questionAnswers),
      focuses: focuses.map((focus) => ({ ...focus, want: "", step: undefined })),
      goals: [],
      values: [],
      feelings: [],
    };
  }
  const all = reflectionsIn(journal.reflections)(year);
  const reflections = all.filter(hasWords);
  const notes = notesIn(journal.notes)(year).filter(({ text }) => hasText(text));
  return {
    ...facts,
    months: monthsWithWords(figures, { reflections, notes, lifeAreas }),
    turns: turnStories(figures, questionAnswers, reflections),
    focuses,
    goals: goalsThatMovedIn(source, year),
    values: valueYears(journal, figures, notes),
    feelings: feelingsNamed(all, lifeAreas),
    lastReview,
    review,
  };
}
