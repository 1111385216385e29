import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { GoalForm } from "@/components/compass/goal-form";
import { MissingGoal } from "@/components/compass/goal-page";
import { goBack } from "@/components/kit/page-frame";
import { goalById, reviseGoal } from "@/lib/journal/compass/goals";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";

export default function EditGoalRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goal = useJournal((journal) => goalById(journal, id));
  if (!goal) return <MissingGoal />;
  return (
    <GoalForm
      title="Edit goal"
      draft={`goal:${id}`}
      initial={goal}
      onSave={(details) => apply(reviseGoal, { ...details, id })}
      onSaved={() => goBack("/compass")}
    />
  );
}
