import { assessmentById, isAhead, mayOpenAssessment } from "../assessment/lookups";
import { type Edit, needsPro, NO_CHANGE, withoutRecord } from "../edits/edit";
import { allows } from "../pro/plans";
import type { Assessment, Journal } from "../schema";
import { reflectionsWith } from "./reflections";
import { hasText } from "../schema/fields";

/** Without Pro: the latest, and any that is dated ahead. */
export function mayDelete(journal: Journal, assessment: Assessment, today: string): boolean {
  return mayOpenAssessment(journal, assessment.id, today) || isAhead(assessment, today);
}

/** What goes with an assessment besides its scores, and what is left. */
export interface DeletionEffects {
  answersGo: boolean;
  lineGoes: boolean;
  focusGoes: boolean;
  reflectionsStay: boolean;
  reviewsKeepingWheel: number;
  /** Without Pro, a review shows only the latest assessment's wheel. */
  keptWheelLocks: boolean;
  /** Those that froze nothing, and so show the assessment itself. */
  reviewsLosingWheel: number;
}

export function deletionEffects(
  journal: Journal,
  { id, line, focus }: Assessment,
): DeletionEffects {
  const reviews = journal.reviews.filter(({ snapshot }) => snapshot.assessmentId === id);
  const reviewsKeepingWheel = reviews.filter(({ frozen }) => frozen).length;
  return {
    answersGo: journal.questionAnswers.some(({ assessmentId }) => assessmentId === id),
    lineGoes: hasText(line),
    focusGoes: focus !== undefined,
    reflectionsStay: reflectionsWith(journal, id).length > 0,
    reviewsKeepingWheel,
    keptWheelLocks: reviewsKeepingWheel > 0 && !allows(journal.settings, "history"),
    reviewsLosingWheel: reviews.length - reviewsKeepingWheel,
  };
}

/** Its answers go with it. Reflections and reviews are the user's words, and stay. */
export const deleteAssessment: Edit<string> = (journal, id, { now }) => {
  const assessment = assessmentById(journal, id);
  if (!assessment) return NO_CHANGE;
  if (!mayDelete(journal, assessment, now.localDate)) return needsPro("history");
  const assessments = withoutRecord(journal.assessments, id);
  const questionAnswers = journal.questionAnswers.filter((answer) => answer.assessmentId !== id);
  const hadAnswers = questionAnswers.length < journal.questionAnswers.length;
  return { changes: hadAnswers ? { assessments, questionAnswers } : { assessments } };
};
