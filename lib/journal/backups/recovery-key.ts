// A recovery key is held as its 32 lower-case hex digits.

/** What was typed, read as kindly as handwriting needs. */
function digitsIn(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(/[\s\u200b-\u2015\u2212\u30fc-]/g, "")
    .replace(/[il\u0130\u0131]/gi, "1")
    .replace(/o/gi, "0")
    .toLowerCase();
}

export function keyIn(typed: string): string | undefined {
  const digits = digitsIn(typed);
  return /^[\da-f]{32}$/.test(digits) ? digits : undefined;
}

/** Eight groups of four, on two lines. */
export function keyText(key: string): string {
  const groups = key.toUpperCase().match(/.{4}/g) ?? [];
  return `${groups.slice(0, 4).join(" ")}\n${groups.slice(4).join(" ")}`;
}

/** Whether this is the key's last two groups, or more of its end. */
export function endsKey(key: string, typed: string): boolean {
  const digits = digitsIn(typed);
  return digits.length >= 8 && key.endsWith(digits);
}
