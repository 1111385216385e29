import fc from "fast-check";
import type { ParserOptions } from "prettier";
import { parsers } from "prettier/plugins/markdown";

import { markdownHeading, markdownText } from "./markdown";

interface Node {
  type: string;
  value?: string;
  children?: Node[];
}

/** What a reader shows. Anything but plain text appears as its name in braces. */
function shown({ type, value = "", children = [] }: Node): string {
  if (type === "text") return value;
  if (type === "break") return "\n";
  const inside = children.map(shown).join(type === "root" ? "\n\n" : "");
  return ["root", "paragraph"].includes(type) ? inside : `{${type}}${inside}`;
}

const read = async (markdown: string): Promise<string> =>
  shown(await parsers.markdown.parse(markdown, {} as ParserOptions));

const SIGNS = [..."\\`*_[]()<>#+-=|~$&!:.;1aé ", "  ", "\t", "\n", "\n\n", "\r\n", "---", "```"];
const PHRASES = ["<b>", "&amp;", "&#65;", "[a](b)", "![a](b)", "[^a]: b", "1. ", "- ", "<!--"];
const typed = fc.string({ unit: fc.constantFrom(...SIGNS, ...PHRASES), maxLength: 14 });
const tidied = (text: string): string =>
  text
    .trim()
    .replace(/[^\S\n]*\n[^\S\n]*/g, "\n")
    .replace(/\n{3,}/g, "\n\n");

test("whatever is typed, a Markdown reader shows those characters and nothing else", async () => {
  await fc.assert(
    fc.asyncProperty(typed, async (text) => {
      expect(tidied(await read(markdownText(text)))).toBe(tidied(text));
      const line = `A ${text}`.replace(/\s+/g, " ").trim();
      expect(await read(markdownHeading(3, `A ${text}`))).toBe(`{heading}${line}`);
    }),
    { numRuns: 600 },
  );
});

test("ordinary prose is unchanged in a plain editor", () => {
  const prose =
    "Tea & toast (at 7.30) cost $4 - not bad! Was it me? 100%: snake_case, a > b.\n\n-5°";
  expect(markdownText(prose)).toBe(prose);
});
