import { groupedBy } from "@/lib/journal/collections";
import type { CollectionName } from "@/lib/journal/schema";

/** The part of AsyncStorage that the journal uses. Its `multi` calls are not atomic on iOS. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** A key's text, `null` if it has none, or `undefined` if the read failed. */
export type Found = string | null | undefined;

export type Read = (key: string) => Promise<Found>;

export const KEY_PREFIX = "wheel-life:";
/** Names the collections to read from their undo keys. Absent when no change is under way. */
export const UNDO_MARKER = `${KEY_PREFIX}undo`;

/** Holds the collection's plain JSON, or the list of its parts. */
export function headKey(name: CollectionName): string {
  return KEY_PREFIX + name;
}

/** While this key exists it holds the head, and the head's own key holds a list that went unread. */
export function movedKey(name: CollectionName): string {
  return `${KEY_PREFIX}moved:${name}`;
}

export function undoKey(name: CollectionName): string {
  return `${UNDO_MARKER}:${name}`;
}

export function partPrefix(name: CollectionName): string {
  return `${KEY_PREFIX}part:${name}:`;
}

/** Keys made from one label sort in the order of their slices. */
export function sliceKey(label: string, index: number): string {
  return `${label}:${String(index).padStart(4, "0")}`;
}

/** The keys of each part of a collection that storage holds, whether or not a head lists it. */
export function storedParts(name: CollectionName, allKeys: readonly string[]): string[][] {
  const prefix = partPrefix(name);
  const keys = allKeys.filter((key) => key.startsWith(prefix));
  const parts = groupedBy(keys, (key) => key.slice(prefix.length).split(":")[0]);
  return [...parts.values()].map((slices) => slices.sort());
}

/** iOS keeps a longer value in a file, and deletes that before it records a short one in its place. */
export const IOS_INLINE_LENGTH = 1024;

/** UTF-16 units. At three bytes each this is still under 500 kB. */
export const SLICE_LENGTH = 160_000;

/** Cuts text into values that Android can read back, never through a surrogate pair. */
export function sliceText(text: string): string[] {
  const slices: string[] = [];
  for (let start = 0; start < text.length;) {
    const full = start + SLICE_LENGTH;
    const end = (text.codePointAt(full - 1) ?? 0) > 0xffff ? full - 1 : full;
    slices.push(text.slice(start, end));
    start = end;
  }
  return slices;
}

/** JSON has no `undefined`, so that stands for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** By the words that SQLite, iOS and browsers use for it. */
export function isStorageFull(failure: unknown): boolean {
  return /full|quota|space/i.test(String(failure));
}
