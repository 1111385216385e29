/** Line breaks and runs of spaces become one space. */
export function oneLine(text: string): string {
  return text.trim().replace(/\s+/g, " ");
}
