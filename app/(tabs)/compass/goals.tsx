import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AllGoals } from "@/components/compass/all-goals";
import { horizonFrom } from "@/components/compass/horizon-choice";

export default function GoalsRoute(): ReactElement {
  const { horizon, area } = useLocalSearchParams<{ horizon?: string; area?: string }>();
  return <AllGoals key={horizon ?? area} horizon={horizonFrom(horizon)} areaId={area} />;
}
