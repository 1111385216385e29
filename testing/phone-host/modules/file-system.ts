import { posix } from "node:path";

import { type Device, keptOnDevice } from "../device";
import { nativeModule } from "../native-calls";
import type { StandIn } from "../stand-in";

const CACHE = "file:///cache";
const EXPO_GO_CACHE = "file:///expo-go/cache";

/** Files whose provider does not say how large they are, by URI. */
export const unsizedFilesOf = keptOnDevice(() => new Set<string>());

/** Where the picker and the printer write. Android's Expo Go keeps an app out of that folder. */
export function librariesCache({ os, settings }: Device): string {
  return settings.expoGo && os === "android" ? EXPO_GO_CACHE : CACHE;
}

const TREE = "content://com.android.externalstorage.documents/tree/primary%3A";

/** The folder that the user picks next on Android. Nothing means that they cancel. */
export const folderPickerOf = keptOnDevice((): { next?: string } => ({ next: "Documents" }));

/** What lies in a picked folder is kept as "sdcard/Documents/name". */
function keyOf(uri: string): string {
  const path = decodeURIComponent(uri).replace(/\/$/, "");
  if (!uri.startsWith(TREE)) return path;
  // Android ignores a name that is merely joined on to a folder's address.
  const [folder = "", kind, document = ""] = uri.slice(TREE.length).split("/");
  return `sdcard/${decodeURIComponent(kind === "document" ? document : folder).replace("primary:", "")}`;
}

/** The file's key in `device.files`. Throws if the app may not touch it. */
export function permitted(uri: string): string {
  if (uri.startsWith(EXPO_GO_CACHE)) throw new Error("Missing permission for accessing the file.");
  return keyOf(uri);
}

export const fileSystem: StandIn = (app) => {
  const { device } = app;
  const disk = device.files;

  /** Opens a property to faults. A phone that cannot tell does not throw, but says "none". */
  function canTell(name: string): boolean {
    const fault = !app.loop.stopped && device.fault({ name, args: [] });
    if (fault === "kill") app.kill();
    return !fault;
  }

  const isFile = ({ uri }: Entry) => !uri.startsWith(EXPO_GO_CACHE) && disk.files.has(keyOf(uri));
  const isFolder = ({ uri }: Entry) => disk.folders.has(keyOf(uri));

  class Entry {
    constructor(public uri: string) {}

    validatePath(): void {}

    delete(): void {
      disk.remove(permitted(this.uri));
    }
  }

  function read(file: Entry): Uint8Array {
    disk.reads++;
    return disk.read(permitted(file.uri));
  }

  function move(file: Entry, uri: string): void {
    disk.move(permitted(file.uri), permitted(uri));
    file.uri = uri;
  }

  function makeFolder(folder: string, withParents: boolean): void {
    const parent = posix.dirname(folder);
    if (!disk.folders.has(parent)) {
      if (!withParents || !parent.includes("/")) throw new Error(`No folder for ${folder}`);
      makeFolder(parent, true);
    }
    disk.folders.add(folder);
  }

  class FileSystemFile extends Entry {
    get exists(): boolean {
      return canTell("FileSystemFile.exists") && isFile(this);
    }

    get size(): number | null {
      if (!canTell("FileSystemFile.size")) return null;
      const known = isFile(this) && !unsizedFilesOf(device).has(this.uri);
      return known ? disk.read(keyOf(this.uri)).length : 0;
    }

    write(content: string | Uint8Array, options?: { encoding?: BufferEncoding }): void {
      if (this.uri.startsWith(TREE) && !isFile(this)) throw new Error("Use Directory.createFile");
      const bytes =
        typeof content === "string" && options?.encoding
          ? Buffer.from(content, options.encoding)
          : content;
      disk.write(permitted(this.uri), bytes);
    }

    open(): object {
      const readBytes = (count: number) => disk.read(permitted(this.uri)).subarray(0, count);
      return nativeModule(app, "FileSystemFileHandle", { readBytes, close() {} });
    }

    bytesSync(): Uint8Array {
      return read(this);
    }

    async bytes(): Promise<Uint8Array> {
      return read(this);
    }

    async text(): Promise<string> {
      return read(this).toString();
    }

    async copy(target: Entry): Promise<void> {
      disk.write(permitted(target.uri), disk.read(permitted(this.uri)));
    }

    async move(target: Entry): Promise<void> {
      move(this, target.uri);
    }

    rename(name: string): void {
      move(this, `${posix.dirname(this.uri)}/${name}`);
    }
  }

  class FileSystemDirectory extends Entry {
    get exists(): boolean {
      return canTell("FileSystemDirectory.exists") && isFolder(this);
    }

    create({ idempotent = false, intermediates = false } = {}): void {
      if (isFolder(this) && !idempotent) throw new Error(`${this.uri} already exists`);
      makeFolder(permitted(this.uri), intermediates);
    }

    /** As Android's own provider does, which renames a file whose name is taken. */
    createFile(name: string): { uri: string } {
      const folder = keyOf(this.uri);
      let path = `${folder}/${name}`;
      while (disk.files.has(path)) path = path.replace(/\.json$/, " (1).json");
      if (!isFolder(this)) throw new Error("The file could not be created");
      disk.put(path, "");
      return {
        uri: `${this.uri}document/${encodeURIComponent(path.replace("sdcard/", "primary:"))}`,
      };
    }

    listAsRecords(): object[] {
      if (!isFolder(this)) throw new Error(`No folder at ${this.uri}`);
      return [...disk.folders, ...disk.files.keys()]
        .filter((uri) => posix.dirname(uri) === permitted(this.uri))
        .map((uri) => ({ uri, isDirectory: disk.folders.has(uri) }));
    }
  }

  return {
    expo: {
      FileSystem: {
        FileSystemFile,
        FileSystemDirectory,
        async pickDirectoryAsync() {
          const { next } = folderPickerOf(device);
          if (!next) throw Object.assign(new Error("Cancelled"), { code: "ERR_PICKER_CANCELLED" });
          disk.folders.add(`sdcard/${next}`);
          return { uri: `${TREE}${encodeURIComponent(next)}/` };
        },
        FileSystemUploadTask: class {},
        FileSystemDownloadTask: class {},
        cacheDirectory: `${CACHE}/`,
        documentDirectory: "file:///documents/",
      },
    },
  };
};
