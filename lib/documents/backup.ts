import { REVISION } from "@/lib/journal/migrations";
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Journal,
  LIST_NAMES,
} from "@/lib/journal/schema";

import { byteLength, excessOf, jsonBytes, LARGEST_BACKUP_BYTES, surelyFits } from "./backup-size";

// The format is described in docs/backups.md.

export const BACKUP_FORMAT = "life-balance-backup";
export const BACKUP_VERSION = 1;

/** Stored text that could not be understood. */
export interface SetAside {
  collection: string;
  text: string;
}

/** What the app could not make sense of when it wrote a backup. */
export interface Gaps {
  incomplete: readonly CollectionName[];
  setAside: readonly SetAside[];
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
    revision: REVISION,
    exportedAt,
    incomplete: gaps?.incomplete.length ? gaps.incomplete : undefined,
    data: backupData(journal),
    setAside: gaps?.setAside.length ? gaps.setAside : undefined,
  });
}

/** Each text under the name of its collection, for a text file. */
export function setAsideText(texts: readonly SetAside[]): string {
  return texts.map(({ collection, text }) => `${collection}\n${text}\n`).join("\n");
}

export interface FittedBackup {
  text: string;
  /** What there was no room for, as plain text for a file of its own. Nearly always empty. */
  leftOut: string;
}

/** Takes records off the end of the largest lists until the rest fit. */
function trimmed(journal: Journal): { kept: Journal; cut: SetAside[] } {
  let kept = journal;
  const cut: SetAside[] = [];
  const largestFirst = [...LIST_NAMES].sort(
    (a, b) => jsonBytes(journal[b]) - jsonBytes(journal[a]),
  );
  for (const name of largestFirst) {
    const records: object[] = [...journal[name]];
    let excess = excessOf(kept);
    if (excess <= 0) break;
    while (excess > 0 && records.length > 0) excess -= jsonBytes(records.pop() ?? {});
    kept = { ...kept, [name]: records };
    cut.push({ collection: name, text: JSON.stringify(journal[name].slice(records.length)) });
  }
  return { kept, cut };
}

/**
 * A backup that is sure to import. Saving keeps the records within the limit, but damaged text
 * comes on top of them, and so does a collection that reads again after the user went on without it.
 */
export function fittedBackup(journal: Journal, exportedAt: string, gaps: Gaps): FittedBackup {
  const text = backupText(journal, exportedAt, gaps);
  const fits =
    surelyFits(text.length) || (excessOf(journal) <= 0 && byteLength(text) <= LARGEST_BACKUP_BYTES);
  if (fits) return { text, leftOut: "" };
  const { kept, cut } = trimmed(journal);
  const incomplete = COLLECTION_NAMES.filter(
    (name) => gaps.incomplete.includes(name) || kept[name] !== journal[name],
  );
  return {
    text: backupText(kept, exportedAt, { incomplete, setAside: [] }),
    leftOut: setAsideText([...gaps.setAside, ...cut]),
  };
}
