import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AllGoals } from "@/components/compass/all-goals";
import { horizonFrom } from "@/components/compass/horizon-choice";

export default function GoalsRoute(): ReactElement {
  const { horizon } = useLocalSearchParams<{ horizon?: string }>();
  return <AllGoals key={horizon} tab="compass" horizon={horizonFrom(horizon)} />;
}
