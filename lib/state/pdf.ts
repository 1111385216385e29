import { t } from "@lingui/core/macro";
import { create } from "zustand";

import { printDocument } from "@/lib/device/print";
import type { PdfDocument } from "@/lib/documents/pdf/page";
import { summaryDocument } from "@/lib/documents/pdf/summary-document";
import { yearDocument } from "@/lib/documents/pdf/year-document";
import { localDateAt } from "@/lib/journal/dates";
import type { Journal } from "@/lib/journal/schema";

import { currentJournal } from "./journal-store";
import { requirePro } from "./pro-gate";
import { dismissMessage, showMessage } from "./prompts";

/** One export at a time: Android throws on a second share sheet. */
export const usePdfExport = create(() => ({ busy: false }));

async function exportPdf(write: (journal: Journal, today: string) => PdfDocument): Promise<void> {
  if (!(await requirePro("pdf")) || usePdfExport.getState().busy) return;
  const failure = t`Couldn't export the PDF. Check that this device has free space, then try again.`;
  dismissMessage(failure);
  usePdfExport.setState({ busy: true });
  try {
    await printDocument(write(currentJournal(), localDateAt(new Date())));
  } catch {
    showMessage(failure);
  } finally {
    usePdfExport.setState({ busy: false });
  }
}

export function exportSummaryPdf(): Promise<void> {
  return exportPdf(summaryDocument);
}

export function exportYearPdf(year: number): Promise<void> {
  return exportPdf((journal, today) => yearDocument(journal, year, today));
}
