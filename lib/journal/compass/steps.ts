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
import { stepsOf } from "./goal-lists";
import { allowsHorizon, completed, doneAt, GOAL_GONE, goalById, NOT_DONE, reopened } from "./goals";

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

export const addStep: Edit<Pick<Step, "goalId" | "text">> = (journal, input, { newId }) =>
  inOpenGoal(journal, input.goalId, (goal) => {
    if (!allowsHorizon(journal, goal.horizon)) return needsPro("goals");
    const order = (stepsOf(journal, goal.id).at(-1)?.order ?? -1) + 1;
    const step = { id: newId(), goalId: goal.id, text: input.text.trim(), done: false, order };
    const goals = goal.status === "done" && { goals: reopened(journal.goals, goal.id) };
    return { changes: { steps: [...journal.steps, step], ...goals } };
  });

export const tickStep: Edit<Pick<Step, "id" | "done">> = (journal, { id, done }, { now }) => {
  const step = journal.steps.find((other) => other.id === id);
  if (!step || step.done === done) return NO_CHANGE;
  return inOpenGoal(journal, step.goalId, (goal) => {
    const steps = patchRecord(journal.steps, id, { done, ...(done ? doneAt(now) : NOT_DONE) });
    if (!done) {
      const goals = goal.status === "done" && { goals: reopened(journal.goals, goal.id) };
      return { changes: { steps, ...goals } };
    }
    const isLast = stepsOf(journal, goal.id).every((other) => other.done || other === step);
    const finishes = isLast && goal.status === "active";
    const goals = finishes && { goals: completed(journal.goals, goal.id, now) };
    return { changes: { steps, ...goals }, celebrate: true };
  });
};

export const rewordStep: Edit<Pick<Step, "id" | "text">> = ({ steps }, { id, text }) => ({
  changes: { steps: patchRecord(steps, id, { text: text.trim() }) },
});

/** Never completes the goal, even if only done steps are left. */
export const deleteStep: Edit<string> = ({ steps }, id) => ({
  changes: { steps: withoutRecord(steps, id) },
});

/** Undoes `deleteStep`. A goal that was completed without this unticked step opens again. */
export const putStepBack: Edit<{ step: Step; goalWasDone: boolean }> = (
  journal,
  { step, goalWasDone },
) => {
  const goal = goalById(journal, step.goalId);
  if (!goal) return GOAL_GONE;
  const reopens = goal.status === "done" && !goalWasDone && !step.done;
  const goals = reopens && { goals: reopened(journal.goals, goal.id) };
  return { changes: { steps: [...withoutRecord(journal.steps, step.id), step], ...goals } };
};
