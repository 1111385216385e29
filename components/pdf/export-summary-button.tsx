import type { ReactElement } from "react";

import { summaryOutline } from "@/lib/documents/pdf/summary-document";

import { ExportPdfButton } from "./export-pdf-button";

export function ExportSummaryButton(): ReactElement {
  // Called late, so that Summary opens without loading the documents.
  return <ExportPdfButton outlineOf={(journal, today) => summaryOutline(journal, today)} />;
}
