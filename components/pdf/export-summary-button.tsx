import type { ReactElement } from "react";

import { exportSummaryPdf } from "@/lib/state/pdf";

import { ExportPdfButton } from "./export-pdf-button";

export function ExportSummaryButton(): ReactElement {
  return <ExportPdfButton fill onExport={() => exportSummaryPdf()} />;
}
