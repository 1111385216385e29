import { graphemeSegments } from "unicode-segmenter/grapheme";

import { oneLine } from "@/lib/journal/text/one-line";

// SVG text neither wraps nor shortens, and a phone cannot measure it. So widths are estimated.

/** In ems, erring on the wide side. The first match counts, and anything else is a full square. */
const WIDTHS: [RegExp, number][] = [
  [/^[ fijlrtI!'’,.:;]/, 0.33],
  [/^[mwMW@ЖШЩЮжшщю]/, 0.98],
  [/^[A-Z&А-Я]/, 0.7],
  [/^[ -\u07ff]/, 0.58],
  // A syllable of India or South-East Asia, and an emoji.
  [/^[\u0900-\u0dff\u1000-\u109f\u1780-\u17ff]/, 1.3],
  [/^[\u2600-\u27bf\ud800-\udbff]/, 1.3],
];

function emsOf(grapheme: string): number {
  return WIDTHS.find(([letters]) => letters.test(grapheme))?.[1] ?? 1;
}

export function widthOf(text: string, size: number): number {
  let ems = 0;
  for (const { segment } of graphemeSegments(text)) ems += emsOf(segment);
  return ems * size;
}

/** As much of the start as fits, and always one character. */
function startWithin(text: string, width: number, size: number): string {
  let taken = 0;
  for (const { segment, index } of graphemeSegments(text)) {
    taken += emsOf(segment) * size;
    if (taken > width && index > 0) return text.slice(0, index);
  }
  return text;
}

/** One line, set smaller as far as `least` to fit, and past that shortened. */
export function fitted(
  name: string,
  width: number,
  size: number,
  least: number,
): { text: string; size: number; whole: boolean } {
  const text = oneLine(name);
  const fitting = Math.min(size, width / widthOf(text, 1));
  if (fitting >= least) return { text, size: fitting, whole: true };
  return { text: `${startWithin(text, width - least, least).trim()}…`, size: least, whole: false };
}

/** As few lines as fit, of about one length, so that no word is left alone on the last. */
export function wrapped(text: string, width: number, size: number): string[] {
  const lines = filledLines(text, width, size);
  if (lines.length < 2 || width < 2 * size) return lines;
  const tighter = filledLines(text, width - size, size);
  // The same words on as many lines: no word was broken to even them out.
  const isAsGood = tighter.length === lines.length && tighter.join(" ") === lines.join(" ");
  return isAsGood ? wrapped(text, width - size, size) : lines;
}

/** Breaks at spaces, or anywhere in a script that has none. */
function filledLines(text: string, width: number, size: number): string[] {
  const lines: string[] = [];
  let rest = oneLine(text);
  while (rest) {
    const most = startWithin(rest, width, size);
    const space = most === rest ? -1 : rest.lastIndexOf(" ", most.length);
    const line = space > 0 ? rest.slice(0, space) : most;
    lines.push(line);
    rest = rest.slice(line.length).trim();
  }
  return lines;
}
