import { t } from "@lingui/core/macro";

import { dayOf } from "@/lib/journal/dates";
import type { ReviewGoal } from "@/lib/journal/reviews/contents";
import { reviewPlaces } from "@/lib/journal/reviews/reviews";
import type { Journal, Review } from "@/lib/journal/schema";
import { answeredPrompts, type ClosingPrompt } from "@/lib/journal/year/close-year";

import { dateText } from "./dates";
import { progressText } from "./goals";
import { yearProgressText } from "./year-story";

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

export function promptLabel(prompt: ClosingPrompt): string {
  if (prompt === "keep") return t`What to keep`;
  return prompt === "letGo" ? t`What to let go` : t`One focus for next year`;
}

export function promptHint(prompt: ClosingPrompt): string {
  if (prompt === "keep") return t`A habit, person or place that helps`;
  return prompt === "letGo"
    ? t`Something you are done carrying`
    : t`Where you want your care to go`;
}

export function labelledAnswers(review?: Review): { label: string; text: string }[] {
  return answeredPrompts(review?.yearEnd).map(({ prompt, text }) => ({
    label: promptLabel(prompt),
    text,
  }));
}

export function answersHeading(year: number): string {
  return t`Closing ${year}, you wrote`;
}

/** A review's two counts. The steps say so when they are all time's, and not one year's. */
export function reviewCounts({
  snapshot,
  frozen,
}: Pick<Review, "snapshot" | "frozen">): { label: string; value: number }[] {
  if (frozen?.covers === "year") {
    return [
      { label: t`Steps done`, value: snapshot.doneStepCount },
      { label: t`Goals met`, value: frozen.goals.filter(({ metOn }) => metOn).length },
    ];
  }
  return [
    { label: t`Active goals`, value: snapshot.activeGoalIds.length },
    { label: t`Steps done, all time`, value: snapshot.doneStepCount },
  ];
}

/** For a review that closes a year, and whose figures are not that whole year's. */
export function closingCaveat(review: Review): string | undefined {
  if (!review.yearEnd) return undefined;
  const { year } = review.yearEnd;
  const date = dateText(dayOf(review));
  if (review.frozen?.covers !== "year") {
    return t`Saved on ${date}. Its goals, steps and values are as they were that day, and not only those of ${year}.`;
  }
  return dayOf(review) < `${year}-12-31`
    ? t`Saved on ${date}, before the year was over.`
    : undefined;
}

export function reviewGoalText(
  { frozen }: Review,
  { doneSteps = 0, steps, metOn }: ReviewGoal,
): string | undefined {
  if (frozen?.covers === "year")
    return yearProgressText(doneSteps, metOn) || t`No steps done that year`;
  return steps ? progressText(doneSteps, steps) : undefined;
}
