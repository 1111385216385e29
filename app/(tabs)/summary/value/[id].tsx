import type { ReactElement } from "react";

import { ValueScreen } from "@/components/values/value-page";

export default function ValueRoute(): ReactElement {
  return <ValueScreen tab="summary" />;
}
