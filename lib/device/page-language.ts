/** Only a browser is told. A phone's screen reader follows the system. */
export function declareLanguage(_locale: string): void {}
