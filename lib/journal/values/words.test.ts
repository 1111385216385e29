import { edited, NEW_JOURNAL } from "@/testing/journals";

import { shortlistWord } from "./choosing";
import { glossOf, searchWords, wordGroups, wordKey, wordsIn } from "./words";

test("there are sixty different words, each with a gloss that is found ignoring case", () => {
  const words = wordsIn(wordGroups([]));
  expect(new Set(words.map(({ word }) => wordKey(word))).size).toBe(60);
  for (const { word, gloss } of words) expect(glossOf(word.toUpperCase())).toBe(gloss);
});

test.each([
  ["HÓNÉST", ["Honesty"]],
  ["afraid", ["Courage"]],
  ["  afraid   acting ", ["Courage"]],
  ["wasn’t", ["Creativity"]],
  ["elan", ["Élan"]],
  ["(.*", []],
])("searching for %p finds %p", (query, found) => {
  const { values } = edited(NEW_JOURNAL, shortlistWord, { word: "Élan", shortlisted: true });
  expect(wordsIn(searchWords(wordGroups(values), query)).map(({ word }) => word)).toEqual(found);
});
