import fc from "fast-check";

import { markedSpans, withLongestMarks } from "./marks";
import { passagesOf } from "./passages";
import { foldText, searchTerms } from "../text/matching";

const marked = (text: string, query: string): string =>
  markedSpans(text, searchTerms(query))
    .map((span) => (span.marked ? `{${span.text}}` : span.text))
    .join("");

const shown = (query: string, ...texts: string[]): string[] =>
  passagesOf(
    { kind: "note", home: "", writings: texts.map((text) => ({ text })) },
    searchTerms(query),
  ).map(({ text }) => marked(text, query));

test.each([
  ["cello", "Größe, Muße: {Cello}!"],
  ["mus", "{Muß}e"],
  ["se", "Mu{ße}"],
  ["cafe", "👩‍👩‍👧 {Cafe\u0301} noir"],
  ["istanbul", "İİ {İstanbul}"],
  ["❤", "I {❤️} it"],
  ["👍", "{👍🏽}!"],
  ["ギタ", "{ｷﾞﾀ}ｰを弾く"],
  ["첼로", "ㅋㅋㅠㅠ {첼로}를"],
  ["(a* .", "so {(a*}b){.}"],
  ["ana nan", "b{anana}s"],
])("%s is marked in %s", (query, expected) => {
  expect(marked(expected.replace(/[{}]/g, ""), query)).toBe(expected);
});

/** Whole characters, most of which fold to another length. None holds a letter of the sought word. */
const FILLERS = [..."ßİéｷ語 …㍿𝐀", "e\u0301\u0302", "👩‍👩‍👧", "🇵🇱", "❤️", "ｷﾞ", "שָׁ", "n\u200d"];
const filler = fc.array(fc.constantFrom(...FILLERS), { maxLength: 600, size: "max" });
const word = fc.string({ unit: fc.constantFrom(..."CłØüﬄ🎻", "o\u0308"), minLength: 1 });

test("however folding changes lengths, the passage holds the match, marked on its own letters", () => {
  fc.assert(
    fc.property(filler, word, filler, (before, sought, after) => {
      const [passage = ""] = shown(foldText(sought), before.join("") + sought + after.join(""));
      expect(passage.match(/\{.*\}/)?.[0]).toBe(`{${sought}}`);
      expect(passage.length).toBeLessThan(240);
      const longestFirst = [...FILLERS].sort((a, b) => b.length - a.length);
      expect(passage.replace(new RegExp(longestFirst.join("|"), "gu"), "")).toBe(`{${sought}}`);
    }),
  );
});

test("marking loses no text, and marks something exactly when a term occurs", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), fc.nat(9), (text, at) => {
      const terms = searchTerms([...text][at] ?? "x");
      const spans = markedSpans(text, terms);
      expect(spans.map((span) => span.text).join("")).toBe(text);
      expect(spans.some((span) => span.marked)).toBe(
        terms.some((term) => foldText(text).includes(term)),
      );
    }),
  );
});

test("of many marks the longest are kept", () => {
  const spans = withLongestMarks(markedSpans("a banana, a cello", ["a", "cello"]), 2);
  expect(spans).toEqual([
    { text: "a", marked: true },
    { text: " banana, a ", marked: false },
    { text: "cello", marked: true },
  ]);
});

test("terms that lie apart each get a passage, cut between words", () => {
  const rain = "It rained. ".repeat(40);
  expect(shown("cello", "Sleep", "I miss the cello.")).toEqual(["I miss the {cello}."]);
  expect(shown("miss cello", "I miss the cello.")).toEqual(["I {miss} the {cello}."]);
  expect(shown("a z cello", "A day", "Zest", "Cello")).toEqual(["{A} d{a}y", "{Cello}"]);
  expect(shown("busker cello", `${rain}A busker. ${rain}A cello.`)).toEqual([
    expect.stringMatching(/^…(It|rained\.) .*A \{busker\}\. .* (It|rained)…$/),
    expect.stringMatching(/^….*A \{cello\}\.$/),
  ]);
});
