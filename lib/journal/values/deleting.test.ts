import { assessmentOn, edited, NEW_JOURNAL, testId } from "@/testing/journals";

import { writeNote } from "../notes/notes";
import type { Journal, Review } from "../schema";
import { letGo, placeWord } from "./choosing";
import { deletePastValue, deleteWording, reviewsKeeping } from "./deleting";
import { writeMeaning } from "./meanings";
import { removeWord } from "./own-words";
import { earlierWordings } from "./past";

const CHOSEN = edited(NEW_JOURNAL, placeWord, { word: "Slowness" }, "2026-01-01");
const valueId = CHOSEN.values[0].id;
const REWORDED = ["First", "Regretted", "Now"].reduce(
  (journal, text, at) =>
    edited(journal, writeMeaning, { valueId, field: "meaning", text }, `2026-0${at + 1}-01`),
  CHOSEN,
);
const [regretted, first] = earlierWordings(REWORDED.values[0]);

test("deleting a wording takes that one only, however often it is asked for", () => {
  const input = { valueId, wording: regretted };
  const journal = edited(edited(REWORDED, deleteWording, input), deleteWording, input);
  expect(earlierWordings(journal.values[0])).toEqual([first]);
  expect(journal.chosenValues).toEqual(REWORDED.chosenValues);
});

test("deleting a past value takes its words, marks and answers, and leaves its moments", () => {
  const assessment = assessmentOn("2026-05-01", [5]);
  const full: Journal = {
    ...edited(REWORDED, writeNote, { id: testId(1), text: "A long walk", valueId }),
    matrixCells: [{ valueId, areaId: testId(2), mark: 1 }],
    assessments: [{ ...assessment, lived: { [valueId]: 4, [testId(3)]: 2 } }],
  };
  expect(edited(full, deletePastValue, valueId)).toEqual(full);
  expect(edited(edited(full, letGo, valueId), deletePastValue, valueId)).toEqual({
    ...NEW_JOURNAL,
    notes: full.notes,
    assessments: [{ ...assessment, lived: { [testId(3)]: 2 } }],
  });
});

test("an own word that has a moment is hidden, not deleted, when it is removed", () => {
  const journal = edited(CHOSEN, writeNote, { id: testId(1), text: "A long walk", valueId });
  expect(edited(journal, removeWord, valueId, "2026-01-01").values).toMatchObject([
    { hidden: true },
  ]);
});

test("only the reviews that froze a wording are said to keep it", () => {
  const review: Review = {
    id: testId(1),
    createdAt: "2026-02-10T12:00:00Z",
    comment: "",
    snapshot: { activeGoalIds: [], doneStepCount: 0, chosenValueIds: [valueId] },
  };
  const frozen = {
    areas: [],
    goals: [],
    values: [{ id: valueId, word: "Slowness", meaning: "Regretted" }],
  };
  const journal = { ...REWORDED, reviews: [review, { ...review, id: testId(2), frozen }] };
  expect(
    [regretted, first, undefined].map((each) => reviewsKeeping(journal, valueId, each)),
  ).toEqual([1, 0, 1]);
});
