import { getCalendars, getLocales } from "expo-localization";

interface PhoneLocale {
  /** Language codes, the most wanted first. */
  languages: (string | null)[];
  country: string | undefined;
  decimalSeparator: string;
  uses24Hours: boolean | undefined;
}

export function phoneLocale(): PhoneLocale {
  const locales = getLocales();
  const [{ regionCode, decimalSeparator }] = locales;
  return {
    languages: locales.map(({ languageCode }) => languageCode),
    // Intl throws on anything that is not shaped like a region.
    country: regionCode?.match(/^([A-Z]{2}|\d{3})$/)?.[0],
    // Figures are set in Latin digits, which no region writes with the Arabic sign.
    decimalSeparator: decimalSeparator === "," ? "," : ".",
    uses24Hours: getCalendars()[0].uses24hourClock ?? undefined,
  };
}
