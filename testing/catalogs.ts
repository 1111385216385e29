import type { CatalogType } from "@lingui/conf";
import { formatter } from "@lingui/format-po";
import { readFileSync } from "node:fs";

export function catalogOf(locale: string): CatalogType {
  const filename = `lib/language/catalogs/${locale}.po`;
  const options = { locale, sourceLocale: "en", filename };
  return formatter().parse(readFileSync(filename, "utf8"), options) as CatalogType;
}

/** Lets a test name things in English, so that correcting a translation breaks no test. */
export function translatorInto(locale: string): (english: string, context?: string) => string {
  const entries = Object.values(catalogOf(locale));
  return (english, context) => {
    const entry = entries.find(
      (each) => each.message === english && (each.context ?? undefined) === context,
    );
    if (!entry?.translation) throw new Error(`"${english}" is not in the catalog for ${locale}`);
    return entry.translation;
  };
}
