import { reviewTitle } from "@/lib/language/reviews";
import { assessmentOn, edited, NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";

import { deleteGoal } from "../compass/goals";
import type { Journal } from "../schema";
import { reviewContents } from "./contents";
import { latestReview, reviewsInOrder, saveReview } from "./reviews";

const TODAY = "2027-02-06";
const newest = (journal: Journal) =>
  reviewContents(journal, reviewsInOrder(journal.reviews)[0], TODAY);

const SAVED = edited(withPro(threeYears()), saveReview, " A steady month ");

test("later edits never rewrite a saved review", () => {
  const before = newest(SAVED);
  expect(SAVED.reviews.at(-1)).toMatchObject({ comment: "A steady month" });
  expect([before.goals.length, before.values.length]).toEqual([6, 7]);
  const values = SAVED.values.filter(({ custom }) => !custom);
  expect(newest({ ...withPro(NEW_JOURNAL), values, reviews: SAVED.reviews })).toEqual(before);

  const everyArea = Object.fromEntries(SAVED.lifeAreas.map(({ id }) => [id, 1]));
  const assessments = SAVED.assessments.map((each) => ({
    ...each,
    scores: { ...everyArea, ...each.scores },
  }));
  expect(newest({ ...SAVED, assessments })).toEqual(before);
});

test("without Pro, scores show only while their assessment is the latest", () => {
  const free = withPro(SAVED, false);
  expect(newest(free)).toEqual(newest(SAVED));
  expect(newest(free).wheel.state).toBe("shown");

  const locked = { state: "locked" };
  const assessments = [...free.assessments, assessmentOn("2027-02-01", [1])];
  expect(newest({ ...free, assessments }).wheel).toEqual(locked);
  expect(newest({ ...free, assessments: [] }).wheel).toEqual(locked);
  expect(newest({ ...free, assessments, reviews: threeYears().reviews }).wheel).toEqual(locked);
});

test("a review that froze nothing follows its links, and knows when its assessment is gone", () => {
  const journal = withPro(threeYears());
  const { snapshot } = reviewsInOrder(journal.reviews)[0];
  const { scores } = journal.assessments.find(({ id }) => id === snapshot.assessmentId);
  const { wheel, values } = newest(journal);
  expect(Object.fromEntries(wheel.slices.map(({ id, score }) => [id, score]))).toEqual(scores);
  expect(values.map(({ id }) => id)).toEqual(snapshot.chosenValueIds);

  const [gone, ...kept] = snapshot.activeGoalIds;
  const thinner = { ...edited(journal, deleteGoal, gone), assessments: [], values: [] };
  expect(newest(thinner)).toMatchObject({
    goals: kept.map((id) => ({ id })),
    wheel: { state: "gone" },
    values: [],
  });
  expect(newest(edited(NEW_JOURNAL, saveReview, "")).wheel).toEqual({ state: "none" });
});

test("nothing that a wrong clock dated becomes a review's wheel, or the latest review", () => {
  const assessments = [...SAVED.assessments, assessmentOn("2099-03-05", [1])];
  const misdated = edited({ ...SAVED, assessments }, saveReview, "Ahead", "2099-03-05");
  const { reviews } = edited(misdated, saveReview, "Now", TODAY);
  expect(latestReview(reviews, TODAY)).toMatchObject({
    comment: "Now",
    frozen: { assessedOn: "2026-12-20" },
  });
});

test("two reviews on one day have different titles", () => {
  const titles = ({ reviews }: Journal) => reviews.map((review) => reviewTitle(review, reviews));
  const one = edited(NEW_JOURNAL, saveReview, "");
  expect(titles(one)).toEqual(["Review of 6 Jan 2027"]);
  expect(titles(edited(one, saveReview, ""))).toEqual([
    "Review of 6 Jan 2027 (1 of 2)",
    "Review of 6 Jan 2027 (2 of 2)",
  ]);
});
