import { excessBytes, surelyFits } from "@/lib/documents/backup-size";
import { COLLECTION_NAMES, type CollectionName, type Journal } from "@/lib/journal/schema";
import { BLANK_JOURNAL, withDefaultAreas } from "@/lib/journal/schema/blank";

import { HeadWriter, readMarker } from "./head-writer";
import { headKey, type KeyValueStore, partPrefix, undoKey } from "./keys";
import { collectionBytes, pack } from "./parts";
import { type Read, readCollection, type StoredCollection } from "./read-collection";
import { type SetAside, setAside } from "./set-aside";

export interface Opened {
  journal: Journal;
  /** Nothing was stored: a first launch, or a phone that wiped its storage. */
  wasEmpty: boolean;
  /** Held text that is not valid. What was sound has loaded and the rest is set aside. */
  damaged: readonly CollectionName[];
  /** The read itself failed. Nothing is written until a read succeeds or the user goes on. */
  unreadable: readonly CollectionName[];
}

/** Why a save was refused: the journal would have grown past what a backup can hold. */
export const JOURNAL_FULL = new Error("The journal is full.");

type Collections = Map<CollectionName, StoredCollection>;

/** The journal in a key-value store. One call at a time: `EditQueue` sees to that. */
export class JournalStorage {
  private readonly heads: HeadWriter;
  private stored: Collections = new Map();
  private readonly failedKeys = new Set<string>();
  /** Keys that nothing points at once the last change is finished or taken back. */
  private readonly litter = new Set<string>();
  private mayWrite = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly newId: () => string,
  ) {
    this.heads = new HeadWriter(store);
  }

  get writable(): boolean {
    return this.mayWrite;
  }

  /** Also after the user has gone on without them, until they are saved anew. */
  get unreadable(): CollectionName[] {
    return COLLECTION_NAMES.filter((name) => this.stored.get(name)?.readFailed);
  }

  private readonly read: Read = async (key) => {
    const text = await this.store.getItem(key).catch(() => undefined);
    if (text === undefined) this.failedKeys.add(key);
    // iOS forgets a key whose read failed, so `null` after a failure is still that failure.
    return text === null && this.failedKeys.has(key) ? undefined : text;
  };

  /** Reads everything and writes nothing. May be called again to retry a failed read. */
  async open(): Promise<Opened> {
    const allKeys = await this.store.getAllKeys().catch(() => undefined);
    const { marker, readFailed } = await readMarker(this.read, allKeys, this.failedKeys);
    const collections = await Promise.all(
      COLLECTION_NAMES.map(async (name) => {
        const key =
          marker && name in marker ? (marker[name] ? undoKey(name) : null) : headKey(name);
        const found = await readCollection(name, key, this.read, allKeys);
        return { name, ...found, readFailed: found.readFailed || readFailed };
      }),
    );

    this.stored = new Map(collections.map((found) => [found.name, found]));
    this.heads.found(marker, collections, allKeys ?? []);
    this.litter.clear();
    for (const { name, partKeys, readFailed } of collections) {
      const parts = readFailed
        ? []
        : (allKeys ?? []).filter((key) => key.startsWith(partPrefix(name)));
      for (const key of parts) if (!partKeys.includes(key)) this.litter.add(key);
    }

    const { unreadable } = this;
    const damaged = collections.flatMap((found) => (found.damagedTexts.length ? found.name : []));
    const wasEmpty = unreadable.length === 0 && collections.every(({ head }) => head === null);
    this.mayWrite = unreadable.length === 0;
    const found: Partial<Journal> = Object.fromEntries(
      collections.flatMap(({ name, value }) => (value ? [[name, value]] : [])),
    );
    return { journal: wasEmpty ? BLANK_JOURNAL : completed(found), wasEmpty, damaged, unreadable };
  }

  notYetSetAside(): SetAside[] {
    return [...this.stored].flatMap(([collection, { damagedTexts }]) =>
      damagedTexts.map((text) => ({ collection, text })),
    );
  }

  goOnWithoutUnreadable(): void {
    this.mayWrite = true;
  }

  /** Settles an unfinished change, sets damaged text aside and clears what is left over. */
  async tidy(): Promise<void> {
    await this.heads.settle();
    for (const [name, stored] of this.stored) {
      for (const text of stored.damagedTexts) await setAside(this.store, name, text);
      stored.damagedTexts = [];
    }
    for (const key of this.litter) {
      await this.store.removeItem(key);
      this.litter.delete(key);
    }
  }

  /**
   * Saves these collections all or nothing. Rejects if they were not saved. After a failed read
   * only a whole journal is taken, since that rests on nothing unread, and it ends the pause.
   */
  async save(changes: Partial<Journal>): Promise<void> {
    if (!this.mayWrite && !COLLECTION_NAMES.every((name) => changes[name])) {
      throw new Error("Part of the journal could not be read.");
    }
    const packs = [...this.stored].flatMap(([name, old]) => {
      const value = changes[name];
      if (!value) return [];
      const { newValues, ...packed } = pack(
        value,
        old.parts,
        () => partPrefix(name) + this.newId(),
      );
      const partKeys = packed.parts.flatMap(({ keys }) => keys);
      const next = { ...packed, value, partKeys, damagedTexts: [], readFailed: false };
      return { name, old, next, newValues };
    });
    const after: Collections = new Map(this.stored);
    for (const { name, next } of packs) after.set(name, next);
    if (outgrowsBackup(this.stored, after)) throw JOURNAL_FULL;

    await this.tidy();
    try {
      for (const [key, text] of packs.flatMap(({ newValues }) => newValues)) {
        this.litter.add(key);
        await this.store.setItem(key, text);
      }
      await this.heads.write(
        packs.flatMap(({ name, old, next }) =>
          old.head === next.head ? [] : { name, before: old.head, after: next.head },
        ),
      );
      for (const { old, next } of packs) {
        // A part that could not be read is left where it is.
        if (!old.readFailed) for (const key of old.partKeys) this.litter.add(key);
        for (const key of next.partKeys) this.litter.delete(key);
      }
      this.stored = after;
      this.mayWrite = true;
    } finally {
      // The outcome is settled. What fails here is tried again before the next save.
      await this.tidy().catch(() => undefined);
    }
  }
}

/** A journal that is somehow too large already may still shrink. */
function outgrowsBackup(before: Collections, after: Collections): boolean {
  if (surelyFits([...after.values()].reduce((sum, { length }) => sum + length, 0))) return false;
  const excess = (collections: Collections): number =>
    excessBytes((name) => {
      const { value = BLANK_JOURNAL[name], parts = [] } = collections.get(name) ?? {};
      return collectionBytes(value, parts);
    });
  return excess(after) > Math.max(0, excess(before));
}

/** A journal that lost its settings or areas still opens on the wheel, never on onboarding. */
function completed(found: Partial<Journal>): Journal {
  const settings = found.settings ?? { ...BLANK_JOURNAL.settings, onboarded: true };
  const lifeAreas = found.lifeAreas ?? [];
  return {
    ...BLANK_JOURNAL,
    ...found,
    settings,
    lifeAreas: settings.onboarded ? withDefaultAreas(lifeAreas) : lifeAreas,
  };
}
