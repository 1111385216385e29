import { edited, NEW_JOURNAL, withPro } from "@/testing/journals";

import type { Journal } from "../schema";
import { sortStep } from "./card-sort";
import { placeWord, shortlistWord } from "./choosing";
import { type Move, movesFromStore, movesToStore } from "./moves";
import { correctWord } from "./own-words";
import { wordGroups, wordsIn } from "./words";

const ALL = wordsIn(wordGroups([]));
const stepAfter = (journal: Journal, moves: Move[]) =>
  sortStep(journal, wordGroups(journal.values), movesFromStore(journal, moves));
const placing = (words: string[], pile: "top" | "middle" | "bottom"): Move[] =>
  words.map((word) => ({ did: "place", word, pile }));
const STOP: Move = { did: "stop" };

test("words are dealt from each group in turn", () => {
  expect(stepAfter(NEW_JOURNAL, [])).toMatchObject({ word: "Kindness", sorted: 0, total: 60 });
  expect(stepAfter(NEW_JOURNAL, placing(["Kindness"], "middle"))).toMatchObject({
    word: "Curiosity",
    sorted: 1,
  });
});

test("chosen and shortlisted words start in the top pile", () => {
  const chosen = edited(NEW_JOURNAL, placeWord, { word: "Kindness" });
  const journal = edited(chosen, shortlistWord, { word: "Slowness", shortlisted: true });
  expect(stepAfter(journal, [])).toMatchObject({
    word: "Curiosity",
    piles: { top: ["Slowness", "Kindness"] },
    total: 61,
  });
});

test("an empty top pile is filled from the middle one, or from every word", () => {
  const middle = ["Kindness", "Curiosity", "Rest", "Freedom", "Integrity"];
  expect(stepAfter(NEW_JOURNAL, [...placing(middle, "middle"), STOP])).toEqual({
    step: "gather",
    top: [],
    others: middle,
    finalists: [],
    places: 0,
    placeOptions: [],
  });
  const ticked = stepAfter(NEW_JOURNAL, [
    ...placing(ALL, "bottom"),
    { did: "toggle", word: "Joy" },
  ]);
  expect(ticked).toMatchObject({ others: expect.arrayContaining(ALL), finalists: ["Joy"] });
});

test("a word can be unticked from the top pile", () => {
  const moves: Move[] = [...placing(["Joy", "Rest"], "top"), STOP, { did: "toggle", word: "Joy" }];
  expect(stepAfter(NEW_JOURNAL, moves)).toMatchObject({ finalists: ["Rest"] });
});

test("a word removed since drops out of the ranking", () => {
  const moves: Move[] = [{ did: "rank", words: ["Gone", "Joy"], places: 5 }];
  expect(stepAfter(NEW_JOURNAL, moves)).toEqual({ step: "result", ranked: ["Joy"] });
});

test("an own word that is reworded keeps its pile and the choices that it won", () => {
  const journal = edited(NEW_JOURNAL, shortlistWord, { word: "Slownes", shortlisted: false });
  const reworded = edited(journal, correctWord, { valueId: journal.values[0].id, word: "Ease" });
  const moves = movesToStore(journal, [
    ...placing(["Slownes", "Joy"], "top"),
    STOP,
    { did: "rank", words: ["Slownes", "Joy"], places: 2 },
    { did: "prefer", winner: "Slownes", loser: "Joy" },
  ]);
  expect(stepAfter(reworded, moves.slice(0, 3))).toMatchObject({ finalists: ["Ease", "Joy"] });
  expect(stepAfter(reworded, moves)).toEqual({ step: "result", ranked: ["Ease", "Joy"] });
});

test("moves that name an own word by its text still count", () => {
  const journal = edited(NEW_JOURNAL, shortlistWord, { word: "Ease", shortlisted: false });
  expect(stepAfter(journal, placing(["Ease"], "top"))).toMatchObject({ piles: { top: ["Ease"] } });
});

test("how many to keep is a move, so undoing the start of the ranking comes back to it", () => {
  const moves: Move[] = [...placing(ALL.slice(0, 9), "top"), STOP, { did: "keep", places: 8 }];
  expect(stepAfter(withPro(NEW_JOURNAL), moves)).toMatchObject({
    places: 8,
    placeOptions: [5, 6, 7, 8, 9],
  });
  expect(stepAfter(NEW_JOURNAL, moves)).toMatchObject({ places: 5, placeOptions: [5] });
});

test.each([
  [false, 5],
  [true, 12],
])("with Pro %s, the result has %i places", (isPro, places) => {
  const journal = withPro(NEW_JOURNAL, isPro);
  const moves: Move[] = [{ did: "rank", words: ALL, places: 12 }];
  let now = stepAfter(journal, moves);
  while (now.step === "weigh") {
    moves.push({ did: "prefer", winner: now.pair[0], loser: now.pair[1] });
    now = stepAfter(journal, moves);
  }
  expect(now).toEqual({ step: "result", ranked: ALL.slice(0, places) });
});
