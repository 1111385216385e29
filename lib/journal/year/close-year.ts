import { YEAR_PROMPTS } from "@/lib/content/year-prompts";

import { checkInsIn } from "./by-year";
import { type Edit, needsPro, patchRecord, refuse } from "../edits/edit";
import { allows } from "../pro/plans";
import { reviewSnapshot } from "../reviews/snapshot";
import type { Journal, Review } from "../schema";
import { hasText } from "../schema/fields";

export type YearEnd = NonNullable<Review["yearEnd"]>;
export type YearAnswers = Omit<YearEnd, "year">;

export function closingReview(reviews: Journal["reviews"], year: number): Review | undefined {
  return reviews.findLast(({ yearEnd }) => yearEnd?.year === year);
}

/** The prompts that have an answer, in their order. */
export function answeredPrompts(answers?: YearAnswers): { label: string; text: string }[] {
  return YEAR_PROMPTS.flatMap(({ field, label }) => {
    const text = answers?.[field];
    return hasText(text) ? { label, text } : [];
  });
}

/**
 * Saves the closing answers as the year's one review, with that year's last wheel. Saving again
 * takes a new snapshot until the end of the next January; after that it changes only the words.
 */
export const closeYear: Edit<YearEnd> = (journal, { year, ...answers }, { now, newId }) => {
  if (!allows(journal.settings, "year")) return needsPro("year");
  if (answeredPrompts(answers).length === 0) return refuse("noPromptAnswered");
  const earlier = closingReview(journal.reviews, year);
  const yearEnd = {
    ...earlier?.yearEnd,
    year,
    keep: answers.keep.trim(),
    letGo: answers.letGo.trim(),
    focus: answers.focus.trim(),
  };
  const assessments = checkInsIn(journal, year).map(({ item }) => item);
  const fresh = {
    createdAt: now.at,
    localDate: now.localDate,
    ...reviewSnapshot({ ...journal, assessments }),
    yearEnd,
  };
  if (!earlier) {
    return { changes: { reviews: [...journal.reviews, { id: newId(), comment: "", ...fresh }] } };
  }
  const patch = now.localDate < `${year + 1}-02` ? fresh : { yearEnd };
  return { changes: { reviews: patchRecord(journal.reviews, earlier.id, patch) } };
};
