import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";

import type { ChosenFile } from "@/lib/documents/backup-reader";

import { CACHE_FOLDERS, emptiedCacheFolder, removeIfPossible } from "./cache";
import { shareFromOutbox } from "./outbox";
import { withSystemScreen } from "./system-screen";

type Reader<Result> = (file: File) => Promise<Result>;

/** iOS never shows a sheet that is asked for while the picker slides away, and tells of no end to that. */
const PICKER_CLOSES_MS = 500;

let picking = false;

export function handOverFile(name: string, type: string, text: string): Promise<void> {
  return shareFromOutbox(name, type, (file) => file.write(text));
}

/** Has the user choose a file, and lends it to `read`. Nothing comes back if they cancel. */
export async function withChosenFile<Result>(
  read: (file: ChosenFile) => Promise<Result>,
): Promise<Result | undefined> {
  // A second picker would throw, so a double tap counts as a cancel.
  if (picking) return undefined;
  picking = true;
  // Any type, since Android greys out JSON files under a JSON filter. No copy, since the picker
  // would make one before the size is known, in a folder that Android's Expo Go cannot read.
  const options = { type: "*/*", copyToCacheDirectory: false };
  const { assets } = await withSystemScreen(() => getDocumentAsync(options)).finally(
    () => (picking = false),
  );
  if (!assets?.[0]) return undefined;
  const chosen = new File(assets[0].uri);
  const lend: Reader<Result> = (file) =>
    read({ size: file.size, bytes: () => file.bytes(), start: (count) => startOf(file, count) });
  return Platform.OS === "ios" ? readSystemCopy(chosen, lend) : readOriginal(chosen, lend);
}

/** The whole file, from those of Android's providers that give no part of one. */
async function startOf(file: File, count: number): Promise<Uint8Array> {
  try {
    const handle = file.open(FileMode.ReadOnly);
    const start = handle.readBytes(count);
    handle.close();
    return start.length === count ? start : file.bytes();
  } catch {
    return file.bytes();
  }
}

/** iOS hands over a copy, which is the app's to remove. */
async function readSystemCopy<Result>(copy: File, read: Reader<Result>): Promise<Result> {
  await new Promise((closed) => setTimeout(closed, PICKER_CLOSES_MS));
  try {
    return await read(copy);
  } finally {
    removeIfPossible(copy);
  }
}

/** Android hands over the user's own file. Deleting or moving it would destroy their backup. */
async function readOriginal<Result>(original: File, read: Reader<Result>): Promise<Result> {
  if (original.size > 0) return read(original);
  // Some providers give no size. A copy has one, so a huge file is still refused unread.
  const folder = emptiedCacheFolder(CACHE_FOLDERS.picked);
  try {
    const copy = new File(folder, "chosen");
    await original.copy(copy);
    return await read(copy);
  } finally {
    removeIfPossible(folder);
  }
}

/** Clears what earlier launches exported, picked or printed, and nothing else in the cache. */
export function sweepCache(): void {
  for (const folder of Object.values(CACHE_FOLDERS)) {
    removeIfPossible(new Directory(Paths.cache, folder));
  }
}
