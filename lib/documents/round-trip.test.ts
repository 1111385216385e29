import fc from "fast-check";

import { writeAffirmation } from "@/lib/journal/affirmations/edits";
import { BLANK_DRAFT } from "@/lib/journal/assessment/draft";
import { saveAssessment } from "@/lib/journal/assessment/save";
import { addAnchor } from "@/lib/journal/compass/anchors";
import { addGoal, deleteGoal } from "@/lib/journal/compass/goals";
import { addStep, tickStep } from "@/lib/journal/compass/steps";
import { runEdit } from "@/lib/journal/edits/edit";
import { deleteAssessment } from "@/lib/journal/history/delete-assessment";
import { writeNote } from "@/lib/journal/notes/notes";
import { addReflection, writeVision } from "@/lib/journal/reflection/edits";
import { BLANK_REFLECTION } from "@/lib/journal/reflection/form";
import { saveReview } from "@/lib/journal/reviews/reviews";
import { letGo, placeWord } from "@/lib/journal/values/choosing";
import { cycleMark } from "@/lib/journal/values/matrix";
import { writeMeaning } from "@/lib/journal/values/meanings";
import { closeYear } from "@/lib/journal/year/close-year";
import { contextOn, NEW_JOURNAL, testId, withPro } from "@/testing/journals";

import { backupText } from "./backup";
import { readBackup } from "./backup-reader";

/** Each makes an edit and its input from some text and a way to pick an existing record's id. */
const MOVES = [
  () => [saveAssessment, { draft: BLANK_DRAFT, replace: true }],
  (_, id) => [deleteAssessment, id("assessments")],
  (toChange, id) => [
    addReflection,
    { areaId: id("lifeAreas"), form: { ...BLANK_REFLECTION, toChange } },
  ],
  (vision, id) => [writeVision, { areaId: id("lifeAreas"), vision }],
  (word) => [placeWord, { word }],
  (text, id) => [writeMeaning, { valueId: id("values"), field: "meaning", text }],
  (_, id) => [letGo, id("values")],
  (_, id) => [cycleMark, { valueId: id("values"), areaId: id("lifeAreas") }],
  (text) => [writeAffirmation, { text }],
  (text) => [addAnchor, { kind: "places", text }],
  (title) => [addGoal, { title, horizon: 3, valueIds: [] }],
  (text, id) => [addStep, { goalId: id("goals"), text }],
  (_, id) => [tickStep, { id: id("steps"), done: true }],
  (_, id) => [deleteGoal, id("goals")],
  (text) => [writeNote, { id: testId(text.length), text }],
  (comment) => [saveReview, comment],
  (keep) => [closeYear, { year: 2026, keep, letGo: "", focus: "" }],
];

const move = fc.record({
  make: fc.constantFrom(...MOVES),
  text: fc.oneof(fc.string({ unit: "binary" }), fc.constantFrom("\uD83C", "x".repeat(201))),
  pick: fc.nat(),
  day: fc.constantFrom("2026-12-31", "2027-01-06", "2028-02-29"),
});

test("a journal reached by edits exports and imports unchanged, but for Pro", () => {
  const filled = new Set();
  fc.assert(
    fc.property(fc.array(move, { minLength: 20, maxLength: 60 }), (moves) => {
      const journal = moves.reduce((before, { make, text, pick, day }) => {
        const id = (list) => before[list][pick % before[list].length]?.id ?? testId(0);
        const [edit, input] = make(text, id);
        return { ...before, ...runEdit(before, edit, input, contextOn(day)).changes };
      }, withPro(NEW_JOURNAL));
      for (const [name, list] of Object.entries(journal)) if (list.length > 0) filled.add(name);

      const file = Buffer.from(backupText(journal, "2028-03-01T12:00:00.000Z"));
      expect(readBackup(file).journal).toEqual(withPro(journal, false));
    }),
  );
  // Every list but the answers, which sliders do not make.
  expect(filled.size).toBe(12);
});
