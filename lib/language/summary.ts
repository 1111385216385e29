import { shortLine } from "@/lib/journal/text/short-line";

import { RIGHT_TO_LEFT } from "./names";

const PREVIEW_LENGTH = 71;

/** What stands for a text in a list. Paragraphs that may run opposite ways never share its line. */
export function previewOf(text: string, length = PREVIEW_LENGTH): string {
  const line = shortLine(text, length);
  if (!RIGHT_TO_LEFT.test(line)) return line;
  return shortLine(text.trim().replace(/\r?\n[^]*/, "…"), length);
}
