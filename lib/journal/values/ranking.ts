export type Pair = readonly [string, string];

export interface Preference {
  winner: string;
  loser: string;
}

interface Ranking {
  /** The places settled so far, best first. */
  ranked: string[];
  /** The next choice to put to the user. Missing once every place is settled. */
  pair?: Pair;
}

/**
 * A knockout, replayed without each winner to find the next. Earlier answers are reused, so this
 * is a merge sort that stops at `places`, and any answers at all lead to an end.
 */
export function rankingSoFar(
  candidates: readonly string[],
  places: number,
  answers: readonly Preference[],
): Ranking {
  const ranked: string[] = [];
  const beat = (first: string, second: string): boolean =>
    answers.some(({ winner, loser }) => winner === first && loser === second);

  const bestOf = (words: readonly string[]): string | Pair | undefined => {
    if (words.length < 2) return words.find((word) => !ranked.includes(word));
    const first = bestOf(words.slice(0, words.length >> 1));
    if (typeof first === "object") return first;
    const second = bestOf(words.slice(words.length >> 1));
    if (first === undefined || typeof second !== "string") return second ?? first;
    if (beat(first, second)) return first;
    return beat(second, first) ? second : [first, second];
  };

  while (ranked.length < places) {
    const best = bestOf(candidates);
    if (typeof best !== "string") return { ranked, pair: best };
    ranked.push(best);
  }
  return { ranked };
}

/** No ranking takes more choices: a knockout and its replays, or a whole merge sort if less. */
export function mostChoices(candidates: number, places: number): number {
  if (candidates < 2) return 0;
  const rounds = Math.ceil(Math.log2(candidates));
  const knockouts = candidates - 1 + (places - 1) * (rounds - 1);
  return Math.min(knockouts, candidates * rounds - 2 ** rounds + 1);
}
