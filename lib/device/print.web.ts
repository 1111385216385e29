import { pageHtml, type PdfDocument } from "@/lib/documents/pdf/page";

let frame: HTMLIFrameElement | undefined;

/**
 * Opens the browser's print dialog on the document, from a frame of its own that can run nothing.
 * The frame stays until the next export, since some browsers read it after `print` has returned.
 */
export async function printDocument(printed: PdfDocument): Promise<void> {
  frame?.remove();
  const page = (frame = document.createElement("iframe"));
  page.inert = true;
  page.ariaHidden = "true";
  page.sandbox.add("allow-same-origin", "allow-modals");
  page.style.cssText = "position:absolute;width:0;height:0;border:0";
  page.srcdoc = pageHtml(printed);
  await new Promise((loaded) => {
    page.onload = loaded;
    document.body.append(page);
  });
  // Browsers suggest a file name from the title of the outer page.
  const { title } = document;
  document.title = printed.name;
  try {
    page.contentWindow?.print();
  } finally {
    document.title = title;
  }
}

export function printOnPaper(printed: PdfDocument): Promise<void> {
  return printDocument(printed);
}
