import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { GoalPage, MissingGoal } from "@/components/compass/goal-page";
import { goalById } from "@/lib/journal/compass/goals";
import { useJournal } from "@/lib/state/journal-store";

export default function GoalRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goal = useJournal((journal) => goalById(journal, id));
  return goal ? <GoalPage goal={goal} /> : <MissingGoal />;
}
