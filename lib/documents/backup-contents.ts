import type { Edit } from "@/lib/journal/edits/edit";
import { type Journal, LIST_NAMES } from "@/lib/journal/schema";
import { DEFAULT_AREAS, withDefaultAreas } from "@/lib/journal/schema/blank";

/** False for a journal that holds only what onboarding made. */
export function hasEntries(journal: Journal): boolean {
  return LIST_NAMES.some(
    (name) =>
      journal[name].length > 0 &&
      (name !== "lifeAreas" || JSON.stringify(journal[name]) !== JSON.stringify(DEFAULT_AREAS)),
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
