import { checksum } from "@/lib/documents/checksum";
import { groupedBy } from "@/lib/journal/collections";
import type { CollectionName } from "@/lib/journal/schema";

import { type KeyValueStore, SET_ASIDE_PREFIX, sliceText } from "./keys";

/** Stored text that could not be understood, kept exactly as it was found. */
export interface SetAside {
  collection: string;
  text: string;
}

/** The key follows from the text, so meeting the same damage again adds nothing. */
export async function setAside(
  store: KeyValueStore,
  name: CollectionName,
  text: string,
): Promise<void> {
  const prefix = `${SET_ASIDE_PREFIX}${name}:${checksum(text)}:`;
  for (const [index, slice] of sliceText(text).entries()) {
    await store.setItem(prefix + String(index).padStart(4, "0"), slice);
  }
}

export async function readSetAside(store: KeyValueStore): Promise<SetAside[]> {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(SET_ASIDE_PREFIX)).sort();
  const texts = groupedBy(keys, (key) => key.slice(SET_ASIDE_PREFIX.length, key.lastIndexOf(":")));
  // A slice that cannot be read today must not keep the others out of an export.
  const read = (key: string): Promise<string | null> => store.getItem(key).catch(() => null);
  return Promise.all(
    [...texts].map(async ([label, sliceKeys]) => ({
      collection: label.slice(0, label.indexOf(":")),
      text: (await Promise.all(sliceKeys.map(read))).join(""),
    })),
  );
}
