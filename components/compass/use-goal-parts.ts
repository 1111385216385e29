import { useShallow } from "zustand/react/shallow";

import { stepsOf } from "@/lib/journal/compass/lookups";
import type { Goal, LifeArea, Step } from "@/lib/journal/schema";
import { statusText, targetText } from "@/lib/language/goals";
import { valueWord } from "@/lib/language/value-words";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";
import { useArea } from "@/lib/state/use-areas";

interface GoalParts {
  steps: readonly Step[];
  area?: LifeArea;
  /** An active goal's target date, or what became of any other. */
  when?: string;
}

export function useGoalParts(goal: Goal): GoalParts {
  const today = useToday();
  const steps = useJournal(useShallow((journal) => stepsOf(journal, goal.id)));
  const area = useArea(goal.areaId);
  const when =
    goal.status === "active"
      ? goal.targetDate && targetText(goal.targetDate, today)
      : statusText(goal, steps);
  return { steps, area, when };
}

/** The words of the values that a goal serves. */
export function useGoalValues({ valueIds }: Goal): string[] {
  const values = useJournal((journal) => journal.values);
  return valueIds.flatMap((id) => values.find((value) => value.id === id) ?? []).map(valueWord);
}
