import type { Edit } from "@/lib/journal/edits/edit";
import { type Journal, LIST_NAMES, type ListName } from "@/lib/journal/schema";
import { DEFAULT_AREAS, withDefaultAreas } from "@/lib/journal/schema/blank";
import { countOf, listOf } from "@/lib/journal/wording";

/** The records that a person would count. Answers, marks and unchosen words go with them. */
const NOUNS = [
  ["lifeAreas", "life area"],
  ["assessments", "assessment"],
  ["reflections", "reflection"],
  ["chosenValues", "chosen value"],
  ["affirmations", "affirmation"],
  ["anchors", "anchor"],
  ["goals", "goal"],
  ["steps", "step"],
  ["notes", "note"],
  ["reviews", "review"],
] as const;

/** "8 life areas, 3 assessments and 1 note", with each figure tied to its noun. */
export function contentsText(journal: Journal): string {
  const held = NOUNS.filter(([name]) => journal[name].length > 0);
  const counts = listOf(held.map(([name, noun]) => countOf(journal[name].length, noun)));
  return counts.replace(/(\d) /g, "$1\u00a0") || "settings only";
}

export function filledLists(journal: Journal): ListName[] {
  return LIST_NAMES.filter((name) => journal[name].length > 0);
}

/** False for a journal that holds only what onboarding made. */
export function hasEntries(journal: Journal): boolean {
  return filledLists(journal).some(
    (name) =>
      name !== "lifeAreas" || JSON.stringify(journal[name]) !== JSON.stringify(DEFAULT_AREAS),
  );
}

/** Replaces every collection in one change. Pro stays as it is on this device. */
export const replaceJournal: Edit<Journal> = ({ settings: { isPro } }, incoming) => ({
  changes: {
    ...incoming,
    settings: { ...incoming.settings, isPro, onboarded: true },
    lifeAreas: withDefaultAreas(incoming.lifeAreas),
  },
});
