import { type Edit, needsPro, NO_CHANGE, withoutRecord } from "../edits/edit";
import { allows } from "../pro/plans";

/** Its answers go with it. Reflections and reviews are the user's words, and stay. */
export const deleteAssessment: Edit<string> = (journal, id) => {
  if (!allows(journal.settings, "history")) return needsPro("history");
  const assessments = withoutRecord(journal.assessments, id);
  if (assessments.length === journal.assessments.length) return NO_CHANGE;
  const questionAnswers = journal.questionAnswers.filter((answer) => answer.assessmentId !== id);
  const hadAnswers = questionAnswers.length < journal.questionAnswers.length;
  return { changes: hadAnswers ? { assessments, questionAnswers } : { assessments } };
};
