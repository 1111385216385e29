import type { ReactElement } from "react";

import { GoalScreen } from "@/components/compass/goal-screens";

export default function GoalRoute(): ReactElement {
  return <GoalScreen tab="more" />;
}
