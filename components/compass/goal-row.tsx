import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/kit/list-row";
import { RowFigure } from "@/components/kit/record-list";
import { STATUS_WORDS } from "@/lib/content/compass";
import { doneCount, stepsOf } from "@/lib/journal/compass/goal-lists";
import { dateText } from "@/lib/journal/dates";
import { goalMetOn } from "@/lib/journal/lookups";
import type { Goal } from "@/lib/journal/schema";
import { countOf } from "@/lib/journal/wording";
import { useJournal } from "@/lib/state/journal-store";

export function openGoal(id: string): void {
  router.navigate(`/compass/goal/${id}`, { withAnchor: true });
}

export function progressText(done: number, total: number): string {
  return total === 0 ? "No steps" : `${done} of ${countOf(total, "step")} done`;
}

/** "Active", "Completed 6 Jan 2027" or "Archived". */
export function useStatusText(goal: Goal): string {
  const metOn = useJournal(({ steps }) => goal.status === "done" && goalMetOn(goal, steps));
  return STATUS_WORDS[goal.status] + (metOn ? ` ${dateText(metOn)}` : "");
}

function GoalRow({ goal }: { goal: Goal }): ReactElement {
  const area = useJournal(({ lifeAreas }) => lifeAreas.find(({ id }) => id === goal.areaId));
  const total = useJournal((journal) => stepsOf(journal, goal.id).length);
  const done = useJournal((journal) => doneCount(stepsOf(journal, goal.id)));
  const status = useStatusText(goal);
  const target = goal.targetDate && `By ${dateText(goal.targetDate)}`;
  const facts = [area?.name, goal.status === "active" ? target : status].filter(Boolean);
  return (
    <ListRow
      title={goal.title}
      hint={facts.join(" · ")}
      after={total > 0 ? <RowFigure text={`${done}/${total}`} /> : undefined}
      aria-label={[goal.title, progressText(done, total), ...facts].join(", ")}
      onPress={() => openGoal(goal.id)}
    />
  );
}

export function goalRow(goal: Goal): ReactElement {
  return <GoalRow goal={goal} />;
}
