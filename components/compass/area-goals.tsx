import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { RecordList } from "@/components/kit/record-list";
import { GOAL_STATUSES, listGoals } from "@/lib/journal/compass/goal-lists";
import { useJournal } from "@/lib/state/journal-store";

import { GoalRow } from "./goal-row";

/** The tabs in which an area's page opens. */
export interface InAreaTab {
  tab: "wheel" | "summary" | "more";
}

export function AreaGoals({ areaId, tab }: InAreaTab & { areaId: string }): ReactElement {
  const goals = useJournal((journal) => journal.goals);
  const steps = useJournal((journal) => journal.steps);
  return (
    <RecordList
      title={t`Goals`}
      items={GOAL_STATUSES.flatMap(
        (status) => listGoals({ goals, steps }, { status, areaId }).items,
      )}
      row={(goal) => <GoalRow goal={goal} tab={tab} />}
      all={`/${tab}/goals?area=${areaId}`}
      add={{
        label: t`Add a goal`,
        onPress: () => router.navigate(`/${tab}/new-goal?area=${areaId}`),
      }}
      empty={t`Goals that you link to this area show here.`}
    />
  );
}
