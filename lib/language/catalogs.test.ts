import { LANGUAGES } from "@/lib/content/languages";
import { countCharacters, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { nameKey } from "@/lib/journal/text/matching";
import { translationFaults } from "@/testing/catalog-faults";
import { catalogOf } from "@/testing/catalogs";

const english = Object.entries(catalogOf("en"));

describe.each(LANGUAGES)("the catalog for %s", (language) => {
  const catalog = catalogOf(language);

  test("has every message, placeholder and plural form", () => {
    const faults = english.flatMap(([id, { message }]) =>
      translationFaults(language, message, catalog[id]?.translation).map(
        (fault) => `"${message}" ${fault}`,
      ),
    );
    expect(faults).toEqual([]);
  });

  test.each(["value", "feeling", "life area"])("gives each %s a short name of its own", (kind) => {
    const names = english.flatMap(([id, { context }]) =>
      context === kind ? catalog[id].translation : [],
    );
    const keys = names.map(nameKey);
    expect(names.length).toBeGreaterThanOrEqual(8);
    expect(keys.filter((key, at) => keys.indexOf(key) < at)).toEqual([]);
    expect(names.filter((name) => countCharacters(name) > TEXT_LIMITS.valueWord)).toEqual([]);
  });
});

test("the check sees each kind of fault", () => {
  const steps = "{name}: {count, plural, one {# step} other {# steps}}";
  expect(translationFaults("de", steps, "")).toEqual(["is missing"]);
  expect(translationFaults("ja", steps, "{name}：{count}件")).toEqual([]);
  expect(
    translationFaults("pl", steps, "{nazwa}: {count, plural, one {# krok} other {# kroku}}"),
  ).toEqual([
    "lacks {name}",
    "has a stray {nazwa}",
    'lacks the form "few"',
    'lacks the form "many"',
  ]);
});
