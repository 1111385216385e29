import { memoized } from "../collections";
import { compareText, dayNumber, dayOf, inDateOrder } from "../dates";
import { todaysSnapshot } from "./snapshot";
import { type Edit, withoutRecord } from "../edits/edit";
import { placesInDay } from "../history/same-day";
import { allows } from "../pro/plans";
import type { Journal, Review } from "../schema";
import { answeredPrompts } from "../year/close-year";

export const saveReview: Edit<string> = (journal, comment, { now, newId }) => {
  const review: Review = {
    id: newId(),
    createdAt: now.at,
    localDate: now.localDate,
    comment: comment.trim(),
    ...todaysSnapshot(journal, now.localDate),
  };
  return { changes: { reviews: [...journal.reviews, review] }, id: review.id };
};

/** Without Pro, a review's wheel shows only until there is a newer assessment. */
export function wheelWillLock({ assessments, settings }: Journal): boolean {
  return assessments.length > 0 && !allows(settings, "history");
}

export const deleteReview: Edit<string> = ({ reviews }, id) => ({
  changes: { reviews: withoutRecord(reviews, id) },
});

/** The last saved first. */
export const reviewsInOrder = memoized((reviews: Journal["reviews"]): readonly Review[] =>
  inDateOrder(reviews).reverse(),
);

/** A review that closes a year speaks of nothing after that year, whenever it was written. */
function lastDayCovered(review: Review): string {
  const saved = dayOf(review);
  const end = review.yearEnd && `${review.yearEnd.year}-12-31`;
  return end && end < saved ? end : saved;
}

/** The one about the most recent time. As with assessments, one dated ahead is a last resort. */
export function latestReview(reviews: Journal["reviews"], today: string): Review | undefined {
  const inOrder = inDateOrder(reviews)
    .map((review) => ({ review, day: lastDayCovered(review) }))
    .sort((a, b) => compareText(a.day, b.day));
  const soFar = inOrder.findLast(({ day }) => dayNumber(day) <= dayNumber(today) + 1);
  return (soFar ?? inOrder.at(-1))?.review;
}

/** A review that closes a year is known by that year, so it takes no place among its day's. */
export const reviewPlaces = memoized((reviews: Journal["reviews"]) =>
  placesInDay(inDateOrder(reviews.filter(({ yearEnd }) => !yearEnd))),
);

/** What stands for a review in a list: its comment, or the first of a year's closing answers. */
export function reviewWords({ comment, yearEnd }: Review): string {
  return comment || (answeredPrompts(yearEnd)[0]?.text ?? "");
}
