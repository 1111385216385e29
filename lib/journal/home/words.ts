import { dayNumber, monthOf, yearOf } from "../dates";
import type { Journal, Review } from "../schema";
import { hasText } from "../schema/fields";
import { chosenInOrder, type RankedValue, type ValueLists } from "../values/lookups";
import { isDescribed } from "../values/meanings";
import { closingReview } from "../year/close-year";

/** The described values take a day each, in rank order. */
export function valueOfTheDay(lists: ValueLists, today: string): RankedValue | undefined {
  const described = chosenInOrder(lists).filter(isDescribed);
  return described.at(dayNumber(today) % described.length);
}

/** In January, the review that closed last year, if it named a focus for this one. */
export function reviewWithYearsFocus(
  reviews: Journal["reviews"],
  today: string,
): Review | undefined {
  const review = monthOf(today) === 1 ? closingReview(reviews, yearOf(today) - 1) : undefined;
  return hasText(review?.yearEnd?.focus) ? review : undefined;
}
