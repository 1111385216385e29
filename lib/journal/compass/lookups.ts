import { groupedBy, memoized } from "../collections";
import { compareInstants, doneDayOf } from "../dates";
import type { Goal, Journal, Step } from "../schema";

export type DoneDates = Pick<Step, "doneAt" | "doneLocalDate">;

const byOrder = (a: Step, b: Step): number => a.order - b.order;

export function goalById(
  journal: Pick<Journal, "goals">,
  id: string | undefined,
): Goal | undefined {
  return journal.goals.findLast((goal) => goal.id === id);
}

/** Every goal's steps, in their order. */
export const stepsByGoal = memoized((steps: Journal["steps"]) => {
  const groups = groupedBy(steps, (step) => step.goalId);
  for (const group of groups.values()) group.sort(byOrder);
  return groups;
});

const foundSteps = memoized((_: Journal["steps"]) => new Map<string, readonly Step[]>());

/** One goal's steps, in their order. A tick makes a new list, so no other goal's are sorted. */
export function stepsOf({ steps }: Pick<Journal, "steps">, goalId: string): readonly Step[] {
  const found = foundSteps(steps);
  const own = found.get(goalId) ?? steps.filter((step) => step.goalId === goalId).sort(byOrder);
  found.set(goalId, own);
  return own;
}

export function doneCount(steps: readonly Step[]): number {
  return steps.filter((step) => step.done).length;
}

/** By day and then by instant. Anything without a day is the earliest. */
export function compareDone(a: DoneDates, b: DoneDates): number {
  // Every step passes through here, and nearly all have their day stored.
  const dayOfA = a.doneLocalDate ?? doneDayOf(a) ?? "";
  const dayOfB = b.doneLocalDate ?? doneDayOf(b) ?? "";
  if (dayOfA !== dayOfB) return dayOfA < dayOfB ? -1 : 1;
  return a.doneAt && b.doneAt ? compareInstants(a.doneAt, b.doneAt) : 0;
}

const lastStepDays = memoized((steps: Journal["steps"]) => {
  const days = new Map<string, string>();
  for (const step of steps) {
    const day = step.done && doneDayOf(step);
    if (day && day > (days.get(step.goalId) ?? "")) days.set(step.goalId, day);
  }
  return days;
});

/** The day a goal was met. A done goal with no date of its own takes its last step's. */
export function goalMetOn(goal: Goal, steps: Journal["steps"]): string | undefined {
  if (goal.status === "active") return undefined;
  const own = doneDayOf(goal);
  if (own || goal.status !== "done") return own;
  return lastStepDays(steps).get(goal.id);
}

/** Whether a saved review froze this goal's title, which deleting the goal does not remove. */
export function isGoalInReview({ reviews }: Pick<Journal, "reviews">, goalId: string): boolean {
  return reviews.some(({ frozen }) => frozen?.goals.some(({ id }) => id === goalId));
}
