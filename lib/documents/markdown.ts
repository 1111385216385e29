/** Signs that mean something anywhere in a line, in CommonMark or its common extensions. */
const INLINE = /[\\`*[<|~$]|&(?=#?\w+;)|_+/g;
/** What makes a line a heading, a quotation, a list, a rule or part of a table. */
const OPENER = /^(?:[#>=:]|[-+](?=[-\s:]|$))/gm;
const NUMBERED = /^(\d+)([.)])(?=\s|$)/gm;
const IN_WORD = /[\p{L}\p{N}]/u;

function withoutMarkup(text: string): string {
  // It takes two to make mathematics.
  const lastDollar = text.lastIndexOf("$");
  return text.replace(INLINE, (sign, at: number) => {
    if (at === lastDollar) return sign;
    if (!sign.startsWith("_")) return `\\${sign}`;
    const inWord = IN_WORD.test(text.charAt(at - 1)) && IN_WORD.test(text.charAt(at + sign.length));
    return inWord ? sign : "\\_".repeat(sign.length);
  });
}

/**
 * Text that a Markdown reader shows as it was typed. Only signs that could act are escaped, so that
 * ordinary prose is unchanged in a plain editor.
 */
export function markdownText(text: string): string {
  const lines = withoutMarkup(text.trim())
    .split(/\r\n?|\n/)
    // Plain spaces before a line would be dropped, or would make it code.
    .map((line) => line.trimEnd().replace(/^[ \t]+/, (indent) => "\u00a0".repeat(indent.length)));
  return lines
    .map((line, at) => (line && lines[at + 1] ? `${line}  ` : line))
    .join("\n")
    .replace(OPENER, "\\$&")
    .replace(NUMBERED, "$1\\$2");
}

export function markdownHeading(level: number, text: string): string {
  const line = withoutMarkup(text.replace(/\s+/g, " ").trim());
  return `${"#".repeat(level)} ${line.replace(/#$/, "\\#")}`;
}
