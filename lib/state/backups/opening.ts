import { t } from "@lingui/core/macro";

import { openBackupFolder } from "@/lib/device/backup-folder";
import { keyIdOf, unseal } from "@/lib/device/cipher";
import { withChosenFile } from "@/lib/device/files";
import {
  type Backup,
  type ChosenFile,
  readBackup,
  readBackupFile,
} from "@/lib/documents/backup-reader";
import type { EncryptedBackup } from "@/lib/documents/encrypted-backup";
import { backupsAmong } from "@/lib/journal/backups/file-names";
import type { FileRefusal } from "@/lib/journal/schema/file-refusal";

import { askForKey, storedKeyFor } from "./recovery-key";
import { whileBusy } from "./status";

type Read = Backup | EncryptedBackup | FileRefusal | undefined;

/** With the key that the file needed. Nothing if the user gave up. */
export type Opening = (({ backup: Backup } | FileRefusal) & { key?: string }) | undefined;

function reading<Result>(work: () => Promise<Result>): Promise<Result | undefined> {
  return whileBusy(t`Reading the file…`, work);
}

async function keyFor(
  { keyId, sealed }: EncryptedBackup,
  known?: string,
): Promise<string | undefined> {
  // A damaged id must not shut the right key out.
  const fits = async (key: string): Promise<boolean> =>
    (await keyIdOf(key)) === keyId || (await unseal(sealed, key)) !== undefined;
  if (known && (await fits(known))) return known;
  return (await storedKeyFor(keyId)) ?? askForKey({ purpose: "open", fits });
}

async function opened(read: Read, knownKey?: string): Promise<Opening> {
  if (!read || "cause" in read) return read;
  if ("journal" in read) return { backup: read };
  const key = await keyFor(read, knownKey);
  if (!key) return undefined;
  return reading(async (): Promise<Opening> => {
    const bytes = await unseal(read.sealed, key);
    if (!bytes) return { cause: "cutShort", key };
    const inside = readBackup(bytes);
    return "cause" in inside ? { ...inside, key } : { backup: inside, key };
  });
}

export async function openChosenBackup(): Promise<Opening> {
  return opened(await withChosenFile((file) => reading(() => readBackupFile(file))));
}

/** The automatic backups in the app's own folder, newest first. Only iOS has one. */
export function foundBackups(): ChosenFile[] {
  try {
    const folder = openBackupFolder();
    return folder ? backupsAmong(folder.names()).map(({ name }) => folder.fileAt(name)) : [];
  } catch {
    // "Import backup" still reaches them.
    return [];
  }
}

/** The newest that is whole. A kill may have cut the very newest short. */
export async function openFoundBackup(): Promise<Opening> {
  let opening: Opening = { cause: "noData" };
  for (const file of foundBackups()) {
    opening = await opened(await reading(() => readBackupFile(file)), opening.key);
    if (!opening || "backup" in opening) break;
  }
  return opening;
}
