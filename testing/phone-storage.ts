import type { KeyValueStore } from "@/lib/storage/keys";

/**
 * "fail" has no effect, and "kill" ends the app. As on iOS, "failLate" takes effect and still
 * rejects, and "forget" is a failed read after which a long value's key is gone.
 */
export type StorageFault = "fail" | "failLate" | "forget" | "kill";

type Call = keyof KeyValueStore;

const READABLE_BYTES = 2 * 1024 * 1024;
const IOS_INLINE_LENGTH = 1024;

/** AsyncStorage with the ways in which it fails on both phones. See docs/storage.md. */
export class PhoneStorage implements KeyValueStore {
  values = new Map<string, string>();
  capacity = 256 * 1024 * 1024;
  calls = 0;
  writes = 0;
  bytesWritten = 0;
  /** Decides the fate of each call. `calls` counts from 1. */
  fault: (call: Call, key: string) => StorageFault | undefined = () => undefined;
  private killed = false;
  /** These come back at the next launch, unless something is written first. */
  private readonly forgotten = new Set<string>();
  private readonly sizes = new Map<string, number>();

  constructor(entries: Record<string, string> = {}) {
    this.reset(entries);
  }

  reset(entries: Record<string, string> = {}): void {
    this.values = new Map(Object.entries(entries));
    this.sizes.clear();
    for (const [key, value] of this.values) this.sizes.set(key, Buffer.byteLength(value));
    this.capacity = 256 * 1024 * 1024;
    this.restart();
  }

  /** The next launch: what was stored stays, and the faults and counts are gone. */
  restart(): this {
    this.killed = false;
    this.forgotten.clear();
    this.fault = () => undefined;
    this.calls = this.writes = this.bytesWritten = 0;
    return this;
  }

  get entries(): Record<string, string> {
    return Object.fromEntries(this.values);
  }

  private async call<Result>(
    name: Call,
    key: string,
    act: () => Result,
    onKill?: () => void,
  ): Promise<Result> {
    await Promise.resolve();
    if (this.killed) throw new Error("The app was killed");
    this.calls++;
    const fault = this.fault(name, key);
    if (fault === "kill") {
      this.killed = true;
      onKill?.();
    }
    if (fault === "forget" && this.isLong(key)) this.forgotten.add(key);
    if (fault === "failLate") act();
    if (fault) throw new Error(`${name} failed`);
    if (name === "setItem" || name === "removeItem")
      this.forgotten.forEach((lost) => this.drop(lost));
    return act();
  }

  private isLong(key: string): boolean {
    return (this.values.get(key)?.length ?? 0) > IOS_INLINE_LENGTH;
  }

  private drop(key: string): void {
    this.forgotten.delete(key);
    this.values.delete(key);
    this.sizes.delete(key);
  }

  getItem = (key: string): Promise<string | null> =>
    this.call("getItem", key, () => {
      if ((this.sizes.get(key) ?? 0) > READABLE_BYTES)
        throw new Error("Row too big to fit into CursorWindow");
      return (!this.forgotten.has(key) && this.values.get(key)) || null;
    });

  setItem = (key: string, value: string): Promise<void> => {
    const write = (): void => {
      const size = Buffer.byteLength(value);
      let total = size - (this.sizes.get(key) ?? 0);
      for (const stored of this.sizes.values()) total += stored;
      if (total > this.capacity) throw new Error("database or disk is full");
      this.values.set(key, value);
      this.sizes.set(key, size);
      this.writes++;
      this.bytesWritten += size;
    };
    // iOS deletes a long value's file before it records a short one.
    const loseIfShrinking = (): void => {
      if (this.isLong(key) && value.length <= IOS_INLINE_LENGTH) this.drop(key);
    };
    return this.call("setItem", key, write, loseIfShrinking);
  };

  removeItem = (key: string): Promise<void> => this.call("removeItem", key, () => this.drop(key));

  getAllKeys = (): Promise<string[]> =>
    this.call("getAllKeys", "", () =>
      [...this.values.keys()].filter((key) => !this.forgotten.has(key)),
    );
}
