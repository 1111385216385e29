import { t } from "@lingui/core/macro";

import type { Cue } from "@/lib/journal/breathing/cues";
import type { Breath } from "@/lib/journal/breathing/pacing";
import { openingOf } from "@/lib/journal/text/opening";

import { valueWord } from "./value-words";

export function phaseWord(phase: Breath["phase"]): string {
  if (phase === "hold") return t({ message: "Hold", context: "hold your breath" });
  return phase === "inhale" ? t`Breathe in` : t`Breathe out`;
}

/** The user's own words lead, so a value with a meaning becomes that meaning's caption. */
export function cueWords(cue: Cue | undefined): { caption?: string; text: string } {
  if (!cue) return { text: t`Breathe in / Breathe out` };
  if (cue.kind === "affirmation") return { text: cue.text };
  const word = valueWord(cue.value);
  if (!cue.meaning) return { text: word };
  return { caption: word, text: openingOf(cue.meaning) };
}

/** A screen reader hears the cue once, as its cycle begins. */
export function spokenPhase(phase: Breath["phase"], cue: Cue | undefined): string {
  if (phase !== "inhale" || !cue) return phaseWord(phase);
  const words = cue.kind === "value" ? valueWord(cue.value) : cue.text;
  return t`Breathe in. ${words}`;
}
