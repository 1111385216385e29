import { memoized } from "@/lib/journal/collections";
import { type CollectionName, type Journal, LIST_NAMES } from "@/lib/journal/schema";
import { withDefaultAreas } from "@/lib/journal/schema/blank";
import { LARGEST_JOURNAL_MB } from "@/lib/journal/schema/fields";

// One measure for saving, exporting and importing, so that what one allows the others do too.

export const LARGEST_BACKUP_BYTES = LARGEST_JOURNAL_MB * 1_000_000;

/** The fields around `data`, at their longest, and the names of the collections. */
const FRAME_BYTES = 500;
/** Settings count as at least this, so that a full journal can still change them. */
const SETTINGS_BYTES = 300;

export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

export const jsonBytes = memoized((value: object): number => byteLength(JSON.stringify(value)));

/** Spares most journals the measuring: a UTF-16 unit is three bytes at most. */
export function surelyFits(jsonLength: number): boolean {
  return 3 * jsonLength < 0.99 * LARGEST_BACKUP_BYTES;
}

/** By how many bytes collections of these sizes overfill a backup. Up to 0 means that they fit. */
export function excessBytes(bytesOf: (name: CollectionName) => number): number {
  const lists = LIST_NAMES.reduce((sum, name) => sum + bytesOf(name), 0);
  return FRAME_BYTES + Math.max(bytesOf("settings"), SETTINGS_BYTES) + lists - LARGEST_BACKUP_BYTES;
}

/** The same for a journal as an import would store it. */
export function excessOf(journal: Journal): number {
  const imported = { ...journal, lifeAreas: withDefaultAreas(journal.lifeAreas) };
  return excessBytes((name) => jsonBytes(imported[name]));
}
