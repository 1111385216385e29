import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AllGoals } from "@/components/compass/all-goals";

export default function AreaGoalsRoute(): ReactElement {
  const { area } = useLocalSearchParams<{ area?: string }>();
  return <AllGoals key={area} tab="wheel" areaId={area} />;
}
