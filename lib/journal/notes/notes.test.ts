import fc from "fast-check";

import { edited, NEW_JOURNAL, testId } from "@/testing/journals";

import { listNotes, wasEditedLater, writeNote } from "./notes";
import { shortLine } from "../text/short-line";

const id = testId(1);

test("a note has no record until it has words", () => {
  expect(edited(NEW_JOURNAL, writeNote, { id, text: " \n" }).notes).toEqual([]);
  expect(edited(NEW_JOURNAL, writeNote, { id, text: "Rain " }).notes).toMatchObject([
    { id, text: "Rain " },
  ]);
});

test("notes keep the order of their stored days, whatever their instants or later edits", () => {
  const first = edited(NEW_JOURNAL, writeNote, { id, text: "First" }, "2026-01-01");
  const both = edited(first, writeNote, { id: testId(2), text: "Second" }, "2026-02-01");
  expect(edited(both, writeNote, { id, text: "First" }).notes).toBe(both.notes);
  expect(listNotes(edited(both, writeNote, { id, text: "First!" })).items).toMatchObject([
    { text: "Second" },
    { text: "First!", createdAt: "2026-01-01T12:00:00.000Z" },
  ]);
  const flownWest = [
    { text: "Auckland", createdAt: "2026-12-31T12:00:00Z", localDate: "2027-01-01" },
    { text: "Honolulu", createdAt: "2026-12-31T23:00:00Z", localDate: "2026-12-31" },
  ].map((note, at) => ({ ...note, id: testId(at), updatedAt: note.createdAt }));
  expect(listNotes({ notes: flownWest }, 1).items).toMatchObject([{ text: "Auckland" }]);
});

test("a note keeps the day on which it was begun, and a moment its value", () => {
  const begun = edited(
    NEW_JOURNAL,
    writeNote,
    { id, text: "Late", valueId: testId(2) },
    "2026-12-31",
  );
  const [later] = edited(begun, writeNote, { id, text: "Later" }, "2027-01-02").notes;
  expect(later).toMatchObject({ localDate: "2026-12-31", valueId: testId(2) });
  expect([begun.notes[0], later].map(wasEditedLater)).toEqual([false, true]);
});

test("a short line ends at a word, and never inside a flag", () => {
  expect(shortLine("\n Rain\n\nall day ", 71)).toBe("Rain all day");
  expect(shortLine("A long walk. ".repeat(9), 71)).toBe(`${"A long walk. ".repeat(5)}A…`);
  expect(shortLine(`a${"🇵🇱".repeat(9)}`, 8)).toBe("a🇵🇱…");
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 200, size: "max" }), (text) => {
      const line = shortLine(text, 71);
      expect([...line].length).toBeLessThanOrEqual(71);
      expect(line).not.toMatch(/\p{Surrogate}/u);
    }),
  );
});

test("the first few notes are the start of the whole list, whatever their UTC offsets", () => {
  const instant = fc
    .tuple(
      fc.integer({ min: 1, max: 6 }),
      fc.constantFrom("00", "12", "23"),
      fc.constantFrom("Z", "+14:00", "-23:59"),
    )
    .map(([day, hour, offset]) => `2026-01-0${day}T${hour}:00${offset}`);
  fc.assert(
    fc.property(fc.array(instant, { maxLength: 12 }), (instants) => {
      const notes = instants.map((at, place) => ({
        id: testId(place),
        text: "",
        createdAt: at,
        updatedAt: at,
      }));
      const { items, total } = listNotes({ notes });
      expect(listNotes({ notes }, 3)).toEqual({ items: items.slice(0, 3), total });
    }),
  );
});
