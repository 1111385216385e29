import { t } from "@lingui/core/macro";

import { dayOf } from "@/lib/journal/dates";
import { reviewPlaces } from "@/lib/journal/reviews/reviews";
import type { Journal, Review } from "@/lib/journal/schema";

import { dateText } from "./dates";

/** "Closing 2026", "Review of 7 Jan 2027", or "Review of 7 Jan 2027 (2 of 2)". */
export function reviewTitle(review: Review, reviews: Journal["reviews"]): string {
  if (review.yearEnd) {
    const { year } = review.yearEnd;
    return t`Closing ${year}`;
  }
  const date = dateText(dayOf(review));
  const inDay = reviewPlaces(reviews).get(review);
  if (!inDay) return t`Review of ${date}`;
  const { place, count } = inDay;
  return t`Review of ${date} (${place} of ${count})`;
}
