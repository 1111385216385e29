import { BUILT_IN_GROUPS } from "@/lib/content/value-words";

import type { ValueLists } from "./lookups";
import {
  builtInWord,
  filterWords,
  rankOf,
  valueFor,
  type WordGroup,
  wordGroups,
  wordsIn,
} from "./words";
import { foldText, hasEveryTerm, nameKey, searchTerms } from "../text/matching";

/** How a stored word reads in the language shown. */
export type Translate = (word: string) => string;

/** The stored word that this text names, as it is stored or as it is shown. */
export function matchingWord(
  journal: ValueLists,
  typed: string,
  translate: Translate = (word) => word,
): string | undefined {
  const exact = valueFor(journal, typed)?.word ?? builtInWord(typed);
  if (exact !== undefined) return exact;
  const key = nameKey(typed);
  return [...journal.values.map(({ word }) => word), ...wordsIn(BUILT_IN_GROUPS)].find(
    (word) => nameKey(word) === key || nameKey(translate(word)) === key,
  );
}

export interface WordClash {
  word: string;
  /** The user took it off the list. */
  removed: boolean;
}

/** The other word that stops a value from taking this spelling. */
export function wordClash(
  journal: ValueLists,
  { valueId, word: typed }: { valueId: string; word: string },
  translate?: Translate,
): WordClash | undefined {
  if (valueFor(journal, typed)?.id === valueId) return undefined;
  const others = { ...journal, values: journal.values.filter(({ id }) => id !== valueId) };
  const word = matchingWord(others, typed, translate);
  return word === undefined ? word : { word, removed: Boolean(valueFor(others, word)?.hidden) };
}

/**
 * The words to leave out where an own word reads the same as a translated one. The own word stays
 * unless only the other is chosen, and a chosen word is never left out.
 */
export function doubledWords(journal: ValueLists, translate: Translate): string[] {
  const [own] = wordGroups(journal.values);
  if (own?.id !== "own") return [];
  const ownByKey = new Map(own.words.map((word) => [nameKey(word), word]));
  return wordsIn(BUILT_IN_GROUPS).flatMap((builtIn) => {
    const shown = translate(builtIn);
    const twin = shown === builtIn ? undefined : ownByKey.get(nameKey(shown));
    return (twin && [builtIn, twin].find((word) => rankOf(journal, word) === 0)) ?? [];
  });
}

/** The words whose text holds every term. A word is also found by its whole stored name. */
export function searchWords(
  groups: readonly WordGroup[],
  query: string,
  textOf: (word: string) => string,
): WordGroup[] {
  const terms = searchTerms(query);
  const key = nameKey(query);
  return filterWords(
    groups,
    (word) => hasEveryTerm(foldText(textOf(word)), terms) || nameKey(word) === key,
  );
}
