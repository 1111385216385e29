import { assessmentOn, edited, NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";

import { deleteGoal } from "../compass/goals";
import type { Journal } from "../schema";
import { reviewContents, type ReviewContents, reviewsInOrder, saveReview } from "./reviews";

function newest(journal: Journal): ReviewContents {
  return reviewContents(journal, reviewsInOrder(journal.reviews)[0]);
}

const SAVED = edited(withPro(threeYears()), saveReview, " A steady month ");

test("later edits never rewrite a saved review", () => {
  const before = newest(SAVED);
  expect(SAVED.reviews.at(-1)).toMatchObject({ comment: "A steady month" });
  expect([before.goals.length, before.values.length]).toEqual([6, 7]);
  const emptied = { ...withPro(NEW_JOURNAL), reviews: SAVED.reviews };
  expect(newest(emptied)).toEqual(before);
});

test("without Pro, scores show only while their assessment is the latest", () => {
  const free = withPro(SAVED, false);
  expect(newest(free)).toEqual(newest(SAVED));
  expect(newest(free).areas[0]?.score).toBeDefined();

  const locked = { scoresLocked: true, areas: [] };
  const assessments = [...free.assessments, assessmentOn("2027-02-01", [1])];
  expect(newest({ ...free, assessments })).toMatchObject(locked);
  expect(newest({ ...free, assessments: [] })).toMatchObject(locked);
  expect(newest({ ...free, assessments, reviews: threeYears().reviews })).toMatchObject(locked);
});

test("a review that froze nothing follows its links and skips those that are gone", () => {
  const journal = withPro(threeYears());
  const { snapshot } = reviewsInOrder(journal.reviews)[0];
  const { scores } = journal.assessments.find(({ id }) => id === snapshot.assessmentId);
  const { areas, values } = newest(journal);
  expect(Object.fromEntries(areas.map(({ id, score }) => [id, score]))).toEqual(scores);
  expect(values.map(({ id }) => id)).toEqual(snapshot.chosenValueIds);

  const [gone, ...kept] = snapshot.activeGoalIds;
  const thinner = { ...edited(journal, deleteGoal, gone), assessments: [], values: [] };
  expect(newest(thinner)).toMatchObject({
    goals: kept.map((id) => ({ id })),
    areas: [],
    values: [],
    scoresLocked: false,
  });
});
