import fc from "fast-check";

import { foldText, hasEveryTerm, hasVisibleText, nameKey, searchTerms } from "./matching";

const finds = (query: string, text: string) => hasEveryTerm(foldText(text), searchTerms(query));

test.each([
  ["ışık", "Işık"],
  ["istanbul", "İSTANBUL"],
  ["musse", "Muße"],
  ["lodz", "Łódź"],
  ["soren", "Søren"],
  ["οδοσ", "Οδός"],
  ["don't", "Don’t"],
  ['"so"', "„so“"],
  ["ello pla", "Play the cello"],
  ["(a*", "so (a*b)"],
  ["ギター", "ｷﾞﾀｰを弾く"],
  ["שלום", "שָׁלוֹם"],
])("%s finds %s", (query, text) => {
  expect(finds(query, text)).toBe(true);
});

test("every term must occur, and a voiced kana is another letter", () => {
  expect(finds("cello guitar", "Play the cello")).toBe(false);
  expect(finds("か", "が")).toBe(false);
});

test("a name is the same in every Unicode form, and folding twice changes nothing", () => {
  expect(nameKey(" Sante\u0301\u200b  Plus")).toBe(nameKey("SANTÉ plus"));
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (name) => {
      expect(nameKey(name.normalize("NFD"))).toBe(nameKey(name.normalize("NFC")));
      expect(nameKey(nameKey(name))).toBe(nameKey(name));
    }),
  );
});

test("a name needs something that shows", () => {
  const unseen = ["", " ", "\u200b", "\u2060\u200d", "\u3164", "\u0301", "\u{e0020}"];
  expect(unseen.filter(hasVisibleText)).toEqual([]);
  expect(["a", "🧗", "心", "?"].every(hasVisibleText)).toBe(true);
});
