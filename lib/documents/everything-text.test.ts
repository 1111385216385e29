import { LIST_NAMES, RECORD_SCHEMAS } from "@/lib/journal/schema";
import { isRecord, problemCoded } from "@/lib/journal/schema/fields";
import { preparing } from "@/lib/journal/search/prepare";
import { findEntries } from "@/lib/journal/search/search";
import { searchTerms } from "@/lib/journal/text/matching";
import { namingIn } from "@/lib/language/timeline";
import { EVERY_TEXT, EVERY_WRITING } from "@/testing/every-text";
import { withPro } from "@/testing/journals";

import { everythingAsText } from "./everything-text";

const file = (): string => everythingAsText(EVERY_TEXT, "2027-01-06");

/** The schema's free-text fields, each with what these records hold there. */
function textFields(schema: unknown, held: unknown[], path: string): [string, unknown[]][] {
  const { wrapped, item, entries = {}, message } = Object(schema);
  if (wrapped ?? item) return textFields(wrapped ?? item, held.flat(), path);
  if (/text/i.test(problemCoded(message)?.code ?? "")) return [[path, held]];
  return Object.entries(entries).flatMap(([key, field]) =>
    textFields(
      field,
      held.filter(isRecord).map((record) => record[key]),
      `${path}.${key}`,
    ),
  );
}

test("the journal of these tests has words in every text field of the schema", () => {
  const unwritten = LIST_NAMES.flatMap((name) =>
    textFields(RECORD_SCHEMAS[name], [...EVERY_TEXT[name]], name),
  ).filter(([, held]) => !held.some((text) => EVERY_WRITING.includes(String(text))));
  // The app writes these two.
  expect(unwritten.map(([path]) => path)).toEqual([
    "lifeAreas.statementSet",
    "questionAnswers.statementSet",
  ]);
});

test.each(EVERY_WRITING)("%s is found by a search, and is in the file", (words) => {
  const index = preparing(EVERY_TEXT)(Infinity);
  expect(findEntries(index, searchTerms(words), {}, namingIn(EVERY_TEXT))).not.toEqual([]);
  expect(file()).toContain(words);
});

test("the file runs from the oldest month to what has no date", () => {
  const months = file().match(/(?<=^## ).*/gm);
  expect(months?.slice(0, 3)).toEqual(["May 2025", "August 2025", "January 2026"]);
  expect(months?.slice(-2)).toEqual(["December 2026", "No date"]);
  expect(file()).toContain(
    "### 1 Mar 2026 · Reflection · Health\n\n**Going well**\n\n«well»\n\n**Want to change**\n\n«change»",
  );
  expect(file()).toContain("### Step · «goal»\n\n«open»");
});

test("no score reaches the file, with Pro or without", () => {
  expect(file()).not.toMatch(/\d\.\d/);
  const rescored = JSON.parse(JSON.stringify(withPro(EVERY_TEXT)), (key, value) =>
    typeof value === "number" && /score|intensity|^0{8}/i.test(key) ? 2 : value,
  );
  expect(everythingAsText(rescored, "2027-01-06")).toBe(file());
});
