import fc from "fast-check";

import { fitted, widthOf, wrapped } from "./fitting";

const PIECES = ["a", "W", "i", " ", " ", "\n", "é", "e\u0301", "家", "ع", "சு", "👩‍👩‍👧"];
const anyText = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 140, size: "max" })
  .map((all) => all.join(""));
const isWhole = (text: string): boolean => new RegExp(`^(${PIECES.join("|")})*…?$`).test(text);

test("wrapping keeps every character, within the width, and cuts through none", () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const lines = wrapped(text, 308, 18);
      expect(lines.join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
      expect(lines.filter((line) => widthOf(line, 18) > 308.01 || !isWhole(line))).toEqual([]);
    }),
  );
});

test("a name is set smaller or shortened, and always fits", () => {
  fc.assert(
    fc.property(anyText, fc.integer({ min: 60, max: 300 }), (name, width) => {
      const { text, size, whole } = fitted(name, width, 12, 9);
      expect(widthOf(text, size)).toBeLessThan(width + 0.01);
      expect(size).toBeGreaterThanOrEqual(9);
      expect([isWhole(text), text.endsWith("…")]).toEqual([true, !whole]);
    }),
  );
});

test("lines are evened out, but never by breaking a word", () => {
  expect(wrapped("Busy, but the evenings are mine again.", 308, 18)).toEqual([
    "Busy, but the evenings",
    "are mine again.",
  ]);
  expect(wrapped("Persönlichkeitsentwicklung beginnt", 308, 18)).toEqual([
    "Persönlichkeitsentwicklung",
    "beginnt",
  ]);
});
