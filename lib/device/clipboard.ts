import { setStringAsync } from "expo-clipboard";

/** False if it was not copied. */
export function copyToClipboard(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
