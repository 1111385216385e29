import fc from "fast-check";

import { glossText, searchableText } from "@/lib/language/value-glosses";
import { wordText } from "@/lib/language/value-words";
import { edited, NEW_JOURNAL, testId } from "@/testing/journals";

import type { Journal } from "../schema";
import { acceptRanking, addWord } from "./choosing";
import { correctWord } from "./own-words";
import { doubledWords, matchingWord, searchWords, wordClash } from "./word-matching";
import { rankOf, wordGroups, wordsIn } from "./words";
import { nameKey } from "../text/matching";

const withOwn = (...words: string[]): Journal => ({
  ...NEW_JOURNAL,
  values: words.map((word, at) => ({ id: testId(at), word, custom: true })),
});

test("there are sixty different words, each shown and glossed whatever its stored case", () => {
  const words = wordsIn(wordGroups([]));
  const shouted = words.map((word) => word.toUpperCase());
  expect(new Set(words.map(nameKey)).size).toBe(60);
  expect(new Set(shouted.map(glossText)).size).toBe(60);
  expect(shouted.map(wordText)).toEqual(words);
});

test.each([
  ["HÓNÉST", ["Honesty"]],
  ["afraid", ["Courage"]],
  ["  afraid   acting ", ["Courage"]],
  ["wasn’t", ["Creativity"]],
  ["elan", ["Élan"]],
  ["ışık", ["Işık"]],
  ["musse", ["Muße"]],
  ["(.*", []],
])("searching for %p finds %p", (query, found) => {
  const groups = wordGroups(withOwn("Élan", "Işık", "Muße").values);
  expect(wordsIn(searchWords(groups, query, searchableText))).toEqual(found);
});

test("no spelling of a word adds it twice", () => {
  const spellings = ["Santé", "Sante\u0301", "SANTE", "San\u200bté", "Muße", "musse", "Jóy", "joy"];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...spellings)), (typed) => {
      const { values } = typed.reduce(
        (journal, word) => edited(journal, addWord, word),
        NEW_JOURNAL,
      );
      expect(values.map(({ word }) => nameKey(word))).toEqual([...new Set(typed.map(nameKey))]);
    }),
  );
});

test("stored words that differ only by an accent stay separate, and each can be chosen", () => {
  const words = ["Sante", "Santé", "Jóy", "Joy"];
  const journal = edited(withOwn("Santé", "Sante", "Jóy"), acceptRanking, words);
  expect(wordGroups(journal.values)[0]?.words).toEqual(["Santé", "Sante", "Jóy"]);
  expect(words.map((word) => rankOf(journal, word))).toEqual([1, 2, 3, 4]);
  const recased = edited(journal, correctWord, { valueId: testId(1), word: "SANTE" });
  expect(recased.values[1]?.word).toBe("SANTE");
});

describe("in another language", () => {
  const inGerman = (word: string): string => (word === "Courage" ? "Mut" : word);

  test("a built-in word is found as it shows or as it is stored", () => {
    for (const typed of ["mut", "courage"]) {
      expect(matchingWord(NEW_JOURNAL, typed, inGerman)).toBe("Courage");
      expect(wordsIn(searchWords(wordGroups([]), typed, inGerman))).toEqual(["Courage"]);
    }
    const rewording = { valueId: testId(0), word: "MUT" };
    expect(wordClash(withOwn("Ease"), rewording, inGerman)).toMatchObject({ word: "Courage" });
  });

  test.each([
    [[], ["Courage"]],
    [["Mut"], ["Courage"]],
    [["Courage"], ["Mut"]],
    [["Mut", "Courage"], []],
  ])(
    "an own word that reads the same shows once: with %p chosen, %p is left out",
    (chosen, out) => {
      expect(doubledWords(edited(withOwn("Mut"), acceptRanking, chosen), inGerman)).toEqual(out);
    },
  );
});
