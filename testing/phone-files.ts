import { posix } from "node:path";

const CACHE = "file:///cache";
const DOCUMENTS = "file:///documents";

interface SharedFile {
  uri: string;
  name: string;
  mimeType: string | undefined;
  bytes: Buffer;
}

/** A phone's disk, share sheet and file picker, written from the libraries' types and source. */
export class PhoneFiles {
  /** By URI. */
  files = new Map<string, Buffer>();
  folders = new Set<string>();
  shared: SharedFile[] = [];
  /** What the user picks next. Nothing means that they cancel. */
  nextPick?: Uint8Array;
  reads = 0;
  /** A write is not atomic: "full" stops half way, and "kill" also refuses every later change. */
  writeFault?: "full" | "kill";
  private killed = false;

  /** A fresh install. */
  reset(): void {
    this.files.clear();
    this.folders = new Set([CACHE, DOCUMENTS]);
    this.shared = [];
    this.nextPick = undefined;
    this.restart();
  }

  restart(): void {
    this.writeFault = undefined;
    this.killed = false;
    this.reads = 0;
  }

  /** Leaves a file as a native library would, folder and all. */
  put(uri: string, content: string | Uint8Array): void {
    this.folders.add(posix.dirname(uri));
    this.files.set(uri, Buffer.from(content));
  }

  read(uri: string): Buffer {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`No file at ${uri}`);
    return bytes;
  }

  write(uri: string, content: string | Uint8Array): void {
    this.expectRunning();
    if (!this.folders.has(posix.dirname(uri))) throw new Error(`No folder for ${uri}`);
    const bytes = Buffer.from(content);
    this.files.set(uri, this.writeFault ? bytes.subarray(0, bytes.length >> 1) : bytes);
    this.killed = this.writeFault === "kill";
    if (this.writeFault) throw new Error("The write did not finish");
  }

  move(from: string, to: string): void {
    this.expectRunning();
    if (this.files.has(to)) throw new Error(`${to} already exists`);
    if (!this.folders.has(posix.dirname(to))) throw new Error(`No folder for ${to}`);
    this.files.set(to, this.read(from));
    this.files.delete(from);
  }

  remove(uri: string): void {
    this.expectRunning();
    if (!this.files.delete(uri) && !this.folders.delete(uri)) throw new Error(`Nothing at ${uri}`);
    for (const inside of this.under(uri)) this.files.delete(inside);
    for (const inside of this.folders)
      if (inside.startsWith(`${uri}/`)) this.folders.delete(inside);
  }

  under(folder: string): string[] {
    return [...this.files.keys()].filter((uri) => uri.startsWith(`${folder}/`));
  }

  private expectRunning(): void {
    if (this.killed) throw new Error("The app was killed");
  }
}
