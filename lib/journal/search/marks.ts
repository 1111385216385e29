import { graphemeSegments } from "unicode-segmenter/grapheme";

import { foldText, isAscii } from "../text/matching";

export interface Span {
  text: string;
  marked: boolean;
}

/** A character as a reader sees it, and what a search sees of it: "ß" is "ss". */
interface Letter {
  text: string;
  folded: string;
}

/** Folding can join these to the letter before, as it does loose Korean vowels. */
const JOINS_BACK = /^[\p{M}\u1160-\u11ff]/u;

/** An alphabet is small, and on Android each folding crosses into Java. */
const foldings = new Map<string, { folded: string; joinsBack: boolean }>();

function lettersOf(text: string): Letter[] {
  const letters: Letter[] = [];
  for (const { segment } of graphemeSegments(text)) {
    let folding = foldings.get(segment);
    if (!folding) {
      const folded = foldText(segment);
      folding = { folded, joinsBack: folded === "" || JOINS_BACK.test(folded) };
      foldings.set(segment, folding);
    }
    const joined = folding.joinsBack ? (letters.pop()?.text ?? "") + segment : segment;
    letters.push({ text: joined, folded: joined === segment ? folding.folded : foldText(joined) });
  }
  return letters;
}

/** 1 at each place of the folded text that lies in a term. */
function coverage(folded: string, terms: readonly string[]): Uint8Array {
  const covered = new Uint8Array(folded.length);
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + 1)) {
      covered.fill(1, at, at + term.length);
    }
  }
  return covered;
}

/** Carries coverage from the folded text back to the written one, by whole letters. */
function unfolded(covered: Uint8Array, text: string): Uint8Array {
  const written = new Uint8Array(text.length);
  let at = 0;
  let foldedAt = 0;
  let next = covered.indexOf(1);
  for (const letter of lettersOf(text)) {
    foldedAt += letter.folded.length;
    if (next >= 0 && next < foldedAt) {
      written.fill(1, at, at + letter.text.length);
      next = covered.indexOf(1, foldedAt);
    }
    at += letter.text.length;
  }
  return written;
}

/** A short text in runs, with every occurrence of a search's terms marked. */
export function markedSpans(text: string, terms: readonly string[]): Span[] {
  const found = coverage(terms.length > 0 ? foldText(text) : "", terms);
  if (!found.includes(1)) return [{ text, marked: false }];
  const covered = isAscii(text) ? found : unfolded(found, text);
  const spans: Span[] = [];
  for (let at = 0; at < text.length;) {
    const marked = covered[at] === 1;
    const change = covered.indexOf(marked ? 0 : 1, at);
    const end = change < 0 ? text.length : change;
    spans.push({ text: text.slice(at, end), marked });
    at = end;
  }
  return spans;
}

/** The same text with only so many marks, so that in "a cello" the word wins over the letter. */
export function withLongestMarks(spans: readonly Span[], most: number): readonly Span[] {
  const marks = spans.filter(({ marked }) => marked);
  if (marks.length <= most) return spans;
  const kept = marks.sort((a, b) => b.text.length - a.text.length).slice(0, most);
  const merged: Span[] = [];
  for (const span of spans) {
    const [last, marked] = [merged.at(-1), kept.includes(span)];
    if (last && !last.marked && !marked) last.text += span.text;
    else merged.push({ text: span.text, marked });
  }
  return merged;
}
