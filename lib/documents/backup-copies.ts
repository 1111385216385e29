import { groupedBy } from "@/lib/journal/collections";

import { type Backup, readBackupData } from "./backup-reader";
import { checksum } from "./checksum";

/** A safety copy holds a backup's `data`. Its name says the rest, so listing reads no file. */
export interface Copy {
  /** The copies of one unbroken journal. A copy only ever replaces one of its own series. */
  series: string;
  /** Milliseconds since 1970. */
  takenAt: number;
  checksum: string;
}

const NAME = /^([\w-]+)\.(\d{1,14})\.([\da-f-]+)\.json$/;

export function copyName(copy: Copy): string {
  return `${copy.series}.${copy.takenAt}.${copy.checksum}.json`;
}

/** The copies among these file names, by series. Both are newest first. */
export function copiesBySeries(names: readonly string[]): Map<string, Copy[]> {
  const copies = names.flatMap((name): Copy[] => {
    const [, series, takenAt, sum] = NAME.exec(name) ?? [];
    return series && sum ? [{ series, takenAt: Number(takenAt), checksum: sum }] : [];
  });
  copies.sort((a, b) => b.takenAt - a.takenAt);
  return groupedBy(copies, (copy) => copy.series);
}

/** Nothing if the file is not what was written. */
export function readCopy(copy: Copy, bytes: Uint8Array): Backup | undefined {
  const text = new TextDecoder().decode(bytes);
  if (checksum(text) !== copy.checksum) return undefined;
  const read = readBackupData(JSON.parse(text));
  if ("cause" in read) return undefined;
  return { ...read, exportedAt: new Date(copy.takenAt).toISOString(), incomplete: [] };
}
