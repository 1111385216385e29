import { groupedBy, memoized } from "../collections";
import { compareInstants } from "../dates";
import type { Goal, Journal } from "../schema";
import { oneLine } from "../text/one-line";

const goalsByReflection = memoized(
  (goals: Journal["goals"]) => new Map(goals.map((goal) => [goal.reflectionId, goal])),
);

/** The goal that was made from this reflection, whatever has become of it. */
export function goalMadeFrom(goals: Journal["goals"], reflectionId: string): Goal | undefined {
  return goalsByReflection(goals).get(reflectionId);
}

/**
 * Gives each of 1.0.0's goals the reflection of its area whose "Want to change" is its title: the
 * last one written before it, or else the first after. Returns `goals` itself if it links none.
 */
export function linkGoalsToReflections({
  goals,
  reflections,
}: Pick<Journal, "goals" | "reflections">): Journal["goals"] {
  // A goal with a `localDate` was made after links were stored, so it has the link that it should.
  const isUnlinked = (goal: Goal): boolean => !goal.reflectionId && !goal.localDate;
  if (!goals.some(isUnlinked)) return goals;
  const free = reflections.filter(({ id }) => !goalMadeFrom(goals, id));
  const byTitle = groupedBy(free, ({ toChange }) => oneLine(toChange));
  const linked = goals.map((goal) => {
    if (!isUnlinked(goal)) return goal;
    const matches = (byTitle.get(goal.title) ?? [])
      .filter(({ areaId }) => areaId === goal.areaId)
      .sort((a, b) => compareInstants(a.createdAt, b.createdAt));
    const source =
      matches.findLast(({ createdAt }) => compareInstants(createdAt, goal.createdAt) <= 0) ??
      matches[0];
    return source ? { ...goal, reflectionId: source.id } : goal;
  });
  return linked.some((goal, at) => goal !== goals[at]) ? linked : goals;
}
