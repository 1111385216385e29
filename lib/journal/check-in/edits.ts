import { assessmentById } from "../assessment/lookups";
import type { GoalDetails } from "../compass/goal-form";
import { addGoal, doneNow, NOT_DONE } from "../compass/goals";
import { type Edit, type EditResult, NO_CHANGE, patchRecord, refuse } from "../edits/edit";
import type { Assessment, Focus, Journal } from "../schema";
import type { FocusForm } from "./focus-form";
import { hasVisibleText } from "../text/matching";
import { oneLine } from "../text/one-line";
import { choiceOf } from "../values/lookups";

// What the user wrote round an assessment. None of it needs Pro, however old the assessment is.

function onAssessment(
  journal: Journal,
  id: string,
  patch: (assessment: Assessment) => Partial<Assessment>,
): EditResult {
  const assessment = assessmentById(journal, id);
  if (!assessment) return refuse("assessmentGone");
  return { changes: { assessments: patchRecord(journal.assessments, id, patch(assessment)) } };
}

function withFocusPatch(journal: Journal, id: string, patch: Partial<Focus>): Partial<Journal> {
  const focus = assessmentById(journal, id)?.focus;
  if (!focus) return {};
  return { assessments: patchRecord(journal.assessments, id, { focus: { ...focus, ...patch } }) };
}

/** An empty line removes it. */
export const writeLine: Edit<{ id: string; line: string }> = (journal, { id, line }) =>
  onAssessment(journal, id, () => ({ line: hasVisibleText(line) ? oneLine(line) : undefined }));

/** Rewording keeps the tick, the goal and how it went. In another area it is a new focus. */
export const setFocus: Edit<{ id: string; form: FocusForm }> = (journal, { id, form }) =>
  onAssessment(journal, id, ({ focus }) => {
    const { areaId, want = "", hopedScore, goalId } = form;
    const text = oneLine(form.step);
    const same = focus?.areaId === areaId ? focus : undefined;
    const ticked = same || focus?.step?.text === text ? focus?.step : undefined;
    const step = hasVisibleText(text) ? { done: false, ...ticked, text } : undefined;
    return { focus: { goalId, ...same, areaId, want: want.trim(), hopedScore, step } };
  });

/** A goal that was made from it stays. */
export const deleteFocus: Edit<string> = (journal, id) =>
  onAssessment(journal, id, () => ({ focus: undefined }));

export const tickFocusStep: Edit<{ id: string; done: boolean }> = (journal, input, { now }) => {
  const { id, done } = input;
  const before = assessmentById(journal, id)?.focus?.step;
  if (!before || before.done === done) return NO_CHANGE;
  const step = { ...before, done, ...(done ? doneNow(now) : NOT_DONE) };
  return { changes: withFocusPatch(journal, id, { step }), celebrate: done };
};

export const sayHowItWent: Edit<{ id: string } & Pick<Focus, "outcome">> = (
  journal,
  { id, outcome },
) => ({ changes: withFocusPatch(journal, id, { outcome }) });

/** The focus keeps its own step. As the goal's only one, ticking it would complete the goal. */
export const makeFocusAGoal: Edit<{ id: string; goal: GoalDetails }> = (
  journal,
  { id, goal },
  context,
) => {
  const added = addGoal(journal, goal, context);
  if ("refused" in added) return added;
  const linked = withFocusPatch(journal, id, { goalId: added.id });
  return { ...added, changes: { ...added.changes, ...linked } };
};

/** Without `closeness`, the answer is taken back. A value that was let go gets no new answer. */
export const sayHowLived: Edit<{ id: string; valueId: string; closeness?: number }> = (
  journal,
  { id, valueId, closeness },
) => {
  const { [valueId]: before, ...others } = assessmentById(journal, id)?.lived ?? {};
  if (before === undefined && !choiceOf(journal, valueId)) return refuse("valueLetGo");
  const lived = closeness === undefined ? others : { ...others, [valueId]: closeness };
  return onAssessment(journal, id, () => ({
    lived: Object.keys(lived).length > 0 ? lived : undefined,
  }));
};
