import { groupedBy } from "@/lib/journal/collections";
import { REVISION } from "@/lib/journal/migrations";
import type { Journal } from "@/lib/journal/schema";

import { backupData } from "./backup";
import { type Backup, readBackupData } from "./backup-reader";
import { checksum } from "./checksum";

/** A safety copy holds a backup's `data`. Its name says the rest, so listing reads no file. */
export interface Copy {
  /** The copies of one unbroken journal. A copy only ever replaces one of its own series. */
  series: string;
  /** Milliseconds since 1970, by a clock that may have been wrong. */
  takenAt: number;
  /** The text's length. 1.0.0 added a hash. */
  measure: string;
  /** Counts up across every series on this phone. 0 on the copies of 1.0.0. */
  serial: number;
}

const NAME = /^([\w-]+)\.(\d{1,14})\.([\da-f-]+)(?:\.(\d+))?\.json$/;

export function copyName({ series, takenAt, measure, serial }: Copy): string {
  return `${series}.${takenAt}.${measure}${serial ? `.${serial}` : ""}.json`;
}

export function copyText(journal: Journal): string {
  return JSON.stringify({ revision: REVISION, ...backupData(journal) });
}

/** The copies among these file names, by series. Both are newest first. */
export function copiesBySeries(names: readonly string[], now: number): Map<string, Copy[]> {
  const copies = names.flatMap((name): Copy[] => {
    const [, series, takenAt, measure, serial = 0] = NAME.exec(name) ?? [];
    if (!series || !measure) return [];
    return [{ series, takenAt: Number(takenAt), measure, serial: Number(serial) }];
  });
  // With no serial only the clock tells, and a series dated ahead was written under a wrong one.
  const ahead = new Set(copies.flatMap(({ series, takenAt }) => (takenAt > now ? series : [])));
  const doubt = ({ series }: Copy): number => Number(ahead.has(series));
  copies.sort((a, b) => b.serial - a.serial || doubt(a) - doubt(b) || b.takenAt - a.takenAt);
  return groupedBy(copies, (copy) => copy.series);
}

/** Throws if the file is not what was written. One that is torn or has a hole is not JSON. */
export function readCopy(copy: Copy, bytes: Uint8Array): Backup {
  const text = new TextDecoder().decode(bytes);
  const measure = copy.serial ? String(text.length) : checksum(text);
  if (measure !== copy.measure) throw new Error("The copy has changed.");
  const data: { revision?: unknown } = JSON.parse(text);
  const read = readBackupData(data, data.revision);
  if ("cause" in read) throw new Error(`The copy is refused: ${read.cause}.`);
  return { ...read, exportedAt: new Date(copy.takenAt).toISOString(), incomplete: [] };
}
