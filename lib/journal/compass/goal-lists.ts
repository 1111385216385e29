import { compareInstants, compareText, doneDayOf } from "../dates";
import { goalMetOn, stepsByGoal } from "./lookups";
import { memoized } from "../collections";
import type { Goal, Journal, Reflection, Step } from "../schema";
import { oneLine } from "../text/one-line";

export const GOAL_STATUSES = ["active", "done", "archived"] as const;

const NO_STEPS: readonly Step[] = [];

export function stepsOf({ steps }: Pick<Journal, "steps">, goalId: string): readonly Step[] {
  return stepsByGoal(steps).get(goalId) ?? NO_STEPS;
}

export function doneCount(steps: readonly Step[]): number {
  return steps.filter((step) => step.done).length;
}

/** Active, then done, then archived; the newest first within each. */
export const goalsInOrder = memoized((goals: Journal["goals"]): readonly Goal[] =>
  [...goals]
    .reverse()
    .sort(
      (a, b) =>
        GOAL_STATUSES.indexOf(a.status) - GOAL_STATUSES.indexOf(b.status) ||
        compareInstants(b.createdAt, a.createdAt),
    ),
);

export const activeGoals = memoized((goals: Journal["goals"]): readonly Goal[] =>
  goalsInOrder(goals).filter((goal) => goal.status === "active"),
);

/** The active goal that already says what this reflection wants to change. */
export function goalFrom(
  goals: Journal["goals"],
  { areaId, toChange }: Reflection,
): Goal | undefined {
  const wish = oneLine(toChange);
  return activeGoals(goals).find((goal) => goal.areaId === areaId && goal.title === wish);
}

/** Latest day first, then latest instant. Anything without a day comes last. */
function latestDoneFirst<Item extends { doneAt?: string }>(
  items: readonly Item[],
  dayFor: (item: Item) => string | undefined,
): Item[] {
  return items
    .map((item) => ({ item, day: dayFor(item) ?? "", at: item.doneAt }))
    .sort((a, b) => compareText(a.day, b.day) || (a.at && b.at ? compareInstants(a.at, b.at) : 0))
    .map(({ item }) => item)
    .reverse();
}

type Plans = Pick<Journal, "goals" | "steps">;

/** As `memoized`, for a list that depends on both collections. */
function memoizedForGoals<Item>(
  derive: (plans: Plans) => readonly Item[],
): (plans: Plans) => readonly Item[] {
  const lookUp = memoized((goals: Plans["goals"]) =>
    memoized((steps: Plans["steps"]) => derive({ goals, steps })),
  );
  return ({ goals, steps }) => lookUp(goals)(steps);
}

export const completedGoals = memoizedForGoals(({ goals, steps }) => {
  const done = goals.filter((goal) => goal.status === "done");
  return latestDoneFirst(done, (goal) => goalMetOn(goal, steps));
});

/** A step whose goal is gone is skipped. */
export const recentSteps = memoizedForGoals(({ goals, steps }) => {
  const known = new Set(goals.map((goal) => goal.id));
  const done = steps.filter((step) => step.done && known.has(step.goalId));
  return latestDoneFirst(done, doneDayOf);
});
