import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import type { ChosenFile } from "@/lib/documents/backup-reader";

import { OUTBOX_FOLDER, shareFromOutbox } from "./outbox";

/** iOS never shows a sheet that is asked for while the picker is still sliding away. */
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
  // Any type, since Android greys out JSON files under a JSON filter. iOS makes its own copy.
  const options = { type: "*/*", copyToCacheDirectory: Platform.OS !== "ios" };
  const { assets } = await getDocumentAsync(options).finally(() => (picking = false));
  if (!assets?.[0]) return undefined;
  const copy = new File(assets[0].uri);
  if (Platform.OS === "ios") await new Promise((closed) => setTimeout(closed, PICKER_CLOSES_MS));
  try {
    return await read(copy);
  } finally {
    removeIfPossible(copy);
  }
}

/** Clears what earlier launches exported, picked or printed, and nothing else in the cache. */
export function sweepCache(): void {
  for (const folder of [OUTBOX_FOLDER, "DocumentPicker", "Print"]) {
    removeIfPossible(new Directory(Paths.cache, folder));
  }
}

function removeIfPossible(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The next launch tries again, and the system clears these folders when it needs the space.
  }
}
