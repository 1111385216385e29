import fc from "fast-check";

import { spellText } from "@/lib/language/values";
import { contextOn, edited, NEW_JOURNAL, testId, threeYears, withPro } from "@/testing/journals";

import {
  acceptRanking,
  addWord,
  canUndoChoice,
  letGo,
  placeWord,
  shortlistWord,
  undoChoice,
} from "./choosing";
import { choiceOf, chosenIds, chosenInOrder } from "./lookups";
import { cycleMark } from "./matrix";
import { completesMeanings, valueAfter, writeMeaning } from "./meanings";
import { correctWord, removeWord } from "./own-words";
import { earlierWordings, pastValues } from "./past";
import { wordClash } from "./word-matching";
import { valueFor, wordGroups, wordsIn } from "./words";
import { type Edit, runEdit } from "../edits/edit";
import { recordEntitlement } from "../edits/settings";
import { planOf } from "../pro/plans";
import type { Journal } from "../schema";

const WORDS = wordsIn(wordGroups([]));
const [DAY_1, DAY_2, DAY_3] = ["2027-01-06", "2027-01-07", "2027-03-01"];

const idOf = (journal: Journal, word: string): string => valueFor(journal, word)?.id ?? testId(0);
const chosenWords = (journal: Journal): string[] =>
  chosenInOrder(journal).map(({ value }) => value.word);
const choosing = (words: string[], from = NEW_JOURNAL): Journal =>
  edited(from, acceptRanking, words);
const tried = <Input>(journal: Journal, edit: Edit<Input>, input: Input, day?: string) =>
  runEdit(journal, edit, input, contextOn(day));
const wrote = (journal: Journal, word: string, text: string, day?: string): Journal =>
  edited(journal, writeMeaning, { valueId: idOf(journal, word), field: "meaning", text }, day);
const without = (journal: Journal, word: string, day?: string): Journal =>
  edited(journal, letGo, idOf(journal, word), day);

describe("choosing", () => {
  test("a sixth value needs Pro, and a thirteenth gets a message", () => {
    const sixth = tried(choosing(WORDS.slice(0, 5)), placeWord, { word: "Joy" });
    expect(sixth).toEqual({ refused: "pro", feature: "values" });
    const twelve = choosing(WORDS.slice(0, 12), withPro(NEW_JOURNAL));
    expect(tried(twelve, placeWord, { word: "Joy" })).toMatchObject({ refused: "rule" });
  });

  test("after losing Pro, extra values can be moved and written about", () => {
    const moved = edited(threeYears(), placeWord, { word: "Slowness", rank: 1 });
    expect(chosenInOrder(wrote(moved, "Slowness", "Walking"))[0]?.meaning).toBe("Walking");
    expect(chosenWords(moved)).toHaveLength(7);
  });

  test("a word that matches another, ignoring case, is that word", () => {
    const journal = choosing(["  hONESTY ", "Slow  living", "SLOW LIVING"]);
    expect(journal.values).toMatchObject([
      { word: "Honesty", custom: false },
      { word: "Slow living", custom: true },
    ]);
    const valueId = idOf(journal, "Slow living");
    for (const word of ["joy", "Jóy", " ", "\u200b", "x".repeat(31)]) {
      expect(tried(journal, correctWord, { valueId, word })).toMatchObject({ refused: "rule" });
    }
    expect(chosenWords(edited(journal, correctWord, { valueId, word: "slow Living" }))[1]).toBe(
      "slow Living",
    );
  });

  test("removing a custom word deletes it, or hides it if it has a past", () => {
    const fresh = choosing(["Élan"]);
    expect(edited(fresh, removeWord, idOf(fresh, "Élan")).values).toEqual([]);
    const hidden = edited(wrote(fresh, "Élan", "Spark"), removeWord, idOf(fresh, "Élan"));
    expect(wordsIn(wordGroups(hidden.values))).toHaveLength(60);
    expect(pastValues(hidden)).toMatchObject([{ word: "Élan" }]);
    expect(wordClash(hidden, { valueId: testId(1), word: "élan" })).toEqual({
      word: "Élan",
      removed: true,
    });
    expect(chosenInOrder(edited(hidden, placeWord, { word: "élan" }))).toMatchObject([
      { meaning: "Spark", value: { hidden: undefined } },
    ]);
  });

  test("an added word is chosen, or shortlisted when every place is taken", () => {
    expect(chosenWords(edited(NEW_JOURNAL, addWord, "Ease"))).toEqual(["Ease"]);
    const full = edited(choosing(WORDS.slice(0, 5)), addWord, "Ease");
    expect(chosenWords(full)).toEqual(WORDS.slice(0, 5));
    expect(valueFor(full, "Ease")).toMatchObject({ shortlisted: true });
    expect(tried(NEW_JOURNAL, addWord, "\u200b")).toMatchObject({ refused: "rule" });
  });

  test("Undo brings a value back in its place, even past the free limit, until the next change", () => {
    const seven = threeYears();
    const six = without(seven, "Kindness");
    const change = { before: chosenIds(seven), after: chosenIds(six) };
    expect(edited(six, undoChoice, change).chosenValues).toEqual(seven.chosenValues);
    const five = without(six, "Rest");
    expect(canUndoChoice(five, change)).toBe(false);
    expect(edited(five, undoChoice, change)).toEqual(five);
  });

  test("a choice whose word is lost is kept, and takes no place", () => {
    const lost = { valueId: testId(7), rank: 1, meaning: "Still here", inDailyLife: "" };
    const journal = choosing(WORDS.slice(0, 5), { ...NEW_JOURNAL, chosenValues: [lost] });
    expect(journal.chosenValues.at(-1)).toEqual({ ...lost, rank: 6 });
  });
});

describe("a value's past", () => {
  const first = wrote(wrote(choosing(["Rest"]), "Rest", "Sle"), "Rest", "Sleep");
  const versions = (journal: Journal) => journal.values.flatMap(earlierWordings);

  test("one version is kept for each sitting, and steady typing rewrites one collection", () => {
    const second = wrote(wrote(first, "Rest", "Stop", DAY_2), "Rest", "Stopping", DAY_2);
    expect(versions(wrote(second, "Rest", "Ease", DAY_3))).toMatchObject([
      { meaning: "Stopping", writtenOn: DAY_2 },
      { meaning: "Sleep", writtenOn: DAY_1 },
    ]);
    const more = { valueId: idOf(first, "Rest"), field: "inDailyLife", text: "Naps" } as const;
    expect(tried(second, writeMeaning, more, DAY_2)).toEqual({
      changes: { chosenValues: [expect.objectContaining({ inDailyLife: "Naps" })] },
    });
  });

  test.each([
    ["morning and evening", "2027-01-06T08:00:00Z", "2027-01-06T20:00:00Z", ["Half a"]],
    ["across midnight", "2027-01-06T23:59:58Z", "2027-01-07T00:00:01Z", []],
    ["with the clock put back", "2099-03-05T12:00:00Z", "2027-01-06T12:00:00Z", ["Half a"]],
  ])("writing %s keeps the right versions", (_, earlier, later, kept) => {
    let journal = choosing(["Rest"]);
    for (const [at, text] of [
      [earlier, "Half a"],
      [later, "Half a sentence"],
    ]) {
      const context = { ...contextOn(), now: { at, localDate: at.slice(0, 10) } };
      const result = writeMeaning(
        journal,
        { valueId: idOf(journal, "Rest"), field: "meaning", text },
        context,
      );
      if ("changes" in result) journal = { ...journal, ...result.changes };
    }
    expect(journal.chosenValues).toMatchObject([{ meaning: "Half a sentence" }]);
    expect(versions(journal).map(({ meaning }) => meaning)).toEqual(kept);
  });

  test("a slip that is put right in the same sitting leaves no version", () => {
    const journal = wrote(wrote(first, "Rest", "Sleepx", DAY_2), "Rest", "Sleep", DAY_2);
    expect(journal).toEqual(first);
  });

  test("letting go keeps the text and the dates, and choosing again brings the text back", () => {
    const back = edited(without(first, "Rest", DAY_2), placeWord, { word: "Rest" }, DAY_3);
    expect(back.chosenValues).toEqual(first.chosenValues);
    expect(back.values[0]?.spells?.map(spellText)).toEqual([
      "Chosen 6 Jan 2027, let go 7 Jan 2027",
      "Chosen 1 Mar 2027",
    ]);
  });

  test("a change of mind within a day leaves no trace, either way round", () => {
    expect(pastValues(without(choosing(["Rest"]), "Rest"))).toEqual([]);
    expect(edited(without(first, "Rest", DAY_2), placeWord, { word: "Rest" }, DAY_2)).toEqual(
      first,
    );
  });

  test("text that was cleared stays cleared, with the earlier version kept", () => {
    const gone = without(wrote(first, "Rest", "", DAY_2), "Rest", DAY_2);
    const back = edited(gone, placeWord, { word: "Rest" }, DAY_3);
    expect(back.chosenValues).toMatchObject([{ meaning: "" }]);
    expect(versions(back)).toMatchObject([{ meaning: "Sleep" }]);
  });

  test("an imported value with no dates gets only the day it was let go", () => {
    expect(pastValues(without(threeYears(), "Rest"))).toMatchObject([
      { spells: [{ letGoOn: DAY_1 }], pastMeanings: [{ meaning: "Stopping before I have to." }] },
    ]);
  });
});

test("the last meaning is celebrated, and Next value comes round to a blank one", () => {
  const half = wrote(choosing(["Rest", "Joy"]), "Joy", "Dancing");
  const [rest, joy] = [idOf(half, "Rest"), idOf(half, "Joy")];
  expect(completesMeanings(half, joy)).toBe(false);
  expect(completesMeanings(without(half, "Rest"), rest)).toBe(false);
  expect(valueAfter(half, joy)?.valueId).toBe(rest);
  const whole = wrote(half, "Rest", "Sleep");
  expect(completesMeanings(whole, rest)).toBe(true);
  expect(valueAfter(whole, joy)).toBeUndefined();
});

test("no sequence of edits loses a meaning or passes a limit", () => {
  const word = fc.constantFrom(...WORDS.slice(0, 12), "Élan", "élan", "Slowness", "constructor");
  const action = fc.record({
    kind: fc.constantFrom(
      ...(["place", "place", "write", "write", "write", "letGo", "accept", "remove"] as const),
      ...(["correct", "shortlist", "mark", "plan", "tomorrow", "tomorrow"] as const),
    ),
    word,
    words: fc.array(word, { maxLength: 30, size: "max" }),
    rank: fc.integer({ min: 0, max: 13 }),
    field: fc.constantFrom("meaning", "inDailyLife"),
    text: fc.constantFrom("", "a", "b", "c", "d"),
  });

  fc.assert(
    fc.property(fc.array(action, { maxLength: 80, size: "max" }), (actions) => {
      let journal = NEW_JOURNAL;
      let days = 0;
      /** By value, and then by day: how the page stood at the end of that day. */
      const pages = new Map<string, Map<number, string>>();
      for (const { kind, word, words, rank, field, text } of actions) {
        const before = journal;
        const count = chosenWords(before).length;
        const valueId = chosenInOrder(before)[rank % count]?.valueId ?? idOf(before, word);
        const day = new Date(Date.UTC(2027, 0, 1 + days)).toISOString().slice(0, 10);
        const run = <Input>(edit: Edit<Input>, input: Input): boolean => {
          const result = tried(before, edit, input, day);
          if ("changes" in result) journal = { ...before, ...result.changes };
          return "changes" in result;
        };
        if (kind === "place") run(placeWord, { word, rank });
        if (kind === "letGo") run(letGo, valueId);
        if (kind === "accept") run(acceptRanking, words);
        if (kind === "remove") run(removeWord, idOf(before, word));
        if (kind === "correct") run(correctWord, { valueId: idOf(before, "Élan"), word });
        if (kind === "shortlist") run(shortlistWord, { word, shortlisted: rank > 6 });
        if (kind === "mark") run(cycleMark, { valueId, areaId: testId(rank) });
        if (kind === "plan") run(recordEntitlement, !before.settings.isPro);
        if (kind === "tomorrow") days++;
        if (kind === "write" && run(writeMeaning, { valueId, field, text })) {
          const now = choiceOf(journal, valueId);
          expect(now?.[field]).toBe(text);
          const page = `${now?.meaning}|${now?.inDailyLife}`;
          pages.set(valueId, (pages.get(valueId) ?? new Map()).set(days, page));
        }

        const gained = chosenInOrder(journal).some((each) => !choiceOf(before, each.valueId));
        const limit = gained ? planOf(journal.settings).maxValues : count;
        expect(journal.chosenValues.length).toBeLessThanOrEqual(limit);
        expect(journal.chosenValues.map((each) => each.rank)).toEqual(
          chosenWords(journal).map((_, at) => at + 1),
        );
        if (!journal.settings.isPro) expect(journal.matrixCells).toBe(before.matrixCells);
      }

      for (const [id, byDay] of pages) {
        const past = journal.values.find((value) => value.id === id)?.pastMeanings ?? [];
        const kept = [...past, choiceOf(journal, id) ?? []].flat();
        const texts = kept.map(({ meaning, inDailyLife }) => `${meaning}|${inDailyLife}`);
        const written = [...byDay.values()];
        expect(texts).toEqual(expect.arrayContaining(written.filter((page) => page !== "|")));
        expect(texts.at(-1) ?? "|").toBe(written.at(-1));
        expect(new Set(past.map(({ writtenOn }) => writtenOn)).size).toBe(past.length);
      }
    }),
    { numRuns: 300 },
  );
});
