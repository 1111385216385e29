import {
  COLLECTION_NAMES,
  type CollectionName,
  type Journal,
  LIST_NAMES,
} from "@/lib/journal/schema";

import { byteLength, excessOf, jsonBytes, LARGEST_BACKUP_BYTES, surelyFits } from "./backup-size";

// The format is described in docs/data.md.

export const BACKUP_FORMAT = "life-balance-backup";
export const BACKUP_VERSION = 1;

/** What the app could not make sense of when it wrote a backup. */
export interface Gaps {
  incomplete: readonly CollectionName[];
  setAside: readonly { collection: string; text: string }[];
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

export interface FittedBackup {
  text: string;
  /** What there was no room for, as plain text for a file of its own. Nearly always empty. */
  leftOut: string;
}

/**
 * A backup that is sure to import. Saving keeps the records within the limit, but damaged text
 * comes on top of them, and so does a collection that reads again after the user went on without it.
 */
export function fittedBackup(journal: Journal, exportedAt: string, gaps: Gaps): FittedBackup {
  const whole = backupText(journal, exportedAt, gaps);
  if (surelyFits(whole.length)) return { text: whole, leftOut: "" };
  if (excessOf(journal) <= 0 && byteLength(whole) <= LARGEST_BACKUP_BYTES) {
    return { text: whole, leftOut: "" };
  }
  let kept = journal;
  const incomplete = new Set(gaps.incomplete);
  const leftOut = [...gaps.setAside];
  for (const name of [...LIST_NAMES].sort(
    (a, b) => jsonBytes(journal[b]) - jsonBytes(journal[a]),
  )) {
    const records: readonly object[] = journal[name];
    let end = records.length;
    for (let excess = excessOf(kept); excess > 0 && end > 0;)
      excess -= jsonBytes(records[--end] ?? {});
    if (end === records.length) continue;
    kept = { ...kept, [name]: records.slice(0, end) };
    incomplete.add(name);
    leftOut.push({ collection: name, text: JSON.stringify(records.slice(end)) });
  }
  return {
    text: backupText(kept, exportedAt, { incomplete: [...incomplete], setAside: [] }),
    leftOut: leftOut.map(({ collection, text }) => `${collection}\n${text}\n`).join("\n"),
  };
}
