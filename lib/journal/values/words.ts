import { BUILT_IN_GROUPS, type BuiltInWord } from "@/lib/content/value-words";

import { chosenIds, type ValueLists } from "./lookups";
import { groupedBy, memoized } from "../collections";
import type { Journal, Value } from "../schema";
import { oneLine } from "../text/one-line";

/** Words on offer, as stored. A built-in one has no record until it is chosen or shortlisted. */
export interface WordGroup {
  id: "own" | (typeof BUILT_IN_GROUPS)[number]["id"];
  words: readonly string[];
}

/**
 * Two stored words with the same key are one word. It is stricter than `nameKey`, which binds only
 * what is typed, because a journal may already hold both "Santé" and "Sante".
 */
export function wordKey(word: string): string {
  const key = oneLine(word).toLowerCase();
  // Android crosses into Java for each `normalize`.
  return /^[a-z]*$/.test(key) ? key : key.normalize("NFC");
}

export function wordsIn(groups: readonly WordGroup[]): string[] {
  return groups.flatMap(({ words }) => words);
}

const BUILT_IN_BY_KEY = new Map(
  BUILT_IN_GROUPS.flatMap(({ words }) => words).map((word) => [wordKey(word), word]),
);

export function builtInWord(word: string): BuiltInWord | undefined {
  return BUILT_IN_BY_KEY.get(wordKey(word));
}

const valuesByKey = memoized((values: Journal["values"]) =>
  groupedBy(values, (value) => wordKey(value.word)),
);

/** The record of a word. An imported journal may hold it twice, and then the chosen one counts. */
export function valueFor({ values, chosenValues }: ValueLists, word: string): Value | undefined {
  const matches = valuesByKey(values).get(wordKey(word));
  return (
    matches?.find(({ id }) => chosenValues.some((each) => each.valueId === id)) ?? matches?.[0]
  );
}

/** A word's place among the chosen values, from 1, or 0 when it is not chosen. */
export function rankOf(journal: ValueLists, word: string): number {
  const value = valueFor(journal, word);
  return value ? chosenIds(journal).indexOf(value.id) + 1 : 0;
}

/** Every word on offer, the user's own first. */
export const wordGroups = memoized((values: Journal["values"]): readonly WordGroup[] => {
  const words = [...valuesByKey(values).values()].flatMap(
    (matches) => matches.find(({ word, hidden }) => !hidden && !builtInWord(word))?.word ?? [],
  );
  return words.length > 0 ? [{ id: "own", words }, ...BUILT_IN_GROUPS] : BUILT_IN_GROUPS;
});

/** The groups with only the words that pass, and without those left empty. */
export function filterWords(
  groups: readonly WordGroup[],
  keep: (word: string) => boolean,
): WordGroup[] {
  return groups
    .map(({ id, words }) => ({ id, words: words.filter(keep) }))
    .filter(({ words }) => words.length > 0);
}

export function shortlistOf(groups: readonly WordGroup[], values: Journal["values"]): WordGroup[] {
  const keys = new Set(values.flatMap((value) => (value.shortlisted ? wordKey(value.word) : [])));
  return filterWords(groups, (word) => keys.has(wordKey(word)));
}
