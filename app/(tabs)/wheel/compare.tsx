import type { ReactElement } from "react";

import { CompareScreen } from "@/components/compare/compare-screen";

export default function CompareRoute(): ReactElement {
  return <CompareScreen tab="wheel" />;
}
