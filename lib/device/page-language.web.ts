/** For screen readers, hyphens and the choice of Japanese letter shapes. */
export function declareLanguage(locale: string): void {
  document.documentElement.lang = locale;
}
