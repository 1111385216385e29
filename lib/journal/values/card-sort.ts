import { chosenInOrder } from "./lookups";
import { planOf, PLANS } from "../pro/plans";
import type { Journal } from "../schema";
import type { Move, Pile } from "./moves";
import { mostChoices, type Pair, rankingSoFar } from "./ranking";
import { shortlistOf, type WordGroup, wordKey, wordsIn } from "./words";

export const USUAL_PLACES = PLANS.free.maxValues;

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
  /** How many of them to keep, and the numbers to pick from. */
  places: number;
  placeOptions: number[];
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
function deckOf(groups: readonly WordGroup[]): string[] {
  return groups
    .flatMap(({ words }) => words.map((word, turn) => ({ word, turn })))
    .sort((a, b) => a.turn - b.turn)
    .map(({ word }) => word);
}

/** Chosen and shortlisted words start in the top pile. */
function pilesAfter(
  journal: Journal,
  groups: readonly WordGroup[],
  moves: readonly Move[],
): Sorting["piles"] {
  const headStart = [
    ...chosenInOrder(journal).map(({ value }) => value.word),
    ...wordsIn(shortlistOf(groups, journal.values)),
  ];
  const placed = new Map<string, Pile>(headStart.map((word) => [wordKey(word), "top"]));
  for (const each of moves) if (each.did === "place") placed.set(wordKey(each.word), each.pile);
  const piles: Sorting["piles"] = { top: [], middle: [], bottom: [] };
  for (const word of deckOf(groups)) {
    const pile = placed.get(wordKey(word));
    if (pile) piles[pile].push(word);
  }
  return piles;
}

function gathering(
  journal: Journal,
  deck: string[],
  piles: Sorting["piles"],
  moves: readonly Move[],
): Gathering {
  const ticked = new Set(piles.top);
  let wanted = Math.max(USUAL_PLACES, chosenInOrder(journal).length);
  for (const each of moves) {
    if (each.did === "toggle" && !ticked.delete(each.word)) ticked.add(each.word);
    if (each.did === "keep") wanted = each.places;
  }
  const liked = [...piles.top, ...piles.middle];
  const offered = liked.length < USUAL_PLACES ? [...new Set([...liked, ...deck])] : liked;
  const finalists = offered.filter((word) => ticked.has(word));
  const most = Math.min(finalists.length, planOf(journal.settings).maxValues);
  return {
    step: "gather",
    top: piles.top,
    others: offered.slice(piles.top.length),
    finalists,
    places: Math.min(wanted, most),
    placeOptions: Array.from({ length: most - USUAL_PLACES + 1 }, (_, at) => USUAL_PLACES + at),
  };
}

/** Where these moves have led. A word that has since been removed drops out. */
export function sortStep(
  journal: Journal,
  groups: readonly WordGroup[],
  moves: readonly Move[],
): SortStep {
  const deck = deckOf(groups);
  const start = moves.find((each) => each.did === "rank");
  if (start) {
    const candidates = start.words.filter((word) => deck.includes(word));
    const places = Math.min(start.places, planOf(journal.settings).maxValues);
    const answers = moves.filter((each) => each.did === "prefer");
    const { ranked, pair } = rankingSoFar(candidates, places, answers);
    if (!pair) return { step: "result", ranked };
    const most = Math.max(mostChoices(candidates.length, places), answers.length + 1);
    return { step: "weigh", pair, ranked, made: answers.length, most };
  }

  const piles = pilesAfter(journal, groups, moves);
  const placed = new Set(Object.values(piles).flat());
  const word = deck.find((each) => !placed.has(each));
  const stopped = moves.some(({ did }) => did !== "place");
  if (word && !stopped)
    return { step: "sort", word, piles, sorted: placed.size, total: deck.length };
  return gathering(journal, deck, piles, moves);
}
