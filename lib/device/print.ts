import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { PAGE_MARGIN, pageHtml, type PdfDocument } from "@/lib/documents/pdf/page";

import { shareFromOutbox } from "./outbox";

/** A4, in points. */
const PAPER = { width: 595, height: 842 };
const MARGINS = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };

/** Renders the document to a PDF with its own name, and opens the share sheet on it. */
export async function printDocument(document: PdfDocument): Promise<void> {
  // iOS takes its margins from the options, and Android from the page's CSS.
  // Without `textZoom`, Android prints at the phone's text size.
  const { uri } = await printToFileAsync(
    Platform.OS === "ios"
      ? { ...PAPER, html: pageHtml(document, 0), margins: MARGINS }
      : { ...PAPER, html: pageHtml(document), textZoom: 100 },
  );
  // One failure on iOS resolves with an error in place of the file.
  if (typeof uri !== "string") throw new Error("The PDF was not rendered.");
  await shareFromOutbox(`${document.name}.pdf`, "application/pdf", (file) =>
    new File(uri).move(file),
  );
}
