import { router } from "expo-router";
import type { ReactElement } from "react";

import { RecordList } from "@/components/kit/record-list";
import { goalsInOrder } from "@/lib/journal/compass/goal-lists";
import { useJournal } from "@/lib/state/journal-store";

import { GoalRow } from "./goal-row";

export function AreaGoals({ areaId }: { areaId: string }): ReactElement {
  const goals = useJournal((journal) => goalsInOrder(journal.goals));
  return (
    <RecordList
      title="Goals"
      items={goals.filter((goal) => goal.areaId === areaId)}
      row={(goal) => <GoalRow goal={goal} tab="wheel" />}
      all={`/wheel/goals?area=${areaId}`}
      add={{
        label: "Add a goal",
        onPress: () => router.navigate(`/wheel/new-goal?area=${areaId}`),
      }}
      empty="Goals that you link to this area show here."
    />
  );
}
