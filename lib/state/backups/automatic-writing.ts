import { type BackupFolder, openBackupFolder } from "@/lib/device/backup-folder";
import { fittedBackup } from "@/lib/documents/backup";
import { hasEntries } from "@/lib/documents/backup-contents";
import { automaticName, backupsAmong } from "@/lib/journal/backups/file-names";
import { isIrreplaceable, surplusOf } from "@/lib/journal/backups/retention";
import { localTimeAt } from "@/lib/journal/dates";
import { type Journal, LIST_NAMES } from "@/lib/journal/schema";

import { currentJournal } from "../journal-store";
import { incompleteCollections } from "../session";
import { type Automatic, NO_FOLDER, noteAutomatic, readAutomatic, type Trouble } from "./facts";
import { encrypted, workingKey } from "./recovery-key";
import { onceAllIsSaved } from "./saved-journal";

export function entriesDiffer(one: Journal, other: Journal): boolean {
  return LIST_NAMES.some((name) => one[name] !== other[name]);
}

/** The files that may be pruned, less the newest, which then stays for good. */
export function filesBeforeLast({ files = [], last }: Automatic): NonNullable<Automatic["files"]> {
  return files.filter(({ address }) => address !== last?.address);
}

function removeIfPossible(folder: BackupFolder, address: string | undefined): void {
  try {
    if (address) folder.remove(address);
  } catch {
    // It has gone already, or else is only in the way: no reason to go without a backup.
  }
}

/** The file's address, once it has read back the same. */
async function writeWhole(folder: BackupFolder, day: string, text: string): Promise<string> {
  const { serial: lastSerial = 0, unfinished } = readAutomatic();
  removeIfPossible(folder, unfinished);
  const serial = 1 + Math.max(lastSerial, backupsAmong(folder.names())[0]?.serial ?? 0);
  const name = automaticName(day, serial);
  await noteAutomatic({ serial, unfinished: name });
  const address = folder.reserve(name);
  await noteAutomatic({ unfinished: address });
  try {
    const file = folder.fileAt(address);
    file.write(text);
    if ((await file.text()) !== text) throw new Error("The backup did not read back.");
    return address;
  } catch (failure) {
    removeIfPossible(folder, address);
    throw failure;
  }
}

/** A file that the user has removed does not count as kept. */
async function prune(folder: BackupFolder): Promise<void> {
  const isThere = ({ address }: { address: string }): boolean => folder.fileAt(address).exists;
  const files = readAutomatic().files?.filter(isThere) ?? [];
  const surplus = surplusOf(files);
  for (const { address } of surplus) removeIfPossible(folder, address);
  await noteAutomatic({ files: files.filter((file) => !surplus.includes(file) || isThere(file)) });
}

async function backUp(folder: BackupFolder, key: string): Promise<Trouble | undefined> {
  const { journal, series, texts } = await onceAllIsSaved(async (storage) => ({
    journal: storage.journal,
    series: storage.ledger.facts.series,
    ...(await storage.setAside.read()),
  }));
  if (incompleteCollections().length > 0) return "damaged";
  if (!hasEntries(journal)) return undefined;
  const { at, localDate: day } = localTimeAt(new Date());
  const { text } = fittedBackup(journal, at, { incomplete: [], setAside: texts });
  const address = await writeWhole(folder, day, await encrypted(text, key));

  const before = readAutomatic();
  const last = { address, day, series, size: text.length };
  const isSpared = before.last && isIrreplaceable(before.last, last);
  await noteAutomatic({
    files: [...(isSpared ? filesBeforeLast(before) : (before.files ?? [])), { address, day }],
    unfinished: undefined,
    last,
    isBehind: entriesDiffer(journal, currentJournal()),
    isDue: false,
  });
  await prune(folder);
  return undefined;
}

/** Checks the key, the folder and the last file, and writes a backup if one is owed. */
export async function tendBackups(): Promise<Trouble | undefined> {
  const key = await workingKey();
  if (!key) {
    // As after a transfer: the folder and its files were another install's.
    await noteAutomatic(NO_FOLDER);
    return "key";
  }
  const { folder: picked, last, isDue } = readAutomatic();
  const folder = openBackupFolder(picked);
  if (!folder) return "folder";
  const isLastThere = last && folder.fileAt(last.address).exists;
  if (!isLastThere) await noteAutomatic({ last: undefined });
  return isDue || !isLastThere ? backUp(folder, key) : undefined;
}
