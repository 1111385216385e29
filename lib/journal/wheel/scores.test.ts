import fc from "fast-check";

import { meanScore, scoreFromAnswers } from "./scores";

const tenths = fc.integer({ min: 0, max: 100 });

test("every total of three answers gives the spec's score", () => {
  const scores = [
    [1, 1, 1],
    [1, 1, 2],
    [1, 2, 2],
    [2, 2, 2],
    [3, 3, 3],
    [5, 3, 2],
    [5, 5, 3],
    [5, 5, 4],
    [5, 5, 5],
  ].map(scoreFromAnswers);
  expect(scores).toEqual([0, 0.8, 1.7, 2.5, 5, 5.8, 8.3, 9.2, 10]);
});

test("a mean is the nearest tenth, with halves going up", () => {
  expect(meanScore([8.3, 8.4])).toBe(8.4);
  expect(meanScore([])).toBeUndefined();
  fc.assert(
    fc.property(fc.array(tenths, { minLength: 1 }), (list) => {
      const mean = Math.round(meanScore(list.map((each) => each / 10)) * 10);
      const twiceError = 2 * (mean * list.length - list.reduce((a, b) => a + b));
      return twiceError <= list.length && twiceError > -list.length;
    }),
  );
});
