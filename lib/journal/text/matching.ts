import { oneLine } from "./one-line";

const NOT_ASCII = /[^\0-\x7f]/;
/** Accents, Hebrew and Arabic vowel points, and what takes no room. */
const IGNORED =
  /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\ufe0f]|[\u00ad\u200b-\u200f\u2060-\u2069\ufeff]/g;
const LOOKALIKES: Record<string, string> = {
  ı: "i",
  ß: "ss",
  ł: "l",
  ø: "o",
  ς: "σ",
  ...Object.fromEntries([..."‘’‚‛ʼ′‹›"].map((quote) => [quote, "'"])),
  ...Object.fromEntries([..."“”„‟«»"].map((quote) => [quote, '"'])),
};
const LOOKALIKE = new RegExp(`[${Object.keys(LOOKALIKES).join("")}]`, "g");

/** Such text folds letter for letter. */
export function isAscii(text: string): boolean {
  return !NOT_ASCII.test(text);
}

/** The form in which names and searches are compared: no case, accents or shapes of quotes. */
export function foldText(text: string): string {
  // Android crosses into Java for each `normalize`.
  if (isAscii(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED, "")
    .replace(LOOKALIKE, (letter) => LOOKALIKES[letter] ?? letter)
    .normalize("NFC");
}

/** Two names with the same key are one name. */
export function nameKey(name: string): string {
  return oneLine(foldText(name));
}

export function searchTerms(query: string): string[] {
  return nameKey(query).split(" ").filter(Boolean);
}

/** Whether every term occurs in text that `foldText` has folded, anywhere in a word. */
export function hasEveryTerm(folded: string, terms: readonly string[]): boolean {
  return terms.every((term) => folded.includes(term));
}

const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

/** What a new name needs. Stored names are held only to `hasText`, as 1.0.0 accepted them. */
export function hasVisibleText(text: string): boolean {
  return VISIBLE.test(text);
}
