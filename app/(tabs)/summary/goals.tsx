import type { ReactElement } from "react";

import { AllGoals } from "@/components/compass/all-goals";

export default function GoalsRoute(): ReactElement {
  return <AllGoals tab="summary" />;
}
