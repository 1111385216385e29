import { memoized } from "../collections";
import { compareInstants } from "../dates";
import { type Listing, listing } from "../listing";
import type { Goal, Journal, Step } from "../schema";
import { compareDone, type DoneDates, goalMetOn } from "./lookups";

export const GOAL_STATUSES = ["active", "done", "archived"] as const;

type GoalsAndSteps = Pick<Journal, "goals" | "steps">;

const goalIds = memoized((goals: Journal["goals"]) => new Set(goals.map((goal) => goal.id)));

/** Completed goals go by the day they were met, and the others by when they were made. */
export function listGoals(
  { goals, steps }: GoalsAndSteps,
  { status, horizon, areaId }: Pick<Goal, "status"> & Partial<Pick<Goal, "horizon" | "areaId">>,
  most?: number,
): Listing<Goal> {
  const wanted = goals.filter(
    (goal) =>
      goal.status === status &&
      (!horizon || goal.horizon === horizon) &&
      (!areaId || goal.areaId === areaId),
  );
  const met = (goal: Goal): DoneDates =>
    goal.doneLocalDate || goal.doneAt ? goal : { doneLocalDate: goalMetOn(goal, steps) };
  return status === "done"
    ? listing(wanted, (a, b) => compareDone(met(a), met(b)), most)
    : listing(wanted, (a, b) => compareInstants(a.createdAt, b.createdAt), most);
}

/** A step whose goal is gone is skipped. */
export function listDoneSteps({ goals, steps }: GoalsAndSteps, most?: number): Listing<Step> {
  const known = goalIds(goals);
  const done = steps.filter((step) => step.done && known.has(step.goalId));
  return listing(done, compareDone, most);
}
