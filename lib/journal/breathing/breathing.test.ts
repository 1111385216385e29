import fc from "fast-check";

import { NEW_JOURNAL, threeYears } from "@/testing/journals";

import { cueAt, cuesOf } from "./cues";
import { breathAt } from "./pacing";
import { heldValues } from "../values/lookups";

test("every instant of every cycle counts 4 in, 2 held and 6 out", () => {
  const seconds = [
    ...[4, 3, 2, 1].map((secondsLeft) => ({ phase: "inhale", secondsLeft })),
    ...[2, 1].map((secondsLeft) => ({ phase: "hold", secondsLeft })),
    ...[6, 5, 4, 3, 2, 1].map((secondsLeft) => ({ phase: "exhale", secondsLeft })),
  ];
  fc.assert(
    fc.property(fc.nat(9), fc.nat(11), fc.nat(999), (cycle, second, late) => {
      expect(breathAt(cycle * 12_000 + second * 1000 + late)).toEqual({
        cycle,
        ...seconds[second],
      });
    }),
  );
});

test("values and enabled affirmations take turns, and come round again", () => {
  const journal = threeYears();
  const [first, ...rest] = heldValues(journal).map(({ value, meaning }) => ({
    text: value.word,
    meaning,
  }));
  const cues = cuesOf(journal);
  expect(cues).toEqual([first, { text: "I can do one small thing today." }, ...rest]);
  expect(cueAt(cues, cues.length)).toEqual(first);
});

test("with nothing to show, each cycle has the plain words", () => {
  const affirmations = threeYears().affirmations.filter(({ useInBreathing }) => !useInBreathing);
  const cues = cuesOf({ ...NEW_JOURNAL, affirmations, chosenValues: threeYears().chosenValues });
  expect(cueAt(cues, 3)).toEqual({ text: "Breathe in / Breathe out" });
});
