import fc from "fast-check";

import { scoreChange } from "@/lib/journal/wheel/scores";

import { averageText, changeText, changeWords, scoreText } from "./figures";
import { setRegion } from "./region";

const tenths = fc.integer({ min: 0, max: 100 });

test("a difference is exact, and has no sign when it is nothing", () => {
  fc.assert(
    fc.property(tenths, tenths, (before, after) => {
      const text = changeText(scoreChange(before / 10, after / 10), averageText);
      const sign = after > before ? "+" : after < before ? "−" : "";
      const size = Math.abs(after - before);
      expect(text).toBe(`${sign}${Math.floor(size / 10)}.${size % 10}`);
    }),
  );
});

test("figures are worded as the screens show them", () => {
  expect([7, 8.3, 0, undefined].map(scoreText)).toEqual(["7", "8.3", "0", "not rated"]);
  expect(averageText(7)).toBe("7.0");
  expect([2, -0.8, 0].map((change) => changeWords(change))).toEqual([
    "up 2",
    "down 0.8",
    "unchanged",
  ]);
});

test("figures take the region's decimal sign", () => {
  setRegion({ locale: "en-DE", decimalSeparator: "," });
  expect([scoreText(8.3), averageText(7), changeText(-0.8)]).toEqual(["8,3", "7,0", "−0,8"]);
});
