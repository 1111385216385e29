import fc from "fast-check";

import { mostChoices, type Pair, type Preference, rankingSoFar } from "./ranking";

function play(words: string[], places: number, prefersFirst: (pair: Pair) => boolean) {
  const answers: Preference[] = [];
  for (;;) {
    const { ranked, pair } = rankingSoFar(words, places, answers);
    if (!pair) return { ranked, answers };
    const [winner, loser] = prefersFirst(pair) ? pair : [pair[1], pair[0]];
    answers.push({ winner, loser });
  }
}

const inTrueOrder = (count: number): string[] =>
  Array.from({ length: count }, (_, at) => String(at).padStart(2, "0"));
const shuffled = (count: number) => fc.shuffledSubarray(inTrueOrder(count), { minLength: count });
const piles = fc.integer({ min: 0, max: 40 }).chain(shuffled);
const places = fc.integer({ min: 1, max: 12 });

test("the ranking finds the true order for any consistent chooser", () => {
  fc.assert(
    fc.property(piles, places, (words, wanted) => {
      const { ranked } = play(words, wanted, ([first, second]) => first < second);
      expect(ranked).toEqual(inTrueOrder(words.length).slice(0, wanted));
    }),
  );
});

test("any answers end within the promised number, and no pair is asked twice", () => {
  fc.assert(
    fc.property(piles, places, fc.infiniteStream(fc.boolean()), (words, wanted, whims) => {
      const { ranked, answers } = play(words, wanted, () => whims.next().value);
      expect(new Set(ranked).size).toBe(Math.min(wanted, words.length));
      expect(answers.length).toBeLessThanOrEqual(mostChoices(words.length, wanted));
      const pairs = answers.map(({ winner, loser }) => [winner, loser].sort().join());
      expect(new Set(pairs).size).toBe(pairs.length);
    }),
  );
});

test("ten candidates take at most 21 choices for five places, and 25 for all ten", () => {
  expect([mostChoices(10, 5), mostChoices(10, 10)]).toEqual([21, 25]);
  fc.assert(
    fc.property(shuffled(10), places, (words, wanted) => {
      const { answers } = play(words, wanted, ([first, second]) => first < second);
      expect(answers.length).toBeLessThanOrEqual(wanted <= 5 ? 21 : 25);
    }),
    { numRuns: 500 },
  );
});
