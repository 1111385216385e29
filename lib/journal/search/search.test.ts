import fc from "fast-check";

import { EVERY_TEXT } from "@/testing/every-text";
import { inventJournal } from "@/testing/invent-journal";
import { edited, testId } from "@/testing/journals";

import { preparing } from "./prepare";
import { findEntries, groupsOf, type Narrowing, yearsOf } from "./search";
import { deleteNote, writeNote } from "../notes/notes";
import type { Journal } from "../schema";
import { foldText, hasEveryTerm, searchTerms } from "../text/matching";
import { ENTRY_GROUPS, type Naming } from "../timeline/entry";

const HEALTH = EVERY_TEXT.lifeAreas[0]?.id;
const IN_GERMAN: Naming = {
  area: (id) => (id === HEALTH ? "Gesundheit" : ""),
  value: () => "Muße",
  feeling: () => "Wehmütig",
  bodySpot: () => "Brust",
};

const find = (query: string, narrowing: Narrowing = {}, journal = EVERY_TEXT) =>
  findEntries(preparing(journal)(Infinity), searchTerms(query), narrowing, IN_GERMAN);
const kinds = (...search: Parameters<typeof find>) => find(...search).map(({ kind }) => kind);

test("the timeline is newest first, and ends with what has no day", () => {
  expect(find("").map(({ day, kind }) => `${day} ${kind}`)).toEqual([
    "2026-12-31 review",
    "2026-12-06 focus",
    "2026-12-06 checkIn",
    "2026-08-01 note",
    "2026-07-01 stepDone",
    "2026-06-01 goal",
    "2026-05-01 meaning",
    "2026-03-01 reflection",
    "2026-01-20 focusStepDone",
    "2026-01-04 focus",
    "2026-01-04 checkIn",
    "2025-08-01 moment",
    "2025-05-01 meaning",
    "undefined meaning",
  ]);
});

test("areas, values and feelings are found as they are shown, together with the user's words", () => {
  expect(kinds("gesund wehmutig brust change well")).toEqual(["reflection"]);
  expect(kinds("musse moment")).toEqual(["moment"]);
  expect(["health", "courage", "chest", "0000"].flatMap((word) => kinds(word))).toEqual([]);
});

test("kind, area and year narrow the timeline and a search alike", () => {
  expect(kinds("", { group: "anchors" })).toEqual(["anchor"]);
  expect(kinds("", { group: "steps", areaId: HEALTH })).toEqual(["focusStepDone"]);
  expect(kinds("meaning", { year: "2025" })).toEqual(["meaning"]);
  const { entries } = preparing(EVERY_TEXT)(Infinity);
  expect(yearsOf(entries)).toEqual(["2026", "2025"]);
  expect(groupsOf(entries)).toEqual(Object.keys(ENTRY_GROUPS));
});

test("a goal is found once, though it was met and a review froze it", () => {
  const goals = EVERY_TEXT.goals.map((goal) => ({ ...goal, status: "done" as const }));
  expect(kinds("", { group: "goals" }, { ...EVERY_TEXT, goals })).toEqual(["goalMet", "goal"]);
  expect(kinds("goal", {}, { ...EVERY_TEXT, goals })).toEqual(["goalMet"]);
  expect(kinds("goal", {}, { ...EVERY_TEXT, goals: [] })).toEqual(["frozen"]);
});

test("a goal is found in the year in which it was met", () => {
  const met = { status: "done" as const, doneLocalDate: "2027-01-02" };
  const journal = { ...EVERY_TEXT, goals: EVERY_TEXT.goals.map((goal) => ({ ...goal, ...met })) };
  expect(kinds("goal", { year: "2027" }, journal)).toEqual(["goalMet"]);
});

test("a search finds the very notes that hold every term", () => {
  const text = fc.string({ unit: fc.constantFrom(..."aAäßs(*.\\ \n🎻") });
  fc.assert(
    fc.property(fc.array(text), text, (texts, typed) => {
      const journal = texts.reduce(
        (sofar: Journal, each, at) => edited(sofar, writeNote, { id: testId(at), text: each }),
        { ...EVERY_TEXT, notes: [] },
      );
      const query = [...typed].slice(0, 3).join("");
      const holding = journal.notes.filter((note) =>
        hasEveryTerm(foldText(note.text), searchTerms(query)),
      );
      expect(find(query, { group: "notes" }, journal).map(({ home }) => home)).toEqual(
        holding.map(({ id }) => id).reverse(),
      );
    }),
  );
});

test("text is prepared a little at a time, and after an edit only what changed", () => {
  const journal = inventJournal("heavy", 1);
  const progress = (of: Journal): number[] => {
    const advance = preparing(of);
    const counts = [0];
    for (let index = advance(500); !index.isReady; index = advance(500)) {
      counts.push(index.texts.join("").length);
    }
    return counts
      .slice(1)
      .map((count, at) => count - (counts[at] ?? 0))
      .filter(Boolean);
  };
  const slices = progress(journal);
  expect(slices.length).toBeGreaterThan(10);
  expect(Math.max(...slices)).toBeLessThan(35_000);

  const id = journal.notes[0]?.id ?? "";
  const rewritten = edited(journal, writeNote, { id, text: "A theremin" });
  expect(progress(rewritten)).toEqual([]);
  expect(find("theremin", {}, rewritten)).toHaveLength(1);
  expect(find("theremin", {}, edited(rewritten, deleteNote, id))).toEqual([]);
});
