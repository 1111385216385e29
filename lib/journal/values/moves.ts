import * as v from "valibot";

import { type ValueLists, valueWithId } from "./lookups";
import { builtInWord, valueFor } from "./words";

const PILES = ["top", "middle", "bottom"] as const;
export type Pile = (typeof PILES)[number];

const moveSchema = v.variant("did", [
  v.object({ did: v.literal("place"), word: v.string(), pile: v.picklist(PILES) }),
  v.object({ did: v.literal("stop") }),
  v.object({ did: v.literal("toggle"), word: v.string() }),
  v.object({ did: v.literal("keep"), places: v.number() }),
  v.object({ did: v.literal("rank"), words: v.array(v.string()), places: v.number() }),
  v.object({ did: v.literal("prefer"), winner: v.string(), loser: v.string() }),
]);

/** "Help me choose" is stored as the moves made so far, so Undo is dropping the last. */
export const movesSchema = v.array(moveSchema);
export type Move = v.InferOutput<typeof moveSchema>;

function mapWords(moves: readonly Move[], change: (word: string) => string): Move[] {
  return moves.map((move) => {
    if (move.did === "rank") return { ...move, words: move.words.map(change) };
    if (move.did === "prefer") {
      return { ...move, winner: change(move.winner), loser: change(move.loser) };
    }
    return "word" in move ? { ...move, word: change(move.word) } : move;
  });
}

/** An own word is stored by its id, so that rewording it keeps its place. */
export function movesToStore(journal: ValueLists, moves: readonly Move[]): Move[] {
  return mapWords(moves, (word) => builtInWord(word) ?? valueFor(journal, word)?.id ?? word);
}

export function movesFromStore(journal: ValueLists, stored: readonly Move[]): Move[] {
  return mapWords(stored, (wordOrId) => valueWithId(journal, wordOrId)?.word ?? wordOrId);
}
