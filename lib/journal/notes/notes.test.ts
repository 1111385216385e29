import fc from "fast-check";

import { edited, NEW_JOURNAL, testId } from "@/testing/journals";

import { notesInOrder, openingOf, writeNote } from "./notes";

const id = testId(1);

test("a note has no record until it has words", () => {
  expect(edited(NEW_JOURNAL, writeNote, { id, text: " \n" }).notes).toEqual([]);
  expect(edited(NEW_JOURNAL, writeNote, { id, text: "Rain " }).notes).toMatchObject([
    { id, text: "Rain " },
  ]);
});

test("only a change to its text brings a note to the top", () => {
  const first = edited(NEW_JOURNAL, writeNote, { id, text: "First" }, "2026-01-01");
  const both = edited(first, writeNote, { id: testId(2), text: "Second" }, "2026-02-01");
  expect(edited(both, writeNote, { id, text: "First" }).notes).toBe(both.notes);
  expect(notesInOrder(edited(both, writeNote, { id, text: "First!" }).notes)).toMatchObject([
    { text: "First!", createdAt: "2026-01-01T12:00:00.000Z" },
    { text: "Second" },
  ]);
});

test("an opening is one short line that ends at a word", () => {
  expect(openingOf("\n Rain\n\nall day ")).toBe("Rain all day");
  expect(openingOf("A long walk. ".repeat(9))).toBe(`${"A long walk. ".repeat(5)}A…`);
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 200, size: "max" }), (text) => {
      const opening = openingOf(text);
      expect([...opening].length).toBeLessThanOrEqual(71);
      expect(opening).not.toMatch(/\p{Surrogate}/u);
    }),
  );
});
