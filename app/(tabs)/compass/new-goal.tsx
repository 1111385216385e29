import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { GoalForm } from "@/components/compass/goal-form";
import { horizonFrom } from "@/components/compass/horizon-choice";
import { addGoal } from "@/lib/journal/compass/goals";
import { heldValues } from "@/lib/journal/lookups";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";

export default function NewGoalRoute(): ReactElement {
  const params = useLocalSearchParams<{ horizon?: string; reflection?: string; value?: string }>();
  const horizon = horizonFrom(params.horizon) ?? 1;
  const reflection = useJournal(({ reflections }) =>
    reflections.find(({ id }) => id === params.reflection),
  );
  const held = useJournal(heldValues).find(({ valueId }) => valueId === params.value);
  const title = reflection?.toChange.trim() ?? "";
  return (
    <GoalForm
      title="New goal"
      draft={`new-goal:${reflection?.id ?? held?.valueId ?? horizon}`}
      initial={{ title, horizon, areaId: reflection?.areaId, valueIds: held ? [held.valueId] : [] }}
      onSave={(details) => apply(addGoal, details)}
      onSaved={({ id }) => router.replace(`/compass/goal/${id}`)}
    />
  );
}
