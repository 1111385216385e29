import { foldText, isAscii } from "../text/matching";
import { cutTo } from "../text/opening";
import type { Entry, Writing } from "../timeline/entry";

/** How long a passage is, and how much of it comes before the match. */
const LENGTH = 130;
const LEAD = 44;
const LONGEST_WORD = 20;
const MOST_PASSAGES = 2;

/** Where a place in the folded text lies in the written one, to within a few characters. */
function writtenPlace(text: string, foldedPlace: number): number {
  if (isAscii(text)) return foldedPlace;
  let [from, to, left] = [0, text.length, foldedPlace];
  while (to - from > 8) {
    const middle = (from + to) >> 1;
    const { length } = foldText(text.slice(from, middle));
    if (length > left) to = middle;
    else [from, left] = [middle, left - length];
  }
  return from;
}

/** A place to cut, at or before `at`: between words, or in a script with no spaces between letters. */
function cutPlace(text: string, at: number): number {
  if (at <= 0) return 0;
  if (at >= text.length) return text.length;
  const near = Math.max(0, at - LONGEST_WORD);
  const space = text.slice(near, at).lastIndexOf(" ");
  if (space >= 0) return near + space;
  // Flags pair up from the start of their run.
  let from = near;
  while (/[\ud800-\udfff\u200d\ufe0f]/.test(text.charAt(from - 1))) from--;
  return from + cutTo(text.slice(from), at - from).length;
}

function passageAt(text: string, at: number, termLength = 0): string {
  const lead = Math.min(at - LEAD, text.length - LENGTH);
  const start = lead < LONGEST_WORD ? 0 : cutPlace(text, lead);
  const reach = Math.max(start + LENGTH, at + 3 * termLength + LEAD);
  const end = reach + LONGEST_WORD > text.length ? text.length : cutPlace(text, reach);
  const words = text.slice(start, end).trim();
  const closed = end < text.length ? `${words.replace(/[.,]$/, "")}…` : words;
  return start > 0 ? `…${closed}` : closed;
}

/** What an entry shows in a list: the words round each term, or else how its texts begin. */
export function passagesOf({ writings }: Entry, terms: readonly string[]): Writing[] {
  const texts = writings.map(({ text }) => text.trim());
  const folded = terms.length > 0 ? texts.map(foldText) : [];
  const passages: { writing: number; at: number; text: string }[] = [];
  // A longer term says more about what is sought.
  for (const term of [...terms].sort((a, b) => b.length - a.length)) {
    if (passages.length === MOST_PASSAGES) break;
    const writing = folded.findIndex((text) => text.includes(term));
    const whole = texts[writing];
    if (!whole || passages.some(({ text }) => foldText(text).includes(term))) continue;
    const at = writtenPlace(whole, folded[writing]?.indexOf(term) ?? 0);
    passages.push({ writing, at, text: passageAt(whole, at, term.length) });
  }
  const shown =
    passages.length > 0
      ? passages.sort((a, b) => a.writing - b.writing || a.at - b.at)
      : texts
          .slice(0, MOST_PASSAGES)
          .map((text, writing) => ({ writing, text: passageAt(text, 0) }));
  return shown.map(({ writing, text }) => ({ prompt: writings[writing]?.prompt, text }));
}
