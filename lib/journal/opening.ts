const FOLDS_FROM = 320;
const OPENING = 180;

/** A short text whole, or a long one's first lines with an ellipsis. It never splits a character. */
export function openingOf(text: string): string {
  if (text.length <= FOLDS_FROM) return text;
  const start = text.slice(0, OPENING);
  // Not every script has spaces, so only a short last word is dropped.
  return `${start.replace(/\s+\S{0,24}$|[\uD800-\uDBFF]$/, "")}…`;
}
