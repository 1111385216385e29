import { groupedBy, memoized } from "../collections";
import { compareText, doneDayOf } from "../dates";
import type { Goal, Journal } from "../schema";

/** Each goal's steps, in their order. */
export const stepsByGoal = memoized((steps: Journal["steps"]) => {
  const groups = groupedBy(steps, (step) => step.goalId);
  for (const group of groups.values()) group.sort((a, b) => a.order - b.order);
  return groups;
});

/** The day a goal was met. A done goal with no date of its own takes its last step's. */
export function goalMetOn(goal: Goal, steps: Journal["steps"]): string | undefined {
  if (goal.status === "active") return undefined;
  const own = doneDayOf(goal);
  if (own || goal.status !== "done") return own;
  const days = (stepsByGoal(steps).get(goal.id) ?? []).flatMap((step) =>
    step.done ? (doneDayOf(step) ?? []) : [],
  );
  return days.sort(compareText).at(-1);
}
