import { VALUE_WORD_SETS } from "@/lib/content/value-words";

import { heldValues } from "./lookups";
import { groupedBy, memoized } from "../collections";
import type { Journal, Value } from "../schema";

/** A word on offer. A built-in word has no record until it is first chosen or shortlisted. */
export interface Word {
  word: string;
  gloss?: string;
}

export interface WordGroup {
  title: string;
  words: readonly Word[];
}

export function tidyWord(word: string): string {
  return word.trim().replace(/\s+/g, " ");
}

/** Two words with the same key are one word. */
export function wordKey(word: string): string {
  return tidyWord(word).normalize("NFC").toLowerCase();
}

const BUILT_IN: readonly WordGroup[] = VALUE_WORD_SETS.map(({ title, glosses }) => ({
  title,
  words: Object.entries(glosses).map(([word, gloss]) => ({ word, gloss })),
}));

const BUILT_IN_BY_KEY = new Map(
  BUILT_IN.flatMap(({ words }) => words).map((entry) => [wordKey(entry.word), entry]),
);

export function builtInWord(word: string): Word | undefined {
  return BUILT_IN_BY_KEY.get(wordKey(word));
}

export function glossOf(word: string): string {
  return builtInWord(word)?.gloss ?? "Your own word";
}

const valuesByKey = memoized((values: Journal["values"]) =>
  groupedBy(values, (value) => wordKey(value.word)),
);

/** The record of a word. An imported journal may hold it twice, and then the chosen one counts. */
export function valueFor(
  { values, chosenValues }: Pick<Journal, "values" | "chosenValues">,
  word: string,
): Value | undefined {
  const matches = valuesByKey(values).get(wordKey(word));
  return (
    matches?.find(({ id }) => chosenValues.some((each) => each.valueId === id)) ?? matches?.[0]
  );
}

/** A word's place among the chosen values, from 1, or 0 when it is not chosen. */
export function rankOf(journal: Journal, word: string): number {
  const id = valueFor(journal, word)?.id;
  return heldValues(journal).findIndex(({ valueId }) => valueId === id) + 1;
}

/** Every word on offer, the user's own first. */
export const wordGroups = memoized((values: Journal["values"]): readonly WordGroup[] => {
  const words = [...valuesByKey(values).values()].flatMap((matches) => {
    const shown = matches.find(({ word, hidden }) => !hidden && !builtInWord(word));
    return shown ? { word: shown.word } : [];
  });
  return words.length > 0 ? [{ title: "Your own words", words }, ...BUILT_IN] : BUILT_IN;
});

/** The groups with only the words that pass, and without those left empty. */
export function narrowed(groups: readonly WordGroup[], keep: (word: Word) => boolean): WordGroup[] {
  return groups
    .map(({ title, words }) => ({ title, words: words.filter(keep) }))
    .filter(({ words }) => words.length > 0);
}

export const shortlistGroups = memoized((values: Journal["values"]): readonly WordGroup[] => {
  const keys = new Set(values.flatMap((value) => (value.shortlisted ? wordKey(value.word) : [])));
  return narrowed(wordGroups(values), ({ word }) => keys.has(wordKey(word)));
});

export function wordsIn(groups: readonly WordGroup[]): Word[] {
  return groups.flatMap(({ words }) => words);
}

function plain(text: string): string {
  return wordKey(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("’", "'");
}

const searchText = memoized(({ word, gloss = "" }: Word) => plain(`${word} ${gloss}`));

/** Finds each part of the query in a word or its gloss, ignoring case and accents. */
export function searchWords(groups: readonly WordGroup[], query: string): WordGroup[] {
  const parts = plain(query).split(" ");
  return narrowed(groups, (word) => parts.every((part) => searchText(word).includes(part)));
}
