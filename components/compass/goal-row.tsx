import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/kit/list-row";
import { RowFigure } from "@/components/kit/record-list";
import { doneCount, stepsOf } from "@/lib/journal/compass/goal-lists";
import type { Goal } from "@/lib/journal/schema";
import { dateText } from "@/lib/language/dates";
import { progressText, statusText } from "@/lib/language/goals";
import { useJournal } from "@/lib/state/journal-store";

export interface InTab {
  /** A goal opens inside the tab that lists it, so that Back returns to that list. */
  tab: "compass" | "summary" | "values" | "wheel";
}

export function GoalRow({ goal, tab }: InTab & { goal: Goal }): ReactElement {
  const total = useJournal((journal) => stepsOf(journal, goal.id).length);
  const done = useJournal((journal) => doneCount(stepsOf(journal, goal.id)));
  const area = useJournal(({ lifeAreas }) => lifeAreas.find(({ id }) => id === goal.areaId));
  const when = useJournal(({ steps }) =>
    goal.status === "active"
      ? goal.targetDate && `By ${dateText(goal.targetDate)}`
      : statusText(goal, steps),
  );
  // Compass lists goals under their horizon already.
  const horizon = tab !== "compass" && goal.horizon > 1 && `${goal.horizon}-year goal`;
  const facts = [horizon, area?.name, when].filter(Boolean);
  return (
    <ListRow
      title={goal.title}
      hint={facts.join(" · ")}
      after={total > 0 ? <RowFigure text={`${done}/${total}`} /> : undefined}
      aria-label={[goal.title, progressText(done, total), ...facts].join(", ")}
      onPress={() => router.navigate(`/${tab}/goal/${goal.id}`)}
    />
  );
}
