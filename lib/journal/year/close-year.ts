import { type Edit, needsPro, patchRecord, refuse } from "../edits/edit";
import { allows } from "../pro/plans";
import { yearSnapshot } from "../reviews/snapshot";
import type { Journal, Review } from "../schema";
import { fitsLimit, hasText, TEXT_LIMITS } from "../schema/fields";

/** The three questions that close a year. Their answers are saved as that year's review. */
export const CLOSING_PROMPTS = ["keep", "letGo", "focus"] as const;

export type ClosingPrompt = (typeof CLOSING_PROMPTS)[number];
export type ClosingAnswers = Record<ClosingPrompt, string>;

export function closingReview(reviews: Journal["reviews"], year: number): Review | undefined {
  return reviews.findLast(({ yearEnd }) => yearEnd?.year === year);
}

export function closingAnswers(review?: Review): ClosingAnswers {
  const { keep = "", letGo = "", focus = "" } = review?.yearEnd ?? {};
  return { keep, letGo, focus };
}

/** The prompts that have an answer, in their order. */
export function answeredPrompts(
  answers?: ClosingAnswers,
): { prompt: ClosingPrompt; text: string }[] {
  return CLOSING_PROMPTS.flatMap((prompt) => {
    const text = answers?.[prompt];
    return hasText(text) ? { prompt, text } : [];
  });
}

export type AnswersState = "empty" | "tooLong" | "saved" | "changed";

/** Typed answers can be saved only when they are "changed". */
export function answersState(typed: ClosingAnswers, saved: ClosingAnswers): AnswersState {
  if (answeredPrompts(typed).length === 0) return "empty";
  if (CLOSING_PROMPTS.some((prompt) => !fitsLimit(typed[prompt], TEXT_LIMITS.prose)))
    return "tooLong";
  const same = CLOSING_PROMPTS.every((prompt) => typed[prompt].trim() === saved[prompt].trim());
  return same ? "saved" : "changed";
}

/** Saves the answers as the year's one review, and freezes the year. Again, it changes only the words. */
export const closeYear: Edit<ClosingAnswers & { year: number }> = (
  journal,
  { year, ...answers },
  { now, newId },
) => {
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
  if (earlier) {
    return {
      changes: { reviews: patchRecord(journal.reviews, earlier.id, { yearEnd }) },
      id: earlier.id,
    };
  }
  const review: Review = {
    id: newId(),
    createdAt: now.at,
    localDate: now.localDate,
    comment: "",
    ...yearSnapshot(journal, year, now.localDate),
    yearEnd,
  };
  return { changes: { reviews: [...journal.reviews, review] }, id: review.id };
};
