import type { ReactElement } from "react";

import { EditGoalScreen } from "@/components/compass/goal-screens";

export default function EditGoalRoute(): ReactElement {
  return <EditGoalScreen tab="more" />;
}
