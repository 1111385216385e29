import { parse, type Token } from "@messageformat/parser";

function everyToken(tokens: Token[]): Token[] {
  return tokens.flatMap((token) => [
    token,
    ...("cases" in token ? token.cases.flatMap((each) => everyToken(each.tokens)) : []),
  ]);
}

function placeholdersIn(tokens: Token[]): string[] {
  return [...new Set(tokens.flatMap((token) => ("arg" in token ? token.arg : [])))];
}

/** The forms that a journal's counts reach. Some languages have another for whole millions. */
function formsIn(language: string, type: Intl.PluralRuleType): string[] {
  const rules = new Intl.PluralRules(language, { type });
  const counts = Array.from({ length: type === "ordinal" ? 28 : 200 }, (_, at) => at + 1);
  return [...new Set(counts.map((count) => rules.select(count)))];
}

function casesOf(token: Token | undefined): string[] {
  return token && "cases" in token ? token.cases.map(({ key }) => key) : [];
}

/** What a translation lacks, or has in excess, against its English. */
export function translationFaults(language: string, english: string, translation = ""): string[] {
  if (translation.trim() === "") return ["is missing"];
  const source = everyToken(parse(english));
  const tokens = everyToken(parse(translation));
  const [wanted, found] = [placeholdersIn(source), placeholdersIn(tokens)];
  const lackingForms = source.flatMap((choice) => {
    if (!("cases" in choice)) return [];
    const needed =
      choice.type === "select"
        ? casesOf(choice)
        : formsIn(language, choice.type === "plural" ? "cardinal" : "ordinal");
    const twins = tokens.filter((token) => token.type === choice.type && token.arg === choice.arg);
    // A language with one form needs no choice.
    if (twins.length === 0) return needed.length > 1 ? needed : [];
    return needed.filter((form) => twins.some((twin) => !casesOf(twin).includes(form)));
  });
  return [
    ...wanted.filter((name) => !found.includes(name)).map((name) => `lacks {${name}}`),
    ...found.filter((name) => !wanted.includes(name)).map((name) => `has a stray {${name}}`),
    ...lackingForms.map((form) => `lacks the form "${form}"`),
  ];
}
