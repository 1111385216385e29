import { Directory, type File, Paths } from "expo-file-system";

/** The cache folders that the user's words pass through. The libraries chose the last two names. */
export const CACHE_FOLDERS = { outbox: "outbox", picked: "DocumentPicker", printed: "Print" };

export function emptiedCacheFolder(...path: string[]): Directory {
  const folder = new Directory(Paths.cache, ...path);
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });
  return folder;
}

export function removeIfPossible(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The next launch tries again, and the system clears these folders when it needs the space.
  }
}
