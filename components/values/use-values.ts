import { useNavigation } from "expo-router";
import { useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";

import { planOf } from "@/lib/journal/pro/plans";
import type { Journal, Value } from "@/lib/journal/schema";
import { chosenInOrder } from "@/lib/journal/values/lookups";
import { doubledWords } from "@/lib/journal/values/word-matching";
import { filterWords, type WordGroup, wordGroups } from "@/lib/journal/values/words";
import { wordText } from "@/lib/language/value-words";
import { currentJournal, useJournal, useJournalStore } from "@/lib/state/journal-store";

/** For a selector that builds a list: it re-renders only when the list's items change. */
export function useJournalList<Item>(select: (journal: Journal) => Item[]): Item[] {
  return useJournal(useShallow(select));
}

/** For text that is typed on a screen above this one. It catches up when this one shows again. */
export function useJournalInView<Selected>(select: (journal: Journal) => Selected): Selected {
  const screen = useNavigation();
  return useSyncExternalStore(
    (notify) => watchInView(screen, notify),
    () => select(currentJournal()),
  );
}

interface Screen {
  isFocused: () => boolean;
  addListener: (event: "focus", listener: () => void) => () => void;
}

function watchInView(screen: Screen, notify: () => void): () => void {
  const stops = [
    useJournalStore.subscribe(() => screen.isFocused() && notify()),
    screen.addListener("focus", notify),
  ];
  return () => stops.forEach((stop) => stop());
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
