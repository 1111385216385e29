import * as v from "valibot";

import type { Assessment, Focus, Journal } from "../schema";
import { fitsLimit, hasText, score, TEXT_LIMITS, uuid } from "../schema/fields";

export const focusFormSchema = v.object({
  areaId: uuid,
  /** Until the user sets them, these two follow the area. */
  want: v.optional(v.string()),
  hopedScore: v.optional(score),
  step: v.string(),
});

export type FocusForm = v.InferOutput<typeof focusFormSchema>;

export function focusFormOf({ areaId, want, hopedScore, step }: Focus): FocusForm {
  return { areaId, want, hopedScore, step: step?.text ?? "" };
}

/** The form as it shows: it starts from this check-in's "Want to change", and one point up. */
export function withSuggestions(
  form: FocusForm,
  { id, scores }: Pick<Assessment, "id" | "scores">,
  reflections: Journal["reflections"],
): FocusForm {
  const rated = scores[form.areaId];
  const want =
    form.want ??
    reflections.findLast(
      (each) => each.assessmentId === id && each.areaId === form.areaId && hasText(each.toChange),
    )?.toChange;
  const pointUp = rated === undefined ? undefined : Math.min(10, Math.floor(rated) + 1);
  return { ...form, want, hopedScore: form.hopedScore ?? pointUp };
}

/** Whether there are words in it, or a choice that the user made. */
export function statesFocus(form: FocusForm, start: FocusForm): boolean {
  const isChosen = form.areaId !== start.areaId || form.hopedScore !== start.hopedScore;
  return isChosen || hasText(form.want) || hasText(form.step);
}

export function focusFits({ want = "", step }: FocusForm): boolean {
  return fitsLimit(want, TEXT_LIMITS.prose) && fitsLimit(step, TEXT_LIMITS.step);
}
