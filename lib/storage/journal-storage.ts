import { BLANK_JOURNAL, withDefaultAreas } from "@/lib/journal/blank";
import { COLLECTION_NAMES, type CollectionName, type Journal } from "@/lib/journal/schema";

import { HeadWriter, parseMarker } from "./head-writer";
import { headKey, type KeyValueStore, partPrefix, UNDO_MARKER, undoKey } from "./keys";
import { pack } from "./parts";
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

type Stored = Omit<StoredCollection, "value">;

/** The journal in a key-value store. One call at a time: `EditQueue` sees to that. */
export class JournalStorage {
  private readonly heads: HeadWriter;
  private readonly stored = new Map<CollectionName, Stored>();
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

  private readonly read: Read = async (key) => {
    const text = await this.store.getItem(key).catch(() => undefined);
    if (text === undefined) this.failedKeys.add(key);
    // iOS forgets a key whose read failed, so `null` after a failure is still that failure.
    return text === null && this.failedKeys.has(key) ? undefined : text;
  };

  /** Reads everything and writes nothing. May be called again to retry a failed read. */
  async open(): Promise<Opened> {
    const allKeys = await this.store.getAllKeys().catch(() => undefined);
    const markerText =
      allKeys?.includes(UNDO_MARKER) === false ? null : await this.read(UNDO_MARKER);
    const marker = parseMarker(markerText);
    const collections = await Promise.all(
      COLLECTION_NAMES.map(async (name) => {
        const key = name in marker ? (marker[name] ? undoKey(name) : null) : headKey(name);
        const found = await readCollection(name, key, this.read, allKeys ?? []);
        return { name, ...found, readFailed: found.readFailed || markerText === undefined };
      }),
    );

    this.litter.clear();
    for (const { name, value, ...stored } of collections) {
      this.stored.set(name, stored);
      if (stored.readFailed) continue;
      const strays = (allKeys ?? []).filter(
        (key) => key === undoKey(name) || key.startsWith(partPrefix(name)),
      );
      for (const key of strays) if (!stored.partKeys.includes(key)) this.litter.add(key);
    }
    this.heads.foundUnfinished(
      collections.flatMap(({ name, head }) => (name in marker ? { name, before: head } : [])),
    );

    const unreadable = collections.flatMap(({ name, readFailed }) => (readFailed ? name : []));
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

  /** Takes back an unfinished change, sets damaged text aside and clears what is left over. */
  async tidy(): Promise<void> {
    if (!this.mayWrite) throw new Error("Part of the journal could not be read.");
    await this.heads.takeBackUnfinished();
    for (const [name, stored] of this.stored) {
      for (const text of stored.damagedTexts) await setAside(this.store, name, text);
      stored.damagedTexts = [];
    }
    for (const key of this.litter) {
      await this.store.removeItem(key);
      this.litter.delete(key);
    }
  }

  /** Saves these collections all or nothing. Rejects if they were not saved. */
  async save(changes: Partial<Journal>): Promise<void> {
    await this.tidy();
    const packs = [...this.stored].flatMap(([name, stored]) => {
      const newKey = (): string => partPrefix(name) + this.newId();
      return changes[name] ? { name, stored, ...pack(changes[name], stored.parts, newKey) } : [];
    });
    const changed = packs.filter(({ head, stored }) => head !== stored.head);
    try {
      for (const [key, text] of changed.flatMap(({ newValues }) => newValues)) {
        this.litter.add(key);
        await this.store.setItem(key, text);
      }
      await this.heads.write(
        changed.map(({ name, head, stored }) => ({ name, before: stored.head, after: head })),
        (key) => this.litter.add(key),
      );
      for (const { name, head, parts, stored } of changed) {
        const partKeys = parts.flatMap((part) => part.keys);
        // A part that could not be read is left where it is.
        if (!stored.readFailed) for (const key of stored.partKeys) this.litter.add(key);
        for (const key of partKeys) this.litter.delete(key);
        this.stored.set(name, { head, parts, partKeys, damagedTexts: [], readFailed: false });
      }
    } finally {
      // The outcome is settled. What fails here is tried again before the next save.
      await this.tidy().catch(() => undefined);
    }
  }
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
