import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { PAGE_MARGIN, pageHtml, type PdfDocument } from "@/lib/documents/pdf/page";
import { isRecord } from "@/lib/journal/schema/fields";

import { removeIfPossible } from "./cache";
import { shareFromOutbox } from "./outbox";
import { withSystemScreen } from "./system-screen";

/** A4, in points. */
const PAPER = { width: 595, height: 842 };
const MARGINS = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
/** Android answers before its dialog is up, and the app lock would take the dialog for leaving. */
const DIALOG_OPENS_MS = 600;

/** Renders the document to a PDF with its own name, and opens the share sheet on it. */
export async function printDocument(document: PdfDocument): Promise<void> {
  // iOS takes its margins from the options, and Android from the page's CSS.
  // Without `textZoom`, Android prints at the phone's text size.
  const page =
    Platform.OS === "ios"
      ? { html: pageHtml(document, 0), margins: MARGINS }
      : { html: pageHtml(document), textZoom: 100 };
  // The bytes are asked for, since Android's Expo Go cannot read the file that the printer writes.
  const { uri, base64 } = await printToFileAsync({ ...PAPER, ...page, base64: true });
  // One failure on iOS resolves with an error in place of the file.
  if (!base64) throw new Error("The PDF was not rendered.");
  removeIfPossible(new File(uri));
  await shareFromOutbox(`${document.name}.pdf`, "application/pdf", (file) =>
    file.write(base64, { encoding: "base64" }),
  );
}

/** Opens the system's print dialog, so that the app leaves no file of it. */
export async function printOnPaper(document: PdfDocument): Promise<void> {
  const page = { html: pageHtml(document), margins: MARGINS };
  const show = async (): Promise<void> => {
    await printAsync(page);
    if (Platform.OS === "android") await new Promise((up) => setTimeout(up, DIALOG_OPENS_MS));
  };
  await withSystemScreen(show).catch((error: unknown) => {
    // iOS rejects when the dialog is cancelled.
    if (!isRecord(error) || error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  });
}
