import { migrationFrom, REVISION } from "@/lib/journal/migrations";
import { COLLECTION_NAMES, type CollectionName, type Journal } from "@/lib/journal/schema";

import { HeadWriter } from "./head-writer";
import { headKey, isStorageFull, type KeyValueStore, partPrefix, storedParts } from "./keys";
import { Ledger } from "./ledger";
import { cutInPlace, pack } from "./parts";
import {
  affectedBy,
  beginReading,
  type Collections,
  isEmpty,
  journalIn,
  type Losses,
  lossesIn,
  type Reading,
} from "./read-journal";
import { SetAsideTexts } from "./set-aside";
import { JOURNAL_FULL, outgrowsBackup } from "./size-limit";

export interface Opened {
  journal: Journal;
  losses: Losses;
  /** Nothing was stored: a first launch, or a phone that wiped its storage. */
  wasEmpty: boolean;
  /** A newer release stored it. Nothing else here can be trusted, and nothing is ever written. */
  tooNew: boolean;
}

const WHEEL_COLLECTIONS = ["settings", "lifeAreas", "assessments"] as const;
export type WheelCollections = Pick<Journal, (typeof WHEEL_COLLECTIONS)[number]>;

/** The journal in a key-value store. One call at a time: lib/state/session.ts sees to that. */
export class JournalStorage {
  ledger: Ledger;
  readonly setAside: SetAsideTexts;
  private readonly heads: HeadWriter;
  private begun?: Reading;
  private stored: Collections = new Map();
  /** What the migrations changed and no save has stored yet. */
  private migrated: Partial<Journal> = {};
  private readonly failedKeys = new Set<string>();
  /** Keys that nothing points at once the last change is finished or taken back. */
  private readonly unusedKeys = new Set<string>();
  private access: "none" | "paused" | "open" = "none";

  constructor(
    private readonly store: KeyValueStore,
    private readonly newId: () => string,
  ) {
    this.ledger = new Ledger(store, null, null);
    this.setAside = new SetAsideTexts(store);
    this.heads = new HeadWriter(store);
  }

  get writable(): boolean {
    return this.access === "open";
  }

  /** What the next launch would show. */
  get journal(): Journal {
    return { ...journalIn(this.stored), ...this.migrated };
  }

  /** Also after the user has gone on without them, for as long as something stays unread. */
  get unreadable(): readonly CollectionName[] {
    return lossesIn(this.stored).unreadable;
  }

  /** A head start on `open`. Gives nothing if the launch has more to do than draw the wheel. */
  async openWheel(): Promise<WheelCollections | undefined> {
    this.begun = await beginReading(this.store, this.failedKeys);
    const found = await this.begun.collections(WHEEL_COLLECTIONS);
    const { settings, lifeAreas, assessments } = journalIn(found);
    const usable = settings.onboarded && migrationFrom(settings.schemaVersion, REVISION);
    if (!usable || affectedBy(lossesIn(found)).length > 0) return undefined;
    return { settings, lifeAreas, assessments };
  }

  /** Reads everything and writes nothing. May be called again to retry a failed read. */
  async open(): Promise<Opened> {
    const reading = this.begun ?? (await beginReading(this.store, this.failedKeys));
    this.begun = undefined;
    this.stored = await reading.collections(COLLECTION_NAMES);
    this.ledger = reading.ledger;
    this.heads.found(reading.marker, this.stored, reading.allKeys);
    this.setAside.found(this.stored, reading.allKeys);
    this.unusedKeys.clear();
    for (const [name, { partKeys, readFailed }] of this.stored) {
      const keys = readFailed ? [] : storedParts(name, reading.allKeys).flat();
      for (const key of keys) if (!partKeys.includes(key)) this.unusedKeys.add(key);
    }

    const losses = lossesIn(this.stored);
    const wasEmpty = isEmpty(this.stored);
    if (wasEmpty || losses.damaged.length + losses.missing.length > 0) this.endSeries();
    const found = journalIn(this.stored);
    const migrate = migrationFrom(found.settings.schemaVersion, this.ledger.facts.revision);
    const journal = migrate?.(found) ?? found;
    const changed = COLLECTION_NAMES.filter((name) => journal[name] !== found[name]);
    this.migrated = Object.fromEntries(changed.map((name) => [name, journal[name]]));
    this.access = !migrate ? "none" : losses.unreadable.length > 0 ? "paused" : "open";
    return { journal, losses, wasEmpty, tooNew: !migrate };
  }

  goOnWithoutUnreadable(): void {
    if (this.access !== "paused") return;
    this.access = "open";
    this.endSeries();
  }

  private endSeries(): void {
    this.ledger.note({ series: this.newId(), copy: "behind" });
  }

  /** The writing that `open` left undone. What fails here is met again by a save or a launch. */
  async finishOpening(): Promise<void> {
    if (!this.writable || isEmpty(this.stored)) return;
    await this.tidy();
    await this.setAside.store();
    await this.setAside.trim();
    await this.save(this.migrated);
  }

  /** Settles an unfinished change, clears what is left over and brings the ledger up to date. */
  private async tidy(): Promise<void> {
    await this.heads.settle(this.stored);
    for (const key of this.unusedKeys) {
      await this.store.removeItem(key);
      this.unusedKeys.delete(key);
    }
    const filled = [...this.stored].flatMap(([name, { length, missing, head, readFailed }]) =>
      length > "[]".length || missing || (readFailed && head !== null) ? name : [],
    );
    const isMigrated = Object.keys(this.migrated).length === 0 && this.unreadable.length === 0;
    this.ledger.note({ filled, ...(isMigrated && { revision: REVISION }) });
    await this.ledger.storeIfPossible();
  }

  /**
   * Saves these collections all or nothing. Rejects if they were not saved. After a failed read
   * only a whole journal is taken, since that rests on nothing unread, and it ends the pause.
   */
  async save(changes: Partial<Journal>): Promise<void> {
    const replacesAll = COLLECTION_NAMES.every((name) => changes[name]);
    if (!this.writable && !(replacesAll && this.access === "paused")) {
      throw new Error("The journal may not be written.");
    }
    const packs = [...this.stored].flatMap(([name, old]) => {
      const value = changes[name];
      if (!value) return [];
      const newKey = (): string => partPrefix(name) + this.newId();
      const { newValues, ...packed } = pack(value, replacesAll ? { parts: [] } : old, newKey);
      const partKeys = packed.parts.flatMap(({ keys }) => keys);
      const readFailed = packed.parts.some(({ unread }) => unread);
      const next = { ...packed, value, partKeys, damagedTexts: [], readFailed };
      return { name, old, next, newValues };
    });
    if (packs.length === 0) return;
    const after: Collections = new Map(this.stored);
    for (const { name, next } of packs) after.set(name, next);
    if (outgrowsBackup(this.stored, after)) throw JOURNAL_FULL;

    const deletes = replacesAll || packs.some(({ old, next }) => next.length < old.length);
    if (deletes) this.ledger.note({ copy: "holdsDeleted" });
    else if (this.ledger.facts.copy === "current") this.ledger.note({ copy: "behind" });
    await this.tidy();
    for (const { name, old } of packs) {
      await this.setAside.store(name);
      // This save removes the signs of a loss, so the next launch must learn of it from the ledger.
      const wasSound = old.head && !old.missing && !old.damagedTexts.length;
      if (!wasSound) await this.ledger.storeSeries();
    }
    try {
      for (const [key, text] of packs.flatMap(({ newValues }) => newValues)) {
        this.unusedKeys.add(key);
        await this.store.setItem(key, text);
      }
      await this.heads.write(
        packs.flatMap(({ name, old, next }) =>
          old.head === next.head ? [] : { name, before: old.head, after: next.head },
        ),
      );
      for (const { name, old, next } of packs) {
        for (const key of old.partKeys) this.unusedKeys.add(key);
        for (const key of [headKey(name), ...next.partKeys]) this.unusedKeys.delete(key);
        delete this.migrated[name];
      }
      this.stored = after;
      this.access = "open";
    } catch (failure) {
      const [only, ...others] = packs;
      const mayCut = isStorageFull(failure) && only && others.length === 0;
      if (!mayCut || !(await this.deleteInPlace(only.name, only.next.value))) throw failure;
    } finally {
      // The outcome is settled. What fails here is tried again before the next save.
      await this.tidy().catch(() => undefined);
    }
  }

  /** For when there is no room for a new part. False unless one write would do it. */
  private async deleteInPlace(
    name: CollectionName,
    value: Journal[CollectionName],
  ): Promise<boolean> {
    const old = this.stored.get(name);
    const cut = old && Array.isArray(value) && cutInPlace(value, old.parts);
    if (!cut) return false;
    await this.store.setItem(cut.key, cut.text);
    this.stored.set(name, { ...old, value, parts: cut.parts, length: old.length - cut.freed });
    return true;
  }
}
