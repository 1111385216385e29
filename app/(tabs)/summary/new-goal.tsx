import type { ReactElement } from "react";

import { NewGoalScreen } from "@/components/compass/goal-screens";

export default function NewGoalRoute(): ReactElement {
  return <NewGoalScreen tab="summary" />;
}
