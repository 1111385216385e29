import "@/lib/device/plural-rules";

import { i18n } from "@lingui/core";
import { create } from "zustand";

import { phoneLocale } from "@/lib/device/locale";
import { watchPresence } from "@/lib/device/presence";
import { CATALOGS, isLanguage } from "@/lib/language/languages";
import { setRegion } from "@/lib/language/region";

const useWording = create<{ key?: string }>(() => ({}));

/** Changes when the language or the region does. Missing until the first catalog is read. */
export function useLanguageKey(): string | undefined {
  return useWording(({ key }) => key);
}

async function activate(): Promise<void> {
  const { languages, country, decimalSeparator, uses24Hours } = phoneLocale();
  const language = languages.find(isLanguage) ?? "en";
  const locale = country ? `${language}-${country}` : language;
  const { messages } = await CATALOGS[language]();
  // With a region, the plural rules would need Intl.Locale, which Hermes lacks.
  i18n.loadAndActivate({ locale: language, messages });
  setRegion({ locale, decimalSeparator, uses24Hours });
  useWording.setState({ key: [locale, decimalSeparator, uses24Hours].join() });
}

/** The settings can change while the app waits in the background. */
export function followLanguage(): () => void {
  void activate();
  return watchPresence((inForeground) => void (inForeground && activate()));
}
