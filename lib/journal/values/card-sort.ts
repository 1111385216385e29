import * as v from "valibot";

import { heldValues } from "./lookups";
import { planOf, PLANS } from "../pro/plans";
import type { Journal } from "../schema";
import { mostChoices, type Pair, standing } from "./ranking";
import { shortlistGroups, wordGroups, wordKey, wordsIn } from "./words";

const PILES = ["top", "middle", "bottom"] as const;
type Pile = (typeof PILES)[number];

const move = v.variant("did", [
  v.object({ did: v.literal("place"), word: v.string(), pile: v.picklist(PILES) }),
  v.object({ did: v.literal("stop") }),
  v.object({ did: v.literal("toggle"), word: v.string() }),
  v.object({ did: v.literal("rank"), words: v.array(v.string()), places: v.number() }),
  v.object({ did: v.literal("prefer"), winner: v.string(), loser: v.string() }),
]);

/** "Help me choose" is stored as the moves made so far, so Undo is dropping the last. */
export const movesSchema = v.array(move);
export type Move = v.InferOutput<typeof move>;

export interface Sorting {
  step: "sort";
  word: string;
  piles: Record<Pile, string[]>;
  sorted: number;
  total: number;
}

export interface Gathering {
  step: "gather";
  top: string[];
  /** The middle pile, and every other word too when the two piles hold fewer than five. */
  others: string[];
  /** The top pile, with the words ticked and unticked since. */
  finalists: string[];
}

export interface Weighing {
  step: "weigh";
  pair: Pair;
  ranked: string[];
  made: number;
  most: number;
}

type SortStep = Sorting | Gathering | Weighing | { step: "result"; ranked: string[] };

/** One word from each group in turn, so that stopping early has still touched them all. */
function deckOf({ values }: Journal): string[] {
  return wordGroups(values)
    .flatMap(({ words }) => words.map(({ word }, turn) => ({ word, turn })))
    .sort((a, b) => a.turn - b.turn)
    .map(({ word }) => word);
}

/** Chosen and shortlisted words start in the top pile. */
function pilesAfter(journal: Journal, deck: string[], moves: readonly Move[]): Sorting["piles"] {
  const headStart = [
    ...heldValues(journal).map(({ value }) => value),
    ...wordsIn(shortlistGroups(journal.values)),
  ];
  const placed = new Map<string, Pile>(headStart.map(({ word }) => [wordKey(word), "top"]));
  for (const each of moves) if (each.did === "place") placed.set(wordKey(each.word), each.pile);
  const piles: Sorting["piles"] = { top: [], middle: [], bottom: [] };
  for (const word of deck) {
    const pile = placed.get(wordKey(word));
    if (pile) piles[pile].push(word);
  }
  return piles;
}

function gathering(deck: string[], piles: Sorting["piles"], moves: readonly Move[]): Gathering {
  const finalists = new Set(piles.top);
  for (const each of moves) {
    if (each.did === "toggle" && !finalists.delete(each.word)) finalists.add(each.word);
  }
  const liked = [...piles.top, ...piles.middle];
  const short = liked.length < PLANS.free.maxValues;
  const offered = short ? [...new Set([...liked, ...deck])] : liked;
  return {
    step: "gather",
    top: piles.top,
    others: offered.slice(piles.top.length),
    finalists: offered.filter((word) => finalists.has(word)),
  };
}

/** How many moves put a new question. A tick leaves the same one standing. */
export function turnsIn(moves: readonly Move[]): number {
  return moves.filter(({ did }) => did !== "toggle").length;
}

/** Where these moves have led. A word that has since been removed drops out. */
export function sortStep(journal: Journal, moves: readonly Move[]): SortStep {
  const deck = deckOf(journal);
  const start = moves.find((each) => each.did === "rank");
  if (start) {
    const candidates = start.words.filter((word) => deck.includes(word));
    const places = Math.min(start.places, planOf(journal.settings).maxValues);
    const answers = moves.filter((each) => each.did === "prefer");
    const { ranked, pair } = standing(candidates, places, answers);
    if (!pair) return { step: "result", ranked };
    const most = Math.max(mostChoices(candidates.length, places), answers.length + 1);
    return { step: "weigh", pair, ranked, made: answers.length, most };
  }

  const piles = pilesAfter(journal, deck, moves);
  const placed = new Set(Object.values(piles).flat());
  const word = deck.find((each) => !placed.has(each));
  const stopped = moves.some(({ did }) => did === "stop" || did === "toggle");
  if (word && !stopped)
    return { step: "sort", word, piles, sorted: placed.size, total: deck.length };
  return gathering(deck, piles, moves);
}
