import { t } from "@lingui/core/macro";
import { create } from "zustand";

import { printDocument } from "@/lib/device/print";
import type { PdfDocument } from "@/lib/documents/pdf/page";

import { requirePro } from "./pro-gate";
import { dismissMessage, showMessage } from "./prompts";

/** One export at a time: Android throws on a second share sheet. */
export const usePdfExport = create(() => ({ busy: false }));

/** Tells whether the document was handed over. */
export async function exportPdf(document: PdfDocument): Promise<boolean> {
  if (!(await requirePro("pdf")) || usePdfExport.getState().busy) return false;
  const failure = t`Couldn't export the PDF. Check that this device has free space, then try again.`;
  dismissMessage(failure);
  usePdfExport.setState({ busy: true });
  try {
    await printDocument(document);
    return true;
  } catch {
    showMessage(failure);
    return false;
  } finally {
    usePdfExport.setState({ busy: false });
  }
}
