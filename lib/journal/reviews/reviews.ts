import { areasInOrder } from "../areas/lookups";
import { latestAssessment } from "../assessment/lookups";
import { memoized } from "../collections";
import { dayOf, inDateOrder } from "../dates";
import { reviewSnapshot } from "./snapshot";
import { type Edit, withoutRecord } from "../edits/edit";
import { placesInDay } from "../history/same-day";
import { allows } from "../pro/plans";
import type { Journal, Review } from "../schema";
import { type Slice, slicesOf } from "../wheel/slices";
import { answeredPrompts } from "../year/close-year";

export const saveReview: Edit<string> = (journal, comment, { now, newId }) => {
  const review: Review = {
    id: newId(),
    createdAt: now.at,
    localDate: now.localDate,
    comment: comment.trim(),
    ...reviewSnapshot(journal),
  };
  return { changes: { reviews: [...journal.reviews, review] }, id: review.id };
};

export const deleteReview: Edit<string> = ({ reviews }, id) => ({
  changes: { reviews: withoutRecord(reviews, id) },
});

/** Newest first. */
export const reviewsInOrder = memoized((reviews: Journal["reviews"]): readonly Review[] =>
  inDateOrder(reviews).reverse(),
);

/** A review that closes a year is known by that year, so it takes no place among its day's. */
export const reviewPlaces = memoized((reviews: Journal["reviews"]) =>
  placesInDay(inDateOrder(reviews.filter(({ yearEnd }) => !yearEnd))),
);

export function reviewTitle(review: Review): string {
  return review.yearEnd ? `Closing ${review.yearEnd.year}` : `Review of ${dayOf(review)}`;
}

/** What stands for a review in a list: its comment, or the first of a year's closing answers. */
export function reviewWords({ comment, yearEnd }: Review): string {
  return comment || (answeredPrompts(yearEnd)[0]?.text ?? "");
}

export interface ReviewContents {
  assessedOn?: string;
  /** Empty if there was no assessment, or if its scores are locked. */
  areas: readonly Slice[];
  /** The scores are an older assessment's, which only Pro shows. */
  scoresLocked: boolean;
  goals: readonly { id: string; title: string; doneSteps?: number; steps?: number }[];
  values: readonly { id: string; word: string; meaning: string }[];
}

/** For a review that froze nothing: what its links point at today, without those that are gone. */
function linkedContents(
  journal: Journal,
  { snapshot }: Review,
): Omit<ReviewContents, "scoresLocked"> {
  const assessment = journal.assessments.find(({ id }) => id === snapshot.assessmentId);
  const scores = assessment?.scores ?? {};
  const rated = areasInOrder(journal.lifeAreas).filter(({ id }) => id in scores);
  return {
    assessedOn: assessment && dayOf(assessment),
    areas: slicesOf(rated, scores),
    goals: journal.goals
      .filter(({ id }) => snapshot.activeGoalIds.includes(id))
      .map(({ id, title }) => ({ id, title })),
    values: snapshot.chosenValueIds.flatMap((id) => {
      const value = journal.values.find((other) => other.id === id);
      const chosen = journal.chosenValues.find(({ valueId }) => valueId === id);
      const meaning = (chosen ?? value?.pastMeanings?.at(-1))?.meaning ?? "";
      return value ? { id, word: value.word, meaning } : [];
    }),
  };
}

export function reviewContents(journal: Journal, review: Review): ReviewContents {
  const contents = review.frozen ?? linkedContents(journal, review);
  const latest = latestAssessment(journal);
  const isLatest = latest !== undefined && latest.id === review.snapshot.assessmentId;
  const scoresLocked =
    contents.areas.length > 0 && !isLatest && !allows(journal.settings, "history");
  return { ...contents, scoresLocked, areas: scoresLocked ? [] : contents.areas };
}
