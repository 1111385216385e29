import type { Messages } from "@lingui/core";

import { messages as english } from "./catalogs/en.po";

/** Each language's catalog, which is read only when it is the one in use. */
export const CATALOGS = {
  en: async () => ({ messages: english }),
} satisfies Record<string, () => Promise<{ messages: Messages }>>;

export type Language = keyof typeof CATALOGS;

export function isLanguage(code: string | null | undefined): code is Language {
  return typeof code === "string" && Object.hasOwn(CATALOGS, code);
}
