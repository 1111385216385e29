import { section } from "./blocks";
import { type Content, type Markup, markup } from "./markup";
import type { PdfDocument } from "./page";

/** A part that the user may leave out. It is written only if it stays in. */
export interface PdfSection {
  title: string;
  write: () => Markup;
}

/** What a PDF could hold. */
export interface PdfOutline extends Pick<PdfDocument, "name"> {
  opening: Markup;
  sections: readonly PdfSection[];
  ending?: Content;
}

/** No section at all while the count of what it would hold is 0. */
export function sectionOf(title: string, count: number, entries: () => Markup[]): PdfSection[] {
  return count > 0 ? [{ title, write: () => section(title, entries()) }] : [];
}

/** `leftOut` holds titles of sections. */
export function documentFrom(outline: PdfOutline, leftOut: readonly string[] = []): PdfDocument {
  const { name, opening, sections, ending } = outline;
  const kept = sections.filter(({ title }) => !leftOut.includes(title));
  return { name, body: markup`${opening}${kept.map(({ write }) => write())}${ending}` };
}
