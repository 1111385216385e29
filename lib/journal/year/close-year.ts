import * as v from "valibot";

import { type Edit, needsPro, patchRecord, refuse } from "../edits/edit";
import { allows } from "../pro/plans";
import { yearSnapshot } from "../reviews/snapshot";
import type { Journal, Review } from "../schema";
import { byId, fitsLimit, hasText, score, TEXT_LIMITS } from "../schema/fields";

/** The three questions that close a year. Their answers are saved as that year's review. */
export const CLOSING_PROMPTS = ["keep", "letGo", "focus"] as const;

export type ClosingPrompt = (typeof CLOSING_PROMPTS)[number];

/** The answers as they are typed, and the hoped-for wheel. */
export const closingFormSchema = v.object({
  keep: v.string(),
  letGo: v.string(),
  focus: v.string(),
  hoped: v.optional(byId(score)),
});

export type ClosingAnswers = v.InferOutput<typeof closingFormSchema>;

export function closingReview(reviews: Journal["reviews"], year: number): Review | undefined {
  return reviews.findLast(({ yearEnd }) => yearEnd?.year === year);
}

export function closingAnswers(review?: Review): ClosingAnswers {
  const { keep = "", letGo = "", focus = "", hoped } = review?.yearEnd ?? {};
  return { keep, letGo, focus, hoped };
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

function isEmpty(answers: ClosingAnswers): boolean {
  return answeredPrompts(answers).length === 0 && !answers.hoped;
}

export type AnswersState = "empty" | "tooLong" | "saved" | "changed";

/** Typed answers can be saved only when they are "changed". */
export function answersState(typed: ClosingAnswers, saved: ClosingAnswers): AnswersState {
  if (isEmpty(typed)) return "empty";
  if (CLOSING_PROMPTS.some((prompt) => !fitsLimit(typed[prompt], TEXT_LIMITS.prose)))
    return "tooLong";
  const same = CLOSING_PROMPTS.every((prompt) => typed[prompt].trim() === saved[prompt].trim());
  return same && JSON.stringify(typed.hoped) === JSON.stringify(saved.hoped) ? "saved" : "changed";
}

/** Saves the answers as the year's one review, and freezes the year. Again, it changes only them. */
export const closeYear: Edit<ClosingAnswers & { year: number }> = (
  journal,
  { year, ...answers },
  { now, newId },
) => {
  if (!allows(journal.settings, "year")) return needsPro("year");
  if (isEmpty(answers)) return refuse("noPromptAnswered");
  const earlier = closingReview(journal.reviews, year);
  const yearEnd = {
    ...earlier?.yearEnd,
    year,
    keep: answers.keep.trim(),
    letGo: answers.letGo.trim(),
    focus: answers.focus.trim(),
    hoped: answers.hoped,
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
