import type { Goal, Journal, Step } from "@/lib/journal/schema";

import { NEW_JOURNAL, testId } from "./journals";

export const GOAL_ID = testId(1);

/** A new journal with one goal, "Run 5 km", and these steps, none of them done. */
export function withGoal(steps: readonly string[], goal: Partial<Goal> = {}): Journal {
  return {
    ...NEW_JOURNAL,
    goals: [
      {
        id: GOAL_ID,
        title: "Run 5 km",
        horizon: 1,
        valueIds: [],
        status: "active",
        createdAt: "2026-03-01T12:00:00.000Z",
        ...goal,
      },
    ],
    steps: steps.map((text, order): Step => ({
      id: stepId(order),
      goalId: GOAL_ID,
      text,
      done: false,
      order,
    })),
  };
}

export function stepId(order: number): string {
  return testId(100 + order);
}
