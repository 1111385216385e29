import { type ReactElement, useState } from "react";

import { PillChoice } from "@/components/kit/pills";
import { AllRecords } from "@/components/kit/record-list";
import { STATUS_WORDS } from "@/lib/content/compass";
import { GOAL_STATUSES, goalsInOrder } from "@/lib/journal/compass/goal-lists";
import type { Goal } from "@/lib/journal/schema";
import { useJournal } from "@/lib/state/journal-store";

import { GoalRow, type InTab } from "./goal-row";

/** Every goal of one horizon or one area, by status. */
export function AllGoals({
  tab,
  horizon,
  areaId,
}: InTab & Partial<Pick<Goal, "horizon" | "areaId">>): ReactElement {
  const area = useJournal(({ lifeAreas }) => lifeAreas.find(({ id }) => id === areaId));
  const goals = useJournal((journal) => goalsInOrder(journal.goals)).filter(
    (goal) => (!horizon || goal.horizon === horizon) && (!area || goal.areaId === area.id),
  );
  const [status, setStatus] = useState(goals[0]?.status ?? "active");
  const withStatus = (wanted: Goal["status"]): Goal[] =>
    goals.filter((goal) => goal.status === wanted);

  return (
    <AllRecords
      title={area ? `Goals: ${area.name}` : horizon ? `${horizon}-year goals` : "Goals"}
      items={withStatus(status)}
      row={(goal) => <GoalRow goal={goal} tab={tab} />}
      empty={`No ${STATUS_WORDS[status].toLowerCase()} goals here.`}
    >
      <PillChoice
        label="Status"
        value={status}
        onChange={setStatus}
        options={GOAL_STATUSES.map((value) => ({
          value,
          label: `${STATUS_WORDS[value]} · ${withStatus(value).length}`,
        }))}
      />
    </AllRecords>
  );
}
