import type { Journal } from "../schema";
import { hasText } from "../schema/fields";
import { heldValues } from "../values/lookups";

/** What one cycle shows. */
export interface Cue {
  text: string;
  /** What a value means to the user. */
  meaning?: string;
}

const PLAIN_CUE: Cue = { text: "Breathe in / Breathe out" };

/** Values by rank and enabled affirmations, one of each in turn for as long as both last. */
export function cuesOf(journal: Pick<Journal, "chosenValues" | "values" | "affirmations">): Cue[] {
  const values = heldValues(journal).map(({ value, meaning }) => ({
    text: value.word,
    meaning: meaning.trim(),
  }));
  const affirmations = journal.affirmations
    .filter(({ text, useInBreathing }) => useInBreathing && hasText(text))
    .map(({ text }) => ({ text }));
  const length = Math.max(values.length, affirmations.length);
  return Array.from({ length }, (_, at) => [values[at], affirmations[at]])
    .flat()
    .filter((cue) => cue !== undefined);
}

export function cueAt(cues: readonly Cue[], turn: number): Cue {
  return cues[turn % cues.length] ?? PLAIN_CUE;
}
