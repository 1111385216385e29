import type { ReactElement } from "react";

import { AreaPage } from "@/components/area-story/area-page";

export default function AreaRoute(): ReactElement {
  return <AreaPage tab="more" />;
}
