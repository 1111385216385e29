import * as v from "valibot";

import type { Reflection } from "../schema";
import { fitsLimit, hasText, TEXT_LIMITS } from "../schema/fields";

export const reflectionFormSchema = v.object({
  goingWell: v.string(),
  toChange: v.string(),
  bodySpots: v.array(v.string()),
  feeling: v.string(),
  /** Missing until the user picks one. */
  intensity: v.optional(v.number()),
});

export type ReflectionForm = v.InferOutput<typeof reflectionFormSchema>;

export const BLANK_REFLECTION: ReflectionForm = {
  goingWell: "",
  toChange: "",
  bodySpots: [],
  feeling: "",
};

export const USUAL_INTENSITY = 3;

export function formOf(reflection: Reflection): ReflectionForm {
  const { goingWell, toChange, bodySpots, feeling, intensity, checkInSkipped } = reflection;
  return { goingWell, toChange, bodySpots, feeling, ...(!checkInSkipped && { intensity }) };
}

export function hasBody({ bodySpots, feeling, intensity }: ReflectionForm): boolean {
  return bodySpots.length > 0 || hasText(feeling) || intensity !== undefined;
}

export function isBlank(form: ReflectionForm): boolean {
  return !hasText(form.goingWell) && !hasText(form.toChange) && !hasBody(form);
}

export function canSaveReflection(form: ReflectionForm): boolean {
  const texts = [form.goingWell, form.toChange, form.feeling];
  return !isBlank(form) && texts.every((text) => fitsLimit(text, TEXT_LIMITS.prose));
}

/** "None" and the other places exclude each other. */
export function toggleSpot(spots: readonly string[], spot: string): string[] {
  if (spots.includes(spot)) return spots.filter((other) => other !== spot);
  return spot === "none" ? [spot] : [...spots.filter((other) => other !== "none"), spot];
}
