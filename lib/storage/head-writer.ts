import * as v from "valibot";

import { COLLECTION_NAMES, type CollectionName } from "@/lib/journal/schema";

import { headKey, type KeyValueStore, parseJson, UNDO_MARKER, undoKey } from "./keys";

export interface HeadChange {
  name: CollectionName;
  before: string | null;
  after: string;
}

type OldHead = Omit<HeadChange, "after">;

/** For each collection in an unfinished change: whether it had a head, now under its undo key. */
const markerSchema = v.record(v.picklist(COLLECTION_NAMES), v.boolean());
export type UndoMarker = v.InferOutput<typeof markerSchema>;

export function parseMarker(text: string | null | undefined): UndoMarker {
  const marker = text ? parseJson(text) : undefined;
  return v.is(markerSchema, marker) ? marker : {};
}

/** iOS deletes a long value's file before it records the short value that replaces it. */
function crossesInlineLimit({ before, after }: HeadChange): boolean {
  const IOS_INLINE_LENGTH = 1024;
  return (before?.length ?? 0) > IOS_INLINE_LENGTH !== after.length > IOS_INLINE_LENGTH;
}

/**
 * Replaces heads all or nothing. The old heads are copied and a marker is set; removing the marker
 * is the moment of commit. A launch that finds the marker reads the copies.
 */
export class HeadWriter {
  /** A change that failed or was cut short, and must be taken back before the next one. */
  private unfinished?: { heads: readonly OldHead[]; marked: boolean };

  constructor(private readonly store: KeyValueStore) {}

  foundUnfinished(heads: readonly OldHead[]): void {
    this.unfinished = heads.length > 0 ? { heads, marked: true } : undefined;
  }

  /** `onCopy` hears of each copy, which the caller removes once the outcome is settled. */
  async write(changes: readonly HeadChange[], onCopy: (key: string) => void): Promise<void> {
    const marked = changes.length > 1 || changes.some(crossesInlineLimit);
    if (marked) {
      for (const { name, before } of changes) {
        if (before === null) continue;
        onCopy(undoKey(name));
        await this.store.setItem(undoKey(name), before);
      }
    }
    // Even a write that rejects may have taken effect on iOS, so it counts as touched.
    const touched: OldHead[] = [];
    this.unfinished = { heads: touched, marked };
    if (marked) await this.setMarker(changes);
    for (const change of changes) {
      touched.push(change);
      await this.store.setItem(headKey(change.name), change.after);
    }
    if (marked) await this.store.removeItem(UNDO_MARKER);
    this.unfinished = undefined;
  }

  async takeBackUnfinished(): Promise<void> {
    if (!this.unfinished) return;
    const { heads, marked } = this.unfinished;
    if (marked && heads.length > 0) await this.setMarker(heads);
    // In reverse, so that each step returns to a total size that was known to fit.
    for (const { name, before } of [...heads].reverse()) {
      if (before === null) await this.store.removeItem(headKey(name));
      else await this.store.setItem(headKey(name), before);
    }
    if (marked) await this.store.removeItem(UNDO_MARKER);
    this.unfinished = undefined;
  }

  private async setMarker(heads: readonly OldHead[]): Promise<void> {
    const marker = Object.fromEntries(heads.map(({ name, before }) => [name, before !== null]));
    await this.store.setItem(UNDO_MARKER, JSON.stringify(marker));
  }
}
