import { graphemeSegments } from "unicode-segmenter/grapheme";

const FOLDS_FROM = 320;
const OPENING = 180;

/** At most `length` UTF-16 units from the start, never cutting through an emoji or an accent. */
export function cutTo(text: string, length: number): string {
  if (text.length <= length) return text;
  // Two plain characters are never one sign, which spares loading the segmenter.
  if (/^[ -~]{2}$/.test(text.slice(length - 1, length + 1))) return text.slice(0, length);
  let end = 0;
  for (const { index } of graphemeSegments(text.slice(0, length + 2))) {
    if (index <= length) end = index;
  }
  return text.slice(0, end);
}

/** A short text whole, or a long one's first lines with an ellipsis. */
export function openingOf(text: string): string {
  if (text.length <= FOLDS_FROM) return text;
  // Not every script has spaces, so only a short last word is dropped.
  return `${cutTo(text, OPENING).replace(/\s+\S{0,24}$/, "")}…`;
}
