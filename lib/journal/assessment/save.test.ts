import {
  assessmentOn,
  contextOn,
  edited,
  NEW_JOURNAL,
  threeYears,
  withPro,
} from "@/testing/journals";

import { areasLeft, BLANK_DRAFT, withAnswer, withSlider } from "./draft";
import { latestAssessment } from "./lookups";
import { saveAssessment } from "./save";
import { answersBehind } from "./standing";
import { DEFAULT_AREAS } from "../schema/blank";

const [HEALTH] = DEFAULT_AREAS;
const scoresIn = (journal) => Object.values(latestAssessment(journal).scores);
const answered = (answers) =>
  DEFAULT_AREAS.reduce(
    (draft, area) =>
      answers.reduce((next, answer, at) => withAnswer(next, area, at, answer), draft),
    { ...BLANK_DRAFT, mode: "questions" },
  );

test("an untouched slider counts: the area's most recent score rounded half up, or 5", () => {
  const assessments = [
    assessmentOn("2026-12-01", [2.5, undefined, 0]),
    assessmentOn("2026-11-01", [9, 8.3, 9]),
  ];
  const journal = edited({ ...NEW_JOURNAL, assessments }, saveAssessment, { draft: BLANK_DRAFT });
  expect(scoresIn(journal)).toEqual([3, 8, 0, 5, 5, 5, 5, 5]);
});

test("the mode that is showing is the one saved", () => {
  const both = withSlider(answered([5, 5, 3]), HEALTH.id, 1);
  expect(scoresIn(edited(NEW_JOURNAL, saveAssessment, { draft: both }))[0]).toBe(8.3);
  const bySliders = edited(NEW_JOURNAL, saveAssessment, { draft: { ...both, mode: "slider" } });
  expect([scoresIn(bySliders)[0], bySliders.questionAnswers]).toEqual([1, []]);
});

test("an unanswered statement holds the save back", () => {
  const draft = withAnswer(answered([3, 3, 3]), HEALTH, 2, 0);
  expect(saveAssessment(NEW_JOURNAL, { draft }, contextOn())).toMatchObject({ refused: "rule" });
});

test("a second save on one day asks, then keeps the id and replaces the answers", () => {
  const first = edited(NEW_JOURNAL, saveAssessment, { draft: answered([1, 1, 1]) });
  expect(saveAssessment(first, { draft: BLANK_DRAFT }, contextOn())).toEqual({
    refused: "needsAnswer",
  });

  const second = edited(first, saveAssessment, {
    draft: withSlider(BLANK_DRAFT, HEALTH.id, 7),
    replace: true,
  });
  expect(second.assessments).toMatchObject([{ id: first.assessments[0].id, mode: "slider" }]);
  expect([scoresIn(second)[0], second.questionAnswers]).toEqual([7, []]);
  expect(
    edited(second, saveAssessment, { draft: BLANK_DRAFT }, "2027-01-07").assessments,
  ).toHaveLength(2);
});

test("without Pro the default eight are rated, whatever their flags say", () => {
  const journal = threeYears();
  const lifeAreas = journal.lifeAreas.map((area, at) => ({ ...area, active: at !== 0 }));
  const rated = (isPro) =>
    Object.keys(
      latestAssessment(
        edited(withPro({ ...journal, lifeAreas }, isPro), saveAssessment, { draft: BLANK_DRAFT }),
      ).scores,
    );
  expect(rated(false)).toEqual(DEFAULT_AREAS.map(({ id }) => id));
  expect(rated(true)).toEqual(lifeAreas.slice(1).map(({ id }) => id));
});

test("a rename never puts answers beside other statements", () => {
  const draft = answered([5, 5, 3]);
  expect(areasLeft(draft, [{ ...HEALTH, name: "HEALTH" }])).toEqual([]);
  expect(areasLeft(draft, [{ ...HEALTH, name: "Career" }])).toHaveLength(1);

  const saved = edited(NEW_JOURNAL, saveAssessment, { draft });
  const unnamedSets = saved.questionAnswers.map((answers) => ({
    ...answers,
    statementSet: undefined,
  }));
  for (const answers of [saved.questionAnswers, unnamedSets]) {
    expect(answersBehind(answers, saved.assessments[0], HEALTH.id)[0]).toEqual({
      statement: "I wake up rested on most days.",
      answer: 5,
    });
  }
});
