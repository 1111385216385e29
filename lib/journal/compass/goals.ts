import type { LocalTime } from "../dates";
import type { GoalDetails } from "./goal-form";
import { type DoneDates, goalById, goalMetOn } from "./lookups";
import { type Edit, needsPro, NO_CHANGE, patchRecord, refuse, withoutRecord } from "../edits/edit";
import { planOf } from "../pro/plans";
import type { Goal, Journal } from "../schema";
import { hasVisibleText } from "../text/matching";
import { oneLine } from "../text/one-line";

export const GOAL_GONE = refuse("goalGone");
export const NOT_DONE = { doneAt: undefined, doneLocalDate: undefined };

export function doneNow(now: LocalTime): DoneDates {
  return { doneAt: now.at, doneLocalDate: now.localDate };
}

export function allowsHorizon({ settings }: Journal, horizon: Goal["horizon"]): boolean {
  return planOf(settings).horizons.includes(horizon);
}

/** Names every field, so that one which the form left out is cleared. */
function tidied({ title, horizon, areaId, valueIds, targetDate }: GoalDetails): GoalDetails {
  return { title: oneLine(title), horizon, areaId, valueIds, targetDate };
}

export const addGoal: Edit<GoalDetails & Pick<Goal, "reflectionId">> = (
  journal,
  details,
  { now, newId },
) => {
  if (!hasVisibleText(details.title)) return refuse("nothingWritten");
  if (!allowsHorizon(journal, details.horizon)) return needsPro("goals");
  const goal: Goal = {
    id: newId(),
    ...tidied(details),
    reflectionId: details.reflectionId,
    status: "active",
    createdAt: now.at,
    localDate: now.localDate,
  };
  return { changes: { goals: [...journal.goals, goal] }, id: goal.id };
};

/** A longer goal that was made with Pro can still be reworded without it. */
export const reviseGoal: Edit<GoalDetails & { id: string }> = (journal, details) => {
  const goal = goalById(journal, details.id);
  if (!goal) return GOAL_GONE;
  if (!hasVisibleText(details.title)) return refuse("nothingWritten");
  if (details.horizon !== goal.horizon && !allowsHorizon(journal, details.horizon)) {
    return needsPro("goals");
  }
  return { changes: { goals: patchRecord(journal.goals, goal.id, tidied(details)) } };
};

export function reopened(
  goals: Journal["goals"],
  id: string,
  doneBefore?: Goal["doneBefore"],
): Goal[] {
  return patchRecord(goals, id, { status: "active", ...NOT_DONE, doneBefore });
}

export function completed(goals: Journal["goals"], id: string, when: DoneDates): Goal[] {
  return patchRecord(goals, id, { status: "done", ...when, doneBefore: undefined });
}

/** An edit that applies only to a goal in one of these states, so a second tap changes nothing. */
function statusChange(
  from: readonly Goal["status"][],
  change: (goal: Goal, journal: Journal, now: LocalTime) => Goal[],
): Edit<string> {
  return (journal, id, { now }) => {
    const goal = goalById(journal, id);
    if (!goal) return GOAL_GONE;
    if (!from.includes(goal.status)) return NO_CHANGE;
    return { changes: { goals: change(goal, journal, now) } };
  };
}

export const markGoalDone = statusChange(["active"], ({ id }, { goals }, now) =>
  completed(goals, id, doneNow(now)),
);

export const reopenGoal = statusChange(["done"], ({ id }, { goals }) => reopened(goals, id));

/** A goal that was met keeps that day, so it still counts in its year. */
export const archiveGoal = statusChange(["active", "done"], (goal, { goals, steps }) => {
  const met = goal.status === "done" ? { doneLocalDate: goalMetOn(goal, steps) } : NOT_DONE;
  return patchRecord(goals, goal.id, { status: "archived", ...met });
});

export const restoreGoal = statusChange(["archived"], (goal, { goals, steps }) =>
  patchRecord(goals, goal.id, { status: goalMetOn(goal, steps) ? "done" : "active" }),
);

export const deleteGoal: Edit<string> = ({ goals, steps }, id) => ({
  changes: { goals: withoutRecord(goals, id), steps: steps.filter((step) => step.goalId !== id) },
});
