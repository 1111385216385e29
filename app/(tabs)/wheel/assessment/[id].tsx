import type { ReactElement } from "react";

import { LinkedAssessment } from "@/components/history/linked-assessment";

export default function AssessmentRoute(): ReactElement {
  return <LinkedAssessment tab="wheel" />;
}
