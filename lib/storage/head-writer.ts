import * as v from "valibot";

import { COLLECTION_NAMES, type CollectionName } from "@/lib/journal/schema";

import {
  type Found,
  headKey,
  IOS_INLINE_LENGTH,
  type KeyValueStore,
  movedKey,
  parseJson,
  type Read,
  UNDO_MARKER,
  undoKey,
} from "./keys";
import type { StoredCollection } from "./read-collection";

type Heads = ReadonlyMap<CollectionName, StoredCollection>;

interface HeadChange {
  name: CollectionName;
  before: Found;
  after: string;
}

/** For each collection that it names: true if its head is under its undo key, false if it has none. */
const markerSchema = v.record(v.picklist(COLLECTION_NAMES), v.boolean());
export type Marker = v.InferOutput<typeof markerSchema>;

/** The collections that the marker names, each with its true head. */
type Marked = Map<CollectionName, Found>;

/** No marker at all means that every head is under its own key. */
export async function readMarker(
  read: Read,
  allKeys: readonly string[] | undefined,
  failedKeys: ReadonlySet<string>,
): Promise<{ marker?: Marker; readFailed: boolean }> {
  const text = allKeys?.includes(UNDO_MARKER) === false ? null : await read(UNDO_MARKER);
  if (text === null) return { readFailed: false };
  const parsed = text && parseJson(text);
  const named = v.is(markerSchema, parsed) ? parsed : undefined;
  const marker: Marker = {};
  for (const name of COLLECTION_NAMES) {
    const hasCopy = allKeys?.includes(undoKey(name)) || failedKeys.has(undoKey(name));
    // The copies stand in for a marker that cannot be read, and a head for a copy that is gone.
    if (named?.[name] === false) marker[name] = false;
    else if (named ? named[name] && (hasCopy || !allKeys) : hasCopy) marker[name] = true;
  }
  return { marker, readFailed: text === undefined };
}

function crossesInlineLimit({ before, after }: HeadChange): boolean {
  return (before?.length ?? 0) > IOS_INLINE_LENGTH !== after.length > IOS_INLINE_LENGTH;
}

/**
 * Replaces heads all or nothing. A head has two keys, and the marker says which of them is true.
 * A change writes only to the other one, and commits by changing the marker. So nothing, not even
 * a head that could not be read, is written over before the change is certain.
 */
export class HeadWriter {
  private marked: Marked = new Map();
  /** Whether the stored marker is known to say what `marked` says. */
  private markerAgrees = true;
  /** A write made without the marker. Even one that rejects may have taken effect on iOS. */
  private doubted?: HeadChange;
  private copies = new Set<CollectionName>();
  /** The collections whose heads are written to their moved keys. */
  private moved = new Set<CollectionName>();

  constructor(private readonly store: KeyValueStore) {}

  found(marker: Marker | undefined, heads: Heads, allKeys: readonly string[]): void {
    const named = [...heads].filter(([name]) => marker && name in marker);
    this.marked = new Map(named.map(([name, { head }]) => [name, head]));
    this.markerAgrees = marker === undefined;
    this.doubted = undefined;
    this.copies = new Set(COLLECTION_NAMES.filter((name) => allKeys.includes(undoKey(name))));
    this.moved = new Set(COLLECTION_NAMES.filter((name) => heads.get(name)?.moved));
  }

  /** Call `settle` before and after. */
  async write(changes: readonly HeadChange[]): Promise<void> {
    const [first] = changes;
    if (!first) return;
    const inPlace = first.before !== undefined && !this.marked.has(first.name);
    if (changes.length > 1 || !inPlace || crossesInlineLimit(first)) return this.commit(changes);
    this.doubted = first;
    await this.putHead(first.name, first.after);
    this.doubted = undefined;
  }

  private async commit(changes: readonly HeadChange[]): Promise<void> {
    const during = new Map(this.marked);
    const committed = new Map(this.marked);
    for (const { name, before, after } of changes) {
      if (before === undefined) this.moved.add(name);
      if (committed.delete(name)) continue;
      // A head that was never read cannot be copied, so it is the new one that goes aside.
      const aside = before === undefined ? after : before;
      (before === undefined ? committed : during).set(name, aside);
      if (aside === null) continue;
      this.copies.add(name);
      await this.store.setItem(undoKey(name), aside);
    }
    this.marked = during;
    await this.storeMarker(during);
    for (const { name, after } of changes) if (during.has(name)) await this.putHead(name, after);
    await this.storeMarker(committed);
    this.marked = committed;
  }

  /** Takes back a change that failed, and brings the true heads back under their own keys. */
  async settle(heads: Heads): Promise<void> {
    if (this.doubted) await this.putHead(this.doubted.name, this.doubted.before ?? null);
    this.doubted = undefined;
    if (!this.markerAgrees) await this.storeMarker(this.marked);
    // In reverse, so that each step returns to a total size that was known to fit.
    for (const [name, head] of [...this.marked].reverse()) {
      if (head === undefined) continue;
      try {
        await this.putHead(name, head);
        this.marked.delete(name);
        this.markerAgrees = false;
      } catch {
        // It is safe where it is, and a full disk must not stop the save that would make room.
      }
    }
    if (!this.markerAgrees) await this.storeMarker(this.marked);
    for (const name of this.copies) {
      if (this.marked.has(name)) continue;
      await this.store.removeItem(undoKey(name));
      this.copies.delete(name);
    }
    for (const [name, stored] of heads) {
      if (this.moved.has(name)) await this.moveBack(name, stored).catch(() => undefined);
    }
  }

  private async moveBack(
    name: CollectionName,
    { head, partKeys }: StoredCollection,
  ): Promise<void> {
    if (!head || this.marked.has(name) || partKeys.includes(headKey(name))) return;
    await this.store.setItem(headKey(name), head);
    await this.store.removeItem(movedKey(name));
    this.moved.delete(name);
  }

  private putHead(name: CollectionName, head: string | null): Promise<void> {
    const key = this.moved.has(name) ? movedKey(name) : headKey(name);
    return head === null ? this.store.removeItem(key) : this.store.setItem(key, head);
  }

  private async storeMarker(marked: Marked): Promise<void> {
    const marker = Object.fromEntries([...marked].map(([name, head]) => [name, head !== null]));
    this.markerAgrees = false;
    if (marked.size === 0) await this.store.removeItem(UNDO_MARKER);
    else await this.store.setItem(UNDO_MARKER, JSON.stringify(marker));
    this.markerAgrees = true;
  }
}
