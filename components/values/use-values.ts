import { useShallow } from "zustand/react/shallow";

import { heldValues } from "@/lib/journal/lookups";
import { planOf } from "@/lib/journal/plans";
import type { Journal, Value } from "@/lib/journal/schema";
import { useJournal } from "@/lib/state/journal-store";

/** For a selector that builds a list: it re-renders only when the list's items change. */
export function useJournalList<Item>(select: (journal: Journal) => Item[]): Item[] {
  return useJournal(useShallow(select));
}

/** The chosen words in rank order. Typing a meaning does not disturb them. */
export function useChosenWords(): Value[] {
  return useJournalList((journal) => heldValues(journal).map(({ value }) => value));
}

export function useValueLimit(): number {
  return useJournal(({ settings }) => planOf(settings).maxValues);
}
