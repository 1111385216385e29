import { edited, NEW_JOURNAL, withPro } from "@/testing/journals";

import { type Move, sortStep } from "./card-sort";
import { placeWord, shortlistWord } from "./choosing";
import { wordGroups, wordsIn } from "./words";

const ALL = wordsIn(wordGroups([])).map(({ word }) => word);
const placing = (words: string[], pile: "top" | "middle" | "bottom"): Move[] =>
  words.map((word) => ({ did: "place", word, pile }));
const STOP: Move = { did: "stop" };

test("words are dealt from each group in turn", () => {
  expect(sortStep(NEW_JOURNAL, [])).toMatchObject({ word: "Kindness", sorted: 0, total: 60 });
  expect(sortStep(NEW_JOURNAL, placing(["Kindness"], "middle"))).toMatchObject({
    word: "Curiosity",
    sorted: 1,
  });
});

test("chosen and shortlisted words start in the top pile", () => {
  const chosen = edited(NEW_JOURNAL, placeWord, { word: "Kindness" });
  const journal = edited(chosen, shortlistWord, { word: "Slowness", shortlisted: true });
  expect(sortStep(journal, [])).toMatchObject({
    word: "Curiosity",
    piles: { top: ["Slowness", "Kindness"] },
    total: 61,
  });
});

test("an empty top pile is filled from the middle one, or from every word", () => {
  const middle = ["Kindness", "Curiosity", "Rest", "Freedom", "Integrity"];
  expect(sortStep(NEW_JOURNAL, [...placing(middle, "middle"), STOP])).toEqual({
    step: "gather",
    top: [],
    others: middle,
    finalists: [],
  });
  const ticked = sortStep(NEW_JOURNAL, [...placing(ALL, "bottom"), { did: "toggle", word: "Joy" }]);
  expect(ticked).toMatchObject({ others: expect.arrayContaining(ALL), finalists: ["Joy"] });
});

test("a word can be unticked from the top pile", () => {
  const moves: Move[] = [...placing(["Joy", "Rest"], "top"), STOP, { did: "toggle", word: "Joy" }];
  expect(sortStep(NEW_JOURNAL, moves)).toMatchObject({ finalists: ["Rest"] });
});

test("a word removed since drops out of the ranking", () => {
  const moves: Move[] = [{ did: "rank", words: ["Gone", "Joy"], places: 5 }];
  expect(sortStep(NEW_JOURNAL, moves)).toEqual({ step: "result", ranked: ["Joy"] });
});

test.each([
  [false, 5],
  [true, 12],
])("with Pro %s, the result has %i places", (isPro, places) => {
  const journal = withPro(NEW_JOURNAL, isPro);
  const moves: Move[] = [{ did: "rank", words: ALL, places: 12 }];
  let now = sortStep(journal, moves);
  while (now.step === "weigh") {
    moves.push({ did: "prefer", winner: now.pair[0], loser: now.pair[1] });
    now = sortStep(journal, moves);
  }
  expect(now).toEqual({ step: "result", ranked: ALL.slice(0, places) });
});
