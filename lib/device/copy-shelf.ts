import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

/** Where safety copies are kept. Any call may throw. */
export interface CopyShelf {
  names(): string[];
  read(name: string): Uint8Array;
  /** The name appears only once the whole text is there. */
  write(name: string, text: string): void;
  remove(name: string): void;
}

/** iCloud takes an app's documents and skips its cache. On Android, backup is off for the app. */
function folder(): Directory {
  return new Directory(Platform.OS === "ios" ? Paths.cache : Paths.document, "safety-copies");
}

const UNFINISHED = "unfinished";

/** Half a copy takes room, and may hold words that have since been deleted. */
function removeUnfinished(): void {
  const file = new File(folder(), UNFINISHED);
  if (file.exists) file.delete();
}

export const copyShelf: CopyShelf | undefined = {
  names() {
    const shelf = folder();
    return shelf.exists ? shelf.list().map((entry) => entry.name) : [];
  },
  read: (name) => new File(folder(), name).bytesSync(),
  write(name, text) {
    folder().create({ idempotent: true });
    const file = new File(folder(), UNFINISHED);
    try {
      file.write(text);
      file.rename(name);
    } finally {
      removeUnfinished();
    }
  },
  remove(name) {
    removeUnfinished();
    new File(folder(), name).delete();
  },
};
