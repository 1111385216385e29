/** Phones apply the system's text size themselves. */
export const sizeFactor: number = 1;

export function familyList(family: string): string {
  return family;
}
