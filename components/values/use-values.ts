import { useShallow } from "zustand/react/shallow";

import { planOf } from "@/lib/journal/pro/plans";
import type { Journal, Value } from "@/lib/journal/schema";
import { chosenInOrder } from "@/lib/journal/values/lookups";
import { doubledWords } from "@/lib/journal/values/word-matching";
import { filterWords, type WordGroup, wordGroups } from "@/lib/journal/values/words";
import { wordText } from "@/lib/language/value-words";
import { useJournal } from "@/lib/state/journal-store";

/** For a selector that builds a list: it re-renders only when the list's items change. */
export function useJournalList<Item>(select: (journal: Journal) => Item[]): Item[] {
  return useJournal(useShallow(select));
}

/** The chosen words in rank order. Typing a meaning does not disturb them. */
export function useChosenWords(): Value[] {
  return useJournalList((journal) => chosenInOrder(journal).map(({ value }) => value));
}

/** The words on offer, each of which shows once in this language. */
export function useWordGroups(): readonly WordGroup[] {
  const groups = useJournal(({ values }) => wordGroups(values));
  const doubled = useJournalList((journal) => doubledWords(journal, wordText));
  return doubled.length > 0 ? filterWords(groups, (word) => !doubled.includes(word)) : groups;
}

export function useValueLimit(): number {
  return useJournal(({ settings }) => planOf(settings).maxValues);
}
