/** React Native Web sets sizes in pixels, which would ignore the browser's text size. */
export const sizeFactor = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** Without a fallback, a script that the font lacks would be set in a serif. */
export function familyList(family: string): string {
  const fontFamily = `${family}, system-ui, sans-serif`;
  return fontFamily;
}
