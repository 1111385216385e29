import { doneDayOf } from "../dates";
import {
  type Edit,
  type EditResult,
  needsPro,
  NO_CHANGE,
  patchRecord,
  refuse,
  withoutRecord,
} from "../edits/edit";
import type { Goal, Journal, Step } from "../schema";
import { allowsHorizon, completed, doneNow, GOAL_GONE, NOT_DONE, reopened } from "./goals";
import { compareDone, type DoneDates, goalById, goalMetOn, stepsOf } from "./lookups";
import { hasVisibleText } from "../text/matching";

/** An archived goal is kept as it was left. */
function inOpenGoal(
  journal: Journal,
  goalId: string | undefined,
  change: (goal: Goal) => EditResult,
): EditResult {
  const goal = goalById(journal, goalId);
  if (!goal) return GOAL_GONE;
  if (goal.status === "archived") return refuse("goalArchived");
  return change(goal);
}

function onStep(
  journal: Journal,
  id: string,
  change: (step: Step, goal: Goal) => EditResult,
): EditResult {
  const step = journal.steps.findLast((other) => other.id === id);
  return step ? inOpenGoal(journal, step.goalId, (goal) => change(step, goal)) : NO_CHANGE;
}

export const addStep: Edit<Pick<Step, "goalId" | "text">> = (journal, input, { newId }) =>
  inOpenGoal(journal, input.goalId, (goal) => {
    if (!hasVisibleText(input.text)) return refuse("nothingWritten");
    if (!allowsHorizon(journal, goal.horizon)) return needsPro("goals");
    const others = stepsOf(journal, goal.id);
    const order = (others.at(-1)?.order ?? -1) + 1;
    const step = { id: newId(), goalId: goal.id, text: input.text.trim(), done: false, order };
    const steps = [...journal.steps, step];
    if (goal.status !== "done") return { changes: { steps } };
    const doneBefore = {
      doneAt: goal.doneAt,
      doneLocalDate: goalMetOn(goal, journal.steps),
      untickedStepIds: others.filter(({ done }) => !done).map(({ id }) => id),
    };
    return { changes: { steps, goals: reopened(journal.goals, goal.id, doneBefore) } };
  });

export const tickStep: Edit<Pick<Step, "id" | "done">> = (journal, { id, done }, { now }) =>
  onStep(journal, id, (step, goal) => {
    if (step.done === done) return NO_CHANGE;
    const steps = patchRecord(journal.steps, id, { done, ...(done ? doneNow(now) : NOT_DONE) });
    if (!done) {
      const goals = goal.status === "done" && { goals: reopened(journal.goals, goal.id) };
      return { changes: { steps, ...goals } };
    }
    const isLast = stepsOf(journal, goal.id).every((other) => other.done || other === step);
    const finishes = isLast && goal.status === "active";
    const goals = finishes && { goals: completed(journal.goals, goal.id, doneNow(now)) };
    return { changes: { steps, ...goals }, celebrate: true };
  });

export const rewordStep: Edit<Pick<Step, "id" | "text">> = (journal, { id, text }) =>
  onStep(journal, id, () =>
    hasVisibleText(text)
      ? { changes: { steps: patchRecord(journal.steps, id, { text: text.trim() }) } }
      : refuse("nothingWritten"),
  );

/** One place up (-1) or down (1). All are renumbered, since a backup may hold equal orders. */
export const moveStep: Edit<{ id: string; by: -1 | 1 }> = (journal, { id, by }) =>
  onStep(journal, id, (_, goal) => {
    const ids = stepsOf(journal, goal.id).map((step) => step.id);
    const from = ids.indexOf(id);
    if (ids[from + by] === undefined) return NO_CHANGE;
    ids.splice(from + by, 0, ...ids.splice(from, 1));
    const steps = journal.steps.map((step) => {
      const order = step.goalId === goal.id ? ids.indexOf(step.id) : step.order;
      return order === step.order ? step : { ...step, order };
    });
    return { changes: { steps } };
  });

/** When an active goal with only these steps was met, if nothing is left to do. */
function metWith({ status, doneBefore }: Goal, steps: readonly Step[]): DoneDates | undefined {
  const isLeft = ({ id, done }: Step): boolean =>
    !done && !doneBefore?.untickedStepIds.includes(id);
  if (status !== "active" || steps.some(isLeft)) return undefined;
  const dates = [...steps.filter(({ done }) => done), ...(doneBefore ? [doneBefore] : [])];
  const last = dates.sort(compareDone).at(-1);
  return last && { doneAt: last.doneAt, doneLocalDate: doneDayOf(last) };
}

/** A goal with nothing left to do is done as of its last step, or as it was before it reopened. */
export const deleteStep: Edit<string> = (journal, id) =>
  onStep(journal, id, (_, goal) => {
    const met = metWith(goal, withoutRecord(stepsOf(journal, goal.id), id));
    const goals = met && { goals: completed(journal.goals, goal.id, met) };
    return { changes: { steps: withoutRecord(journal.steps, id), ...goals } };
  });

/** Undoes `deleteStep`. A goal that was completed without this step opens again. */
export const putStepBack: Edit<{ step: Step; goalBefore: Goal }> = (
  journal,
  { step, goalBefore },
) =>
  inOpenGoal(journal, step.goalId, (goal) => {
    const reopens = goal.status === "done" && goalBefore.status === "active";
    const goals = reopens && { goals: reopened(journal.goals, goal.id, goalBefore.doneBefore) };
    return { changes: { steps: [...withoutRecord(journal.steps, step.id), step], ...goals } };
  });
