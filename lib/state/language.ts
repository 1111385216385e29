import "@/lib/device/plural-rules";

import { i18n } from "@lingui/core";
import * as v from "valibot";
import { create } from "zustand";

import { type Language, LANGUAGES } from "@/lib/content/languages";
import { phoneLocale } from "@/lib/device/locale";
import { declareLanguage } from "@/lib/device/page-language";
import { watchPresence } from "@/lib/device/presence";
import { CATALOGS, isLanguage } from "@/lib/language/languages";
import { setRegion } from "@/lib/language/region";

import { deviceFact, readFact } from "./device-facts";
import { useSideStore } from "./drafts/side-store";

/** Missing while the app follows the phone. */
export const CHOSEN_LANGUAGE = deviceFact("language", v.picklist(LANGUAGES));

const useWording = create<{ key?: string }>(() => ({}));

/** Changes when the language or the region does. Missing until the first catalog is read. */
export function useLanguageKey(): string | undefined {
  return useWording(({ key }) => key);
}

let wanted: Language | undefined;

async function activate(): Promise<void> {
  const { languages, country, decimalSeparator, uses24Hours } = phoneLocale();
  const asked = (wanted = readFact(CHOSEN_LANGUAGE) ?? languages.find(isLanguage) ?? "en");
  // A browser fetches a catalog, which fails once its server is out of reach.
  const catalog = await CATALOGS[asked]().catch(() => undefined);
  const language = catalog ? asked : "en";
  const { messages } = catalog ?? (await CATALOGS.en());
  if (asked !== wanted) return;

  const locale = country ? `${language}-${country}` : language;
  const key = [locale, decimalSeparator, uses24Hours].join();
  if (key === useWording.getState().key) return;
  // With a region, the plural rules would need Intl.Locale, which Hermes lacks.
  i18n.loadAndActivate({ locale: language, messages });
  setRegion({ locale, decimalSeparator, uses24Hours });
  declareLanguage(locale);
  useWording.setState({ key });
}

/** Starts once the launch has read the user's choice. The phone's settings can change meanwhile. */
export function followLanguage(): () => void {
  const { key } = CHOSEN_LANGUAGE;
  const stops = [
    useSideStore.subscribe((now, before) => {
      if (!wanted || now[key] !== before[key]) void activate();
    }),
    watchPresence((inForeground) => void (inForeground && wanted && activate())),
  ];
  return () => stops.forEach((stop) => stop());
}
