import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/kit/list-row";
import { RowFigure } from "@/components/kit/record-list";
import { doneCount } from "@/lib/journal/compass/lookups";
import type { Goal } from "@/lib/journal/schema";
import { horizonText, progressText } from "@/lib/language/goals";
import { areaName, isolated } from "@/lib/language/names";

import { useGoalParts } from "./use-goal-parts";

export interface InTab {
  /** A goal opens inside the tab that lists it, so that Back returns to that list. */
  tab: "compass" | "summary" | "values" | "wheel" | "more";
}

export function GoalRow({ goal, tab }: InTab & { goal: Goal }): ReactElement {
  const { steps, area, when } = useGoalParts(goal);
  const [done, total] = [doneCount(steps), steps.length];
  // Compass lists goals under their horizon already.
  const horizon = tab !== "compass" && goal.horizon > 1 ? horizonText(goal.horizon) : undefined;
  const facts = [horizon, area && areaName(area), when].filter((fact) => fact !== undefined);
  return (
    <ListRow
      title={goal.title}
      hint={facts.map(isolated).join(" · ")}
      after={total > 0 ? <RowFigure text={`${done}/${total}`} /> : undefined}
      aria-label={[goal.title, progressText(done, total), ...facts].join(", ")}
      onPress={() => router.navigate(`/${tab}/goal/${goal.id}`)}
    />
  );
}
