import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

import type { BODY_SPOTS, Reflection } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";

import { feelingWord } from "./feelings";
import { isolated } from "./names";

const SPOT_NAMES = new Map<string, MessageDescriptor>(
  Object.entries({
    head: msg({ message: "Head", context: "body spot" }),
    throat: msg({ message: "Throat", context: "body spot" }),
    chest: msg({ message: "Chest", context: "body spot" }),
    stomach: msg({ message: "Stomach", context: "body spot" }),
    shoulders: msg({ message: "Shoulders", context: "body spot" }),
    none: msg({ message: "None", context: "body spot" }),
  } satisfies Record<(typeof BODY_SPOTS)[number], MessageDescriptor>),
);

/** A spot that came in a backup and is not one of ours shows as it was written. */
export function bodySpotName(spot: string): string {
  const message = SPOT_NAMES.get(spot);
  return message ? i18n._(message) : spot;
}

/** "Restless · Chest, Stomach · Intensity 3 of 5". */
export function bodyText({ checkInSkipped, feeling, bodySpots, intensity }: Reflection): string {
  if (checkInSkipped) return t`In your body: skipped`;
  const spots = bodySpots.map((spot) =>
    spot === "none" ? t`Nowhere in the body` : isolated(bodySpotName(spot)),
  );
  return [isolated(feelingWord(feeling)), spots.join(", "), t`Intensity ${intensity} of 5`]
    .filter(hasText)
    .join(" · ");
}

/** From 1 to 5. */
export function intensityWords(): string[] {
  return [
    t({ message: "Faint", context: "intensity of a feeling" }),
    t({ message: "Mild", context: "intensity of a feeling" }),
    t({ message: "Clear", context: "intensity of a feeling" }),
    t({ message: "Strong", context: "intensity of a feeling" }),
    t({ message: "Very strong", context: "intensity of a feeling" }),
  ];
}

/** Asks about the next whole score up, which is a smaller question than a 10. */
export function changePrompt(score: number | undefined): string {
  if (score === undefined || score >= 10) return t`Is there anything you would change?`;
  const nextScore = Math.floor(score) + 1;
  return nextScore === 8 ? t`What would make this an 8?` : t`What would make this a ${nextScore}?`;
}
