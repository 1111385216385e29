import { create } from "zustand";

import { allows, type ProFeature } from "@/lib/journal/pro/plans";
import type { Journal } from "@/lib/journal/schema";
import { BLANK_JOURNAL } from "@/lib/journal/schema/blank";
import type { Opened } from "@/lib/storage/journal-storage";

export interface JournalState extends Opened {
  /** "elsewhere": another browser tab has taken the journal. */
  phase: "opening" | "open" | "elsewhere";
}

export const useJournalStore = create<JournalState>(() => ({
  phase: "opening",
  journal: BLANK_JOURNAL,
  wasEmpty: false,
  damaged: [],
  unreadable: [],
}));

/** `select` must return a primitive or something that keeps its identity, such as a collection. */
export function useJournal<Selected>(select: (journal: Journal) => Selected): Selected {
  return useJournalStore((state) => select(state.journal));
}

/** For event handlers. A component that shows data uses `useJournal`. */
export function currentJournal(): Journal {
  return useJournalStore.getState().journal;
}

export function useAllows(feature: ProFeature): boolean {
  return useJournal((journal) => allows(journal.settings, feature));
}
