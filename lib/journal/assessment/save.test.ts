import fc from "fast-check";

import {
  assessmentOn,
  contextOn,
  edited,
  NEW_JOURNAL,
  threeYears,
  withPro,
} from "@/testing/journals";

import { answersBehind } from "./answers";
import { areasLeft, BLANK_DRAFT, draftScore, withAnswer, withSlider } from "./draft";
import { assessmentForm } from "./form";
import { latestAssessment } from "./lookups";
import { moveToToday, saveAssessment } from "./save";
import { changeArea, removeArea } from "../areas/edits";
import { scoreFromAnswers } from "../wheel/scores";

const TODAY = "2027-01-06";
const formOf = (journal, occasion = {}, hide = false) =>
  assessmentForm(journal, occasion, TODAY, hide);
const AREAS = formOf(NEW_JOURNAL).areas;
const [HEALTH, CAREER, FINANCES] = AREAS;
const QUESTIONS = { ...BLANK_DRAFT, mode: "questions" };

const holding = (...assessments) => ({ ...NEW_JOURNAL, assessments });
const saved = (journal, draft, more = {}, day = TODAY) =>
  edited(journal, saveAssessment, { draft, ...more }, day);
const attempt = (journal, draft, more = {}) =>
  saveAssessment(journal, { draft, ...more }, contextOn());
const scoresIn = (journal, day = TODAY) => Object.values(latestAssessment(journal, day).scores);
const answered = (answers, areas = AREAS, start = QUESTIONS) =>
  areas.reduce(
    (draft, area) =>
      answers.reduce((next, answer, at) => withAnswer(next, area, at, answer), draft),
    start,
  );
const slid = (score, areas, start = BLANK_DRAFT) =>
  areas.reduce((draft, { id }) => withSlider(draft, id, score), start);

describe("a new assessment", () => {
  test("an untouched slider counts: the area's most recent score as it was, or 5", () => {
    const journal = holding(
      assessmentOn("2026-12-01", [2.5, undefined, 0]),
      assessmentOn("2026-11-01", [9, 8.3, 9]),
    );
    expect(scoresIn(saved(journal, BLANK_DRAFT))).toEqual([2.5, 8.3, 0, 5, 5, 5, 5, 5]);
  });

  test.each(["slider", "questions"])(
    "four answered and four slid are all saved from %s",
    (mode) => {
      const draft = slid(2, AREAS.slice(4), answered([5, 5, 3], AREAS.slice(0, 4)));
      const journal = saved(NEW_JOURNAL, { ...draft, mode });
      expect(scoresIn(journal)).toEqual([8.3, 8.3, 8.3, 8.3, 2, 2, 2, 2]);
      expect(journal.questionAnswers).toHaveLength(4);
    },
  );

  test("an area answered and then slid is saved as the mode shows it", () => {
    const both = slid(1, [HEALTH], answered([5, 5, 3]));
    expect(scoresIn(saved(NEW_JOURNAL, both))[0]).toBe(8.3);
    const bySliders = saved(NEW_JOURNAL, { ...both, mode: "slider" });
    expect([scoresIn(bySliders)[0], bySliders.questionAnswers.length]).toEqual([1, 7]);
  });

  test("answers given after a slider was moved stay through a change of mode", () => {
    const draft = answered([5, 5, 3], [HEALTH], slid(2, [HEALTH]));
    const journal = saved(NEW_JOURNAL, draft);
    expect([scoresIn(journal)[0], journal.questionAnswers.length]).toEqual([8.3, 1]);
  });

  test("the stored mode is how the scores were given, whichever was showing", () => {
    const modeAfter = (draft) => saved(NEW_JOURNAL, draft).assessments[0].mode;
    expect(modeAfter(slid(2, AREAS, QUESTIONS))).toBe("slider");
    expect(modeAfter(answered([5, 5, 3], AREAS, BLANK_DRAFT))).toBe("questions");
  });

  test("an unanswered statement holds the save back", () => {
    const draft = withAnswer(answered([3, 3, 3]), HEALTH, 2, 0);
    expect(attempt(NEW_JOURNAL, draft)).toMatchObject({ code: "statementsLeft" });
  });

  test("while last time's scores are hidden, no area has one until it is touched", () => {
    const { areas } = formOf(holding(assessmentOn("2026-12-01", [9, 8])), {}, true);
    expect(areas.filter(({ previous }) => previous !== undefined)).toEqual([]);
    expect(areasLeft(slid(3, [HEALTH]), areas)).toHaveLength(7);
  });

  test("without Pro the default eight are rated, whatever their flags say", () => {
    const journal = threeYears();
    const lifeAreas = journal.lifeAreas.map((area, at) => ({ ...area, active: at !== 0 }));
    const rated = (isPro) =>
      Object.keys(
        saved(withPro({ ...journal, lifeAreas }, isPro), BLANK_DRAFT).assessments.at(-1).scores,
      );
    expect(rated(false)).toEqual(AREAS.map(({ id }) => id));
    expect(rated(true)).toEqual(lifeAreas.slice(1).map(({ id }) => id));
  });
});

describe("a second assessment on one day", () => {
  const first = saved(NEW_JOURNAL, answered([5, 5, 3]));

  test("asks, and then changes only what was touched", () => {
    const withLine = { ...first, assessments: [{ ...first.assessments[0], line: "Busy" }] };
    expect(attempt(withLine, BLANK_DRAFT)).toEqual({ refused: "needsAnswer" });
    const second = saved(withLine, slid(7, [CAREER]), { replace: true });
    expect(second.assessments).toMatchObject([{ id: first.assessments[0].id, line: "Busy" }]);
    expect(scoresIn(second)).toEqual([8.3, 7, 8.3, 8.3, 8.3, 8.3, 8.3, 8.3]);
    expect(second.questionAnswers).toEqual(first.questionAnswers.filter((_, at) => at !== 1));
    expect(saved(second, BLANK_DRAFT, {}, "2027-01-07").assessments).toHaveLength(2);
  });

  test("may answer the statements of one area alone", () => {
    const second = saved(first, answered([1, 1, 2], [HEALTH]), { replace: true });
    expect([scoresIn(second).slice(0, 2), second.questionAnswers.length]).toEqual([[0.8, 8.3], 8]);
  });

  test("keeps the score of an area that has left the wheel", () => {
    const rated = withPro(saved(NEW_JOURNAL, slid(10, [FINANCES])));
    const replacement = { name: "Garden", color: "#7D8DA3" };
    const swapped = edited(rated, removeArea, { id: FINANCES.id, replacement });
    expect(scoresIn(saved(swapped, BLANK_DRAFT, { replace: true }))).toEqual([
      5, 5, 10, 5, 5, 5, 5, 5, 5,
    ]);
  });

  test("replaces the one dated tomorrow, after flying west", () => {
    const london = holding(assessmentOn("2027-01-07", [3]));
    expect(attempt(london, BLANK_DRAFT)).toEqual({ refused: "needsAnswer" });
    const { assessments } = saved(london, slid(9, [HEALTH]), { replace: true });
    expect(assessments).toMatchObject([{ scores: { [HEALTH.id]: 9 } }]);
  });
});

describe("an assessment dated ahead", () => {
  const ahead = assessmentOn("2099-03-05", [1, 1]);

  test("gives no starting scores, and makes way for today's", () => {
    expect(scoresIn(saved(holding(ahead), BLANK_DRAFT))).toEqual(Array(8).fill(5));
  });

  test("moves to today without Pro, unless today has its own", () => {
    expect(edited(holding(ahead), moveToToday, ahead.id).assessments).toEqual([
      { ...ahead, localDate: TODAY, createdAt: contextOn().now.at },
    ]);
    const taken = holding(ahead, assessmentOn(TODAY, [5]));
    expect(moveToToday(taken, ahead.id, contextOn())).toMatchObject({ code: "dayTaken" });
  });
});

describe("earlier wheels and corrections", () => {
  const [october, december] = [
    assessmentOn("2026-10-05", [2, 3]),
    assessmentOn("2026-12-05", [8, 9]),
  ];
  const free = holding(october, december);
  const pro = withPro(free);
  const movingTo = (movedTo) => ({ ...BLANK_DRAFT, movedTo });

  test("an earlier wheel starts from the scores before it, which need Pro", () => {
    const starts = (journal) => formOf(journal, { date: "2026-11-05" }).areas[0];
    expect(starts(pro)).toMatchObject({ start: 2, previous: 2 });
    expect(starts(free)).toMatchObject({ start: 5, previous: undefined });
    const added = saved(pro, BLANK_DRAFT, { date: "2024-02-29" });
    expect(added.assessments.at(-1).localDate).toBe("2024-02-29");
    expect(latestAssessment(added, TODAY)).toBe(december);
  });

  test.each(["1969-12-31", "2027-01-07", "2025-02-29", "soon"])("%s is no day to rate", (date) => {
    expect(attempt(pro, BLANK_DRAFT, { date })).toMatchObject({ code: "dayOutOfRange" });
    expect(attempt(pro, movingTo(date), { edit: october.id })).toMatchObject({
      code: "dayOutOfRange",
    });
  });

  test("a new one on a taken day asks to replace, and a correction cannot move onto one", () => {
    expect(attempt(pro, BLANK_DRAFT, { date: "2026-10-05" })).toEqual({ refused: "needsAnswer" });
    expect(attempt(pro, movingTo("2026-12-05"), { edit: october.id })).toMatchObject({
      code: "dayTaken",
    });
  });

  test("a correction changes what was touched, and rates no other area", () => {
    const { assessments } = saved(pro, slid(4, [CAREER], movingTo("2026-09-30")), {
      edit: october.id,
    });
    expect(assessments).toEqual([
      { ...october, localDate: "2026-09-30", scores: { [HEALTH.id]: 2, [CAREER.id]: 4 } },
      december,
    ]);
  });

  test("a correction starts from the answers that were given", () => {
    const journal = saved(NEW_JOURNAL, answered([5, 5, 3]));
    const edit = journal.assessments[0].id;
    const corrected = saved(
      journal,
      withAnswer(QUESTIONS, formOf(journal, { edit }).areas[0], 2, 5),
      { edit },
    );
    expect(scoresIn(corrected).slice(0, 2)).toEqual([10, 8.3]);
  });

  test.each([
    ["corrects the latest", BLANK_DRAFT, { edit: december.id }, undefined],
    ["moves the latest a little", movingTo("2026-10-06"), { edit: december.id }, undefined],
    ["adds a missed month", BLANK_DRAFT, { date: "2026-11-05" }, undefined],
    ["cannot correct an older one", BLANK_DRAFT, { edit: october.id }, "pro"],
    ["cannot move the latest behind it", movingTo("2026-10-04"), { edit: december.id }, "pro"],
    ["cannot replace an older one", BLANK_DRAFT, { date: "2026-10-05", replace: true }, "pro"],
  ])("a free user %s", (_, draft, occasion, refused) => {
    expect(attempt(free, draft, occasion).refused).toBe(refused);
  });
});

test("a rename keeps a draft's answers, and other statements never stand beside them", () => {
  const draft = answered([5, 5, 3]);
  const renamed = (journal, general) =>
    edited(withPro(journal), changeArea, { ...HEALTH, name: "Body", general, confirmed: true });
  expect(areasLeft(draft, formOf(renamed(NEW_JOURNAL)).areas)).toEqual([]);
  expect(areasLeft(draft, formOf(renamed(NEW_JOURNAL, true)).areas)).toHaveLength(1);

  const journal = renamed(saved(NEW_JOURNAL, draft), true);
  const [assessment] = journal.assessments;
  expect(formOf(journal, { edit: assessment.id }).areas[0].statements).toBe("health");
  const unnamed = journal.questionAnswers.map((given) => ({ ...given, statementSet: undefined }));
  expect(answersBehind(unnamed, assessment, HEALTH.id)).toEqual({
    set: "health",
    answers: [5, 5, 3],
  });
});

test("Save stores what the form showed, leaves the rest alone, and keeps answers true", () => {
  const touch = fc.record({
    at: fc.nat(7),
    score: fc.nat(10),
    answers: fc.option(fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 3 })),
  });
  const sitting = fc.record({
    mode: fc.constantFrom("slider", "questions"),
    date: fc.constantFrom(TODAY, "2026-12-01", undefined),
    touches: fc.array(touch),
  });
  fc.assert(
    fc.property(fc.array(sitting, { maxLength: 6 }), (sittings) => {
      let journal = withPro(saved(NEW_JOURNAL, answered([5, 5, 3])));
      for (const { mode, date, touches } of sittings) {
        const occasion = date ? { date } : { edit: journal.assessments[0].id };
        const { areas, existing } = formOf(journal, occasion);
        const draft = touches.reduce(
          (next, { at, score, answers }) =>
            answers ? answered(answers, [areas[at]], next) : slid(score, [areas[at]], next),
          { ...BLANK_DRAFT, mode },
        );
        if (areasLeft(draft, areas).length > 0) continue;
        journal = saved(journal, draft, { ...occasion, replace: true });
        const stored = formOf(journal, occasion).existing;
        for (const [at, area] of areas.entries()) {
          const score = stored.scores[area.id];
          const given = answersBehind(journal.questionAnswers, stored, area.id);
          expect(score).toBe(draftScore(draft, area));
          if (given) expect(scoreFromAnswers(given.answers)).toBe(score);
          if (existing && touches.every((one) => one.at !== at))
            expect(score).toBe(existing.scores[area.id]);
        }
      }
    }),
  );
});
