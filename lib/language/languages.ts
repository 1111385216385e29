import type { Messages } from "@lingui/core";

import type { Language } from "@/lib/content/languages";

import { messages as english } from "./catalogs/en.po";

/** Each is read only when it is the one in use. English is in the bundle, as the fallback. */
export const CATALOGS: Record<Language, () => Promise<{ messages: Messages }>> = {
  en: async () => ({ messages: english }),
  de: () => import("./catalogs/de.po"),
  es: () => import("./catalogs/es.po"),
  fr: () => import("./catalogs/fr.po"),
  it: () => import("./catalogs/it.po"),
  pl: () => import("./catalogs/pl.po"),
  pt: () => import("./catalogs/pt.po"),
  ja: () => import("./catalogs/ja.po"),
};

export function isLanguage(code: unknown): code is Language {
  return typeof code === "string" && Object.hasOwn(CATALOGS, code);
}
