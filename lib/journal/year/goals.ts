import { groupedBy } from "../collections";
import { compareText } from "../dates";
import type { Goal, Step } from "../schema";
import { goalsMetIn, type OnDay, stepsDoneIn, type YearSource } from "./by-year";

/** What was done towards one goal in a year. */
export interface GoalYear {
  /** Missing for steps whose goal is gone. They were still done. */
  goal?: Goal;
  metOn?: string;
  /** In the order they were done. */
  steps: readonly OnDay<Step>[];
}

function inDayOrder<Item>(items: readonly OnDay<Item>[]): OnDay<Item>[] {
  return [...items].sort((a, b) => compareText(a.day, b.day));
}

/** The goals met, in the order they were met, and then every other goal that moved a step. */
export function goalsThatMovedIn(source: YearSource, year: number): GoalYear[] {
  const goals = new Map(source.goals.map((goal) => [goal.id, goal]));
  const steps = groupedBy(inDayOrder(stepsDoneIn(source, year)), ({ item }) =>
    goals.get(item.goalId),
  );
  const met = new Map<Goal | undefined, string>(
    inDayOrder(goalsMetIn(source, year)).map(({ item, day }) => [item, day]),
  );
  return [...new Set([...met.keys(), ...steps.keys()])].map((goal) => ({
    goal,
    metOn: met.get(goal),
    steps: steps.get(goal) ?? [],
  }));
}
