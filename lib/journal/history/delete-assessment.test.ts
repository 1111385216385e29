import { deletionWarning } from "@/lib/language/history";
import {
  assessmentOn,
  contextOn,
  edited,
  NEW_JOURNAL,
  threeYears,
  withPro,
} from "@/testing/journals";

import { deleteAssessment, deletionEffects } from "./delete-assessment";
import { saveReview } from "../reviews/reviews";

test("deleting an assessment takes its answers and nothing else", () => {
  const journal = withPro(threeYears());
  const [{ id }, ...others] = journal.assessments;
  const answers = journal.questionAnswers.filter(({ assessmentId }) => assessmentId !== id);
  expect(journal.questionAnswers.length - answers.length).toBe(8);
  const after = edited(journal, deleteAssessment, id);
  expect(after).toEqual({ ...journal, assessments: others, questionAnswers: answers });
  expect(deleteAssessment(after, id, contextOn())).toEqual({ changes: {} });
});

test("without Pro, the latest and one dated ahead can be deleted, and an older one cannot", () => {
  const assessments = ["2026-11-01", "2026-12-01", "2099-03-05"].map((day) =>
    assessmentOn(day, [5]),
  );
  const [older, latest, ahead] = assessments;
  const journal = { ...NEW_JOURNAL, assessments };
  expect(edited(journal, deleteAssessment, latest.id).assessments).toEqual([older, ahead]);
  expect(edited(journal, deleteAssessment, ahead.id).assessments).toEqual([older, latest]);
  expect(deleteAssessment(journal, older.id, contextOn())).toEqual({
    refused: "pro",
    feature: "history",
  });
});

test("the question names what goes and what reviews keep, and nothing that is not there", () => {
  const bare = assessmentOn("2026-12-01", [5]);
  expect(deletionWarning(deletionEffects({ ...NEW_JOURNAL, assessments: [bare] }, bare))).toBe(
    "Its scores will be gone for good.",
  );

  const sample = threeYears();
  const full = {
    ...sample.assessments[0],
    line: "Tired",
    focus: { areaId: sample.lifeAreas[0].id, want: "Sleep" },
  };
  const journal = edited({ ...sample, assessments: [full], reviews: [] }, saveReview, "");
  const [review] = journal.reviews;
  const reviews = [review, review, { ...review, frozen: undefined }];
  expect(
    deletionWarning(deletionEffects({ ...journal, reviews }, full)).split(/(?<=\.)\s+/),
  ).toEqual([
    "Its scores and answers will be gone for good.",
    "Its line for the month goes too.",
    "Its focus goes too.",
    "Your reflections stay.",
    "2 saved reviews keep their own copies of this wheel.",
    "Seeing it there will need Pro.",
    "1 saved review will lose its wheel, and keep its words.",
  ]);
});
