import * as v from "valibot";

import { assessmentBefore } from "./lookups";
import type { Assessment, Focus, Journal } from "../schema";
import { fitsLimit, hasText, score, TEXT_LIMITS, uuid } from "../schema/fields";

export const focusFormSchema = v.object({
  areaId: uuid,
  /** Until the user sets them, these two follow the area. */
  want: v.optional(v.string()),
  hopedScore: v.optional(score),
  step: v.string(),
  /** The goal of last time's focus, for as long as its want is carried on unchanged. */
  goalId: v.optional(uuid),
});

export type FocusForm = v.InferOutput<typeof focusFormSchema>;

export function focusFormOf({ areaId, want, hopedScore, step }: Focus): FocusForm {
  return { areaId, want, hopedScore, step: step?.text ?? "" };
}

/**
 * The form as it shows. It starts one point up, from this check-in's "Want to change", or else from
 * what last time's focus on the area left undone.
 */
export function withSuggestions(
  form: FocusForm,
  { id, scores }: Pick<Assessment, "id" | "scores">,
  journal: Pick<Journal, "assessments" | "reflections">,
): FocusForm {
  const rated = scores[form.areaId];
  const want =
    form.want ??
    journal.reflections.findLast(
      (each) => each.assessmentId === id && each.areaId === form.areaId && hasText(each.toChange),
    )?.toChange;
  const pointUp = rated === undefined ? undefined : Math.min(10, Math.floor(rated) + 1);
  const last = assessmentBefore(journal, id)?.focus;
  const isLeft = last?.areaId === form.areaId && last.outcome && last.outcome !== "happened";
  const carried = want === undefined && isLeft && { want: last.want, goalId: last.goalId };
  return { ...form, want, ...carried, hopedScore: form.hopedScore ?? pointUp };
}

/** Whether there are words in it, or a choice that the user made. */
export function statesFocus(form: FocusForm, start: FocusForm): boolean {
  const isChosen = form.areaId !== start.areaId || form.hopedScore !== start.hopedScore;
  return isChosen || hasText(form.want) || hasText(form.step);
}

export function focusFits({ want = "", step }: FocusForm): boolean {
  return fitsLimit(want, TEXT_LIMITS.prose) && fitsLimit(step, TEXT_LIMITS.step);
}
