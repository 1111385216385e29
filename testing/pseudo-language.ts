import { runInNewContext } from "node:vm";

import type { Journal } from "@/lib/journal/schema";
import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";

// A language with no plain letter in it, so that any word which was not translated stands out.

const PLAIN = "abcdefghijklmnopqrstuvwxyz";
const MARKED = "àþçðéƒğĥîĵķļɱñöƥǫŕšţüṽŵẋýž";
const GROWTH = 0.4;

function marked(text: string): string {
  return text.replace(/[a-z]/gi, (letter) => {
    const twin = MARKED.charAt(PLAIN.indexOf(letter.toLowerCase()));
    return PLAIN.includes(letter) ? twin : twin.toUpperCase();
  });
}

/** Longer by short words, which wrap as a translation's would. */
export function inPseudoLanguage(text: string): string {
  const extra = /[a-z]/i.test(text) ? Math.ceil(text.length * GROWTH) : 0;
  return marked(text).replace(/\s*$/, (end) => " ñöñé".repeat(extra).slice(0, extra) + end);
}

/** A compiled message: text, placeholders, and choices such as plurals. */
type Token = string | [name: string, kind?: string, choices?: Record<string, Token[] | number>];

function translated(tokens: Token[]): Token[] {
  return tokens.map((token) => {
    if (typeof token === "string") return inPseudoLanguage(token);
    const [name, kind, choices] = token;
    return typeof choices === "object" ? [name, kind, translatedAll(choices)] : token;
  });
}

function translatedAll(messages: Record<string, Token[] | number>): typeof messages {
  return Object.fromEntries(
    Object.entries(messages).map(([key, each]) => [
      key,
      Array.isArray(each) ? translated(each) : each,
    ]),
  );
}

/** A bundle with its English catalog replaced, so that the app ships no language for tests. */
export function withPseudoLanguage(bundle: string): string {
  const start = bundle.lastIndexOf('JSON.parse("', bundle.indexOf('[\\"not rated\\"]'));
  const literal = bundle.slice(start + "JSON.parse(".length, bundle.indexOf('}")', start) + 2);
  // The minifier writes escapes such as \xb7, which JavaScript reads and JSON does not.
  const messages = JSON.parse(runInNewContext(literal));
  const catalog = JSON.stringify(JSON.stringify(translatedAll(messages)));
  return bundle.replace(literal, () => catalog);
}

/** The journal with the user's own text marked too. What the app translates is left in English. */
export function withMarkedWords(journal: Journal): Journal {
  const builtIn = new Set([
    ...DEFAULT_AREAS.map(({ name }) => name),
    ...journal.values.flatMap(({ word, custom }) => (custom ? [] : word)),
  ]);
  return JSON.parse(JSON.stringify(journal), (key, value: unknown) => {
    if (typeof value !== "string") return value;
    if (["name", "word", "statementSet"].includes(key) && builtIn.has(value)) return value;
    return key === "feeling" || /^[A-Z]|\s/.test(value) ? marked(value) : value;
  });
}
