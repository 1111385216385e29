import type { Moment } from "@/lib/journal/dates";
import { COLLECTION_NAMES, type CollectionName, type Journal } from "@/lib/journal/schema";

// The format is described in docs/data.md.

export const BACKUP_FORMAT = "life-balance-backup";
export const BACKUP_VERSION = 1;
export const LARGEST_BACKUP_BYTES = 50_000_000;

/** What the app could not make sense of when it wrote a backup. */
export interface Gaps {
  incomplete: readonly CollectionName[];
  setAside: readonly { collection: string; text: string }[];
}

export function backupName({ localDate }: Moment): string {
  return `wheel-life-backup-${localDate}.json`;
}

/** The journal as a backup holds it. Pro belongs to the store account, so it is left out. */
export function backupData(journal: Journal): object {
  const collections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, journal[name]]));
  return { ...collections, settings: { ...journal.settings, isPro: undefined } };
}

export function backupText(journal: Journal, exportedAt: string, gaps?: Gaps): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    incomplete: gaps?.incomplete.length ? gaps.incomplete : undefined,
    data: backupData(journal),
    setAside: gaps?.setAside.length ? gaps.setAside : undefined,
  });
}

export function isTooLargeToImport(text: string): boolean {
  const mayBe = text.length * 3 > LARGEST_BACKUP_BYTES;
  return mayBe && new TextEncoder().encode(text).length > LARGEST_BACKUP_BYTES;
}
