import { createContext, use } from "react";
import { create, type StoreApi, useStore } from "zustand";

import { allows, type ProFeature } from "@/lib/journal/pro/plans";
import { type Journal, LIST_NAMES } from "@/lib/journal/schema";
import { BLANK_JOURNAL } from "@/lib/journal/schema/blank";
import type { WheelCollections } from "@/lib/storage/journal-storage";
import { type Losses, NO_LOSSES } from "@/lib/storage/read-journal";

interface JournalState {
  /**
   * "wheel": only what the wheel needs has been read. "elsewhere": another browser tab has taken
   * the journal. "tooNew": only a newer release can use it.
   */
  phase: "opening" | "wheel" | "open" | "elsewhere" | "tooNew";
  /** Blank until the phase is "open". */
  journal: Journal;
  /** Stands in for `journal` in the phase "wheel". */
  partial?: Journal;
  /** What the user has yet to answer. */
  losses: Losses;
  hasSetAside: boolean;
}

export const useJournalStore = create<JournalState>(() => ({
  phase: "opening",
  journal: BLANK_JOURNAL,
  losses: NO_LOSSES,
  hasSetAside: false,
}));

export function isLaunching(): boolean {
  return ["opening", "wheel"].includes(useJournalStore.getState().phase);
}

export async function launched(): Promise<void> {
  if (!isLaunching()) return;
  await new Promise<void>((resolve) => {
    const stop = useJournalStore.subscribe(() => {
      if (isLaunching()) return;
      stop();
      resolve();
    });
  });
}

/** A screen that touches any other list suspends until it is read, so it cannot take it for empty. */
export function showWheelOnly(collections: WheelCollections): void {
  const rest = launched();
  const suspend = (): never => {
    throw rest;
  };
  const partial = { ...BLANK_JOURNAL, ...collections };
  for (const name of LIST_NAMES) {
    if (!(name in collections)) Object.defineProperty(partial, name, { get: suspend });
  }
  useJournalStore.setState({ phase: "wheel", partial });
}

/** A covered screen is given a source that holds its news back until it shows again. */
export const JournalSource =
  createContext<Pick<StoreApi<JournalState>, "getState" | "getInitialState" | "subscribe">>(
    useJournalStore,
  );

/** `select` must return a primitive or something that keeps its identity, such as a collection. */
export function useJournal<Selected>(select: (journal: Journal) => Selected): Selected {
  return useStore(use(JournalSource), ({ partial, journal }) => select(partial ?? journal));
}

/** For event handlers. A component that shows data uses `useJournal`. */
export function currentJournal(): Journal {
  const { partial, journal } = useJournalStore.getState();
  return partial ?? journal;
}

export function useAllows(feature: ProFeature): boolean {
  return useJournal((journal) => allows(journal.settings, feature));
}
