import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import type { ChosenFile } from "@/lib/documents/backup-reader";
import { isRecord } from "@/lib/journal/schema/fields";

import { withSystemScreen } from "./system-screen";

type BackupFile = ChosenFile & Pick<File, "exists" | "write" | "text">;

/** Where automatic backups go. Any call may throw. */
export interface BackupFolder {
  /** Empty for a picked folder, whose addresses need not hold names. */
  names(): string[];
  /** The address for a new file, which is never that of an existing one. */
  reserve(name: string): string;
  fileAt(address: string): BackupFile;
  /** Also takes the name of a file that was reserved, and whose address was lost. */
  remove(address: string): void;
}

/** The app's folder in Files. A file's address is its name, since an update moves the folder. */
const DOCUMENTS: BackupFolder = {
  names: () => Paths.document.list().map((entry) => entry.name),
  reserve: (name) => name,
  fileAt: (name) => new File(Paths.document, name),
  remove: (name) => new File(Paths.document, name).delete(),
};

/** Nothing on Android if no folder was picked, or it is gone, or the app may no longer use it. */
export function openBackupFolder(picked?: string): BackupFolder | undefined {
  if (Platform.OS === "ios") return DOCUMENTS;
  const folder = picked ? new Directory(picked) : undefined;
  if (!folder?.exists) return undefined;
  return {
    names: () => [],
    // Only the folder's provider can make a file. It chooses the address, and may change the name.
    reserve: (name) => folder.createFile(name, "application/json").uri,
    fileAt: (address) => new File(address),
    remove(address) {
      const file = address.startsWith("content:")
        ? new File(address)
        : folder.list().find((entry) => entry.name === address && entry.size === 0);
      file?.delete();
    },
  };
}

/** Android keeps the permission. Nothing comes back if the user cancels. */
export async function pickFolder(): Promise<string | undefined> {
  try {
    return (await withSystemScreen(() => Directory.pickDirectoryAsync())).uri;
  } catch (error) {
    if (isRecord(error) && error.code === "ERR_PICKER_CANCELLED") return undefined;
    throw error;
  }
}
