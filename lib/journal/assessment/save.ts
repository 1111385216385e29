import { areasLeft, type AssessmentDraft, draftScore, givenTo, hasScores } from "./draft";
import { type AssessmentForm, assessmentForm, type Occasion } from "./form";
import { isRatableDay, occasionNeedsPro } from "./limits";
import { assessmentById, assessmentOfDay, isAhead } from "./lookups";
import { isHardMonth } from "../check-in/lookups";
import { compareInstants, type LocalTime } from "../dates";
import { type Edit, needsPro, NO_CHANGE, patchRecord, refuse, withoutRecord } from "../edits/edit";
import type { Assessment, Journal, QuestionAnswer } from "../schema";

interface SaveInput extends Occasion {
  draft: AssessmentDraft;
  /** The user agreed to replace the assessment of that day. */
  replace?: boolean;
}

/** Adds an assessment. Replacing or correcting one changes only what the user touched. */
export const saveAssessment: Edit<SaveInput> = (journal, input, { now, newId }) => {
  const { draft, edit, replace } = input;
  const today = now.localDate;
  const date = edit === undefined ? (input.date ?? today) : draft.movedTo;
  if (date !== undefined && !isRatableDay(date, today)) return refuse("dayOutOfRange");
  const form = assessmentForm(journal, input, today);
  if (!form) return refuse("assessmentGone");
  if (occasionNeedsPro(journal, { date, edit }, today)) return needsPro("history");
  if (areasLeft(draft, form.areas).length > 0) return refuse("statementsLeft");
  if (edit && date && isDayTaken(journal, edit, date, today)) return refuse("dayTaken");
  const { existing } = form;
  if (existing && !edit && !replace) return { refused: "needsAnswer" };

  const id = existing?.id ?? newId();
  const localDate = date ?? form.date;
  const scores = { ...existing?.scores, ...scoresOn(form, draft) };
  const questionAnswers = answersAfter(journal, id, form, draft);
  const answered = questionAnswers.filter(({ assessmentId }) => assessmentId === id).length;
  const mode = modeOf(answered, Object.keys(scores).length) ?? draft.mode;
  const assessments = existing
    ? patchRecord(journal.assessments, id, {
        scores,
        ...(hasScores(draft) && { mode }),
        ...(edit && date && movedTo(date, existing, now)),
        ...(localDate >= today && { ratedAt: now.at }),
      })
    : [...journal.assessments, { id, createdAt: now.at, localDate, mode, scores }];
  return {
    changes: {
      assessments,
      ...(questionAnswers !== journal.questionAnswers && { questionAnswers }),
    },
    id,
    celebrate: !edit && (isHardMonth({ scores }) ? "quietly" : true),
  };
};

/** Whether another assessment has the day to which this one would move. */
export function isDayTaken(
  { assessments }: Pick<Journal, "assessments">,
  id: string,
  date: string,
  today: string,
): boolean {
  return assessmentOfDay(withoutRecord(assessments, id), date, today) !== undefined;
}

/** Brings back an assessment that a wrong clock dated ahead. It needs no Pro. */
export const moveToToday: Edit<string> = (journal, id, { now }) => {
  const today = now.localDate;
  const assessment = assessmentById(journal, id);
  if (!assessment || !isAhead(assessment, today)) return NO_CHANGE;
  if (isDayTaken(journal, id, today, today)) return refuse("dayTaken");
  const moved = movedTo(today, assessment, now);
  return { changes: { assessments: patchRecord(journal.assessments, id, moved) } };
};

/** A wrong clock stamped the times too, and they must not stay in the future. */
function movedTo(
  localDate: string,
  { createdAt }: Assessment,
  now: LocalTime,
): Partial<Assessment> {
  const isStampedAhead = compareInstants(createdAt, now.at) > 0;
  return { localDate, createdAt: isStampedAhead ? now.at : createdAt, ratedAt: undefined };
}

/** The one way in which every score was given, if they were not mixed. */
function modeOf(answered: number, rated: number): Assessment["mode"] | undefined {
  if (answered === 0) return "slider";
  return answered >= rated ? "questions" : undefined;
}

function scoresOn({ areas }: AssessmentForm, draft: AssessmentDraft): Assessment["scores"] {
  return Object.fromEntries(
    areas.flatMap((area) => {
      const score = draftScore(draft, area);
      return score === undefined ? [] : [[area.id, score]];
    }),
  );
}

/** An area that was rated afresh loses its old answers. Every other keeps them. */
function answersAfter(
  { questionAnswers }: Journal,
  assessmentId: string,
  { areas }: AssessmentForm,
  draft: AssessmentDraft,
): Journal["questionAnswers"] {
  const rated = areas.filter((area) => givenTo(draft, area));
  const kept = questionAnswers.filter(
    (old) => old.assessmentId !== assessmentId || !rated.some(({ id }) => id === old.areaId),
  );
  const added = rated.flatMap((area): QuestionAnswer[] => {
    const answers = givenTo(draft, area)?.answers;
    return answers
      ? [{ assessmentId, areaId: area.id, answers, statementSet: area.statements }]
      : [];
  });
  const changed = added.length > 0 || kept.length < questionAnswers.length;
  return changed ? [...kept, ...added] : questionAnswers;
}
