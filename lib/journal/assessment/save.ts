import { statementsFor } from "@/lib/content/statements";

import { activeAreas } from "../areas/lookups";
import { dayOf } from "../dates";
import { answersIn, areasLeft, type AssessmentDraft, mostRecentScores, sliderScore } from "./draft";
import { assessmentsInOrder } from "./lookups";
import { type Edit, patchRecord, refuse } from "../edits/edit";
import type { QuestionAnswer } from "../schema";
import { scoreFromAnswers } from "../wheel/scores";

/** Saves the mode that is showing. Today's assessment is replaced only when asked, and keeps its id. */
export const saveAssessment: Edit<{ draft: AssessmentDraft; replace?: boolean }> = (
  journal,
  { draft, replace },
  { now, newId },
) => {
  const areas = activeAreas(journal);
  if (areasLeft(draft, areas).length > 0) return refuse("statementsLeft");
  const todays = assessmentsInOrder(journal.assessments).findLast(
    (assessment) => dayOf(assessment) === now.localDate,
  );
  if (todays && !replace) return { refused: "needsAnswer" };

  const id = todays?.id ?? newId();
  const { mode } = draft;
  const recent = mostRecentScores(journal.assessments);
  const scores = Object.fromEntries(
    areas.map((area) => [
      area.id,
      mode === "slider"
        ? sliderScore(draft, area.id, recent)
        : scoreFromAnswers(answersIn(draft, area)),
    ]),
  );
  const rating = { localDate: now.localDate, mode, scores };
  const assessments = todays
    ? patchRecord(journal.assessments, id, rating)
    : [...journal.assessments, { id, createdAt: now.at, ...rating }];

  const answers = (mode === "questions" ? areas : []).map((area): QuestionAnswer => ({
    assessmentId: id,
    areaId: area.id,
    answers: answersIn(draft, area),
    statementSet: statementsFor(area.name).id,
  }));
  const others = journal.questionAnswers.filter(({ assessmentId }) => assessmentId !== id);
  const answersChanged = answers.length > 0 || others.length < journal.questionAnswers.length;
  return {
    changes: { assessments, ...(answersChanged && { questionAnswers: [...others, ...answers] }) },
    id,
    celebrate: true,
  };
};
