import { COLLECTION_NAMES, type CollectionName, type Journal } from "@/lib/journal/schema";
import { BLANK_JOURNAL, withDefaultAreas } from "@/lib/journal/schema/blank";

import { type Marker, readMarker } from "./head-writer";
import { headKey, type KeyValueStore, movedKey, type Read, undoKey } from "./keys";
import { Ledger } from "./ledger";
import { readCollection, type StoredCollection } from "./read-collection";

export type Collections = Map<CollectionName, StoredCollection>;

/** What a launch found wrong, by collection. */
export interface Losses {
  /** Held text that is not valid. What was sound has loaded and the rest is set aside. */
  damaged: readonly CollectionName[];
  /** A key is gone, though nothing was deleted. */
  missing: readonly CollectionName[];
  /** Lost its list of parts, and was put together again from the parts themselves. */
  recovered: readonly CollectionName[];
  /** The read itself failed. Nothing is written until a read succeeds or the user goes on. */
  unreadable: readonly CollectionName[];
}

export const NO_LOSSES: Losses = { damaged: [], missing: [], recovered: [], unreadable: [] };

/** One pass over storage. It writes nothing, and reads each collection once. */
export interface Reading {
  allKeys: readonly string[];
  marker?: Marker;
  ledger: Ledger;
  collections: (names: readonly CollectionName[]) => Promise<Collections>;
}

/** `failedKeys` lasts for the launch: iOS forgets a key whose read failed, and then gives `null`. */
export async function beginReading(
  store: KeyValueStore,
  failedKeys: Set<string>,
): Promise<Reading> {
  const read: Read = async (key) => {
    const text = await store.getItem(key).catch(() => undefined);
    if (text === undefined) failedKeys.add(key);
    return text === null && failedKeys.has(key) ? undefined : text;
  };
  const [allKeys, ledger] = await Promise.all([
    store.getAllKeys().catch(() => undefined),
    Ledger.read(store, read),
  ]);
  const { marker, readFailed } = await readMarker(read, allKeys, failedKeys);

  const readOne = async (name: CollectionName): Promise<StoredCollection> => {
    const marked = marker?.[name];
    const isMoved = allKeys?.includes(movedKey(name)) ?? (await read(movedKey(name))) !== null;
    const key = marked ? undoKey(name) : isMoved ? movedKey(name) : headKey(name);
    const head = marked === false ? null : await read(key);
    const wasFilled = ledger.wasFilled(name) ?? (marked === false ? false : undefined);
    const stored = await readCollection(name, head, { read, allKeys, wasFilled });
    // Without the ledger, a key that vanished looks like one that was never written.
    const inDoubt = readFailed || (head === null && ledger.readFailed);
    const moved = isMoved || stored.partKeys.includes(headKey(name));
    return { ...stored, moved, readFailed: stored.readFailed || inDoubt };
  };
  const known: Collections = new Map();
  const collections: Reading["collections"] = async (names) => {
    const entries = await Promise.all(
      names.map(async (name) => [name, known.get(name) ?? (await readOne(name))] as const),
    );
    for (const [name, stored] of entries) known.set(name, stored);
    return new Map(entries);
  };
  return { allKeys: allKeys ?? [], marker, ledger, collections };
}

export function lossesIn(collections: Collections): Losses {
  const where = (holds: (stored: StoredCollection) => unknown): CollectionName[] =>
    [...collections].flatMap(([name, stored]) => (holds(stored) ? name : []));
  return {
    damaged: where(({ damagedTexts }) => damagedTexts.length),
    missing: where(({ missing }) => missing),
    recovered: where(({ recovered, readFailed }) => recovered && !readFailed),
    unreadable: where(({ readFailed }) => readFailed),
  };
}

/** The collections that may lack something. */
export function affectedBy({ damaged, missing, unreadable }: Losses): CollectionName[] {
  const affected = [...damaged, ...missing, ...unreadable];
  return COLLECTION_NAMES.filter((name) => affected.includes(name));
}

/** Nothing was stored: a first launch, or a phone that wiped its storage. */
export function isEmpty(collections: Collections): boolean {
  return [...collections.values()].every(
    ({ head, missing, readFailed }) => head === null && !missing && !readFailed,
  );
}

/** A journal that lost its settings or areas still opens on the wheel, never on onboarding. */
export function journalIn(collections: Collections): Journal {
  if (isEmpty(collections)) return BLANK_JOURNAL;
  const found: Partial<Journal> = Object.fromEntries(
    [...collections].flatMap(([name, { value }]) => (value ? [[name, value]] : [])),
  );
  const settings = found.settings ?? { ...BLANK_JOURNAL.settings, onboarded: true };
  const lifeAreas = found.lifeAreas ?? [];
  return {
    ...BLANK_JOURNAL,
    ...found,
    settings,
    lifeAreas: settings.onboarded ? withDefaultAreas(lifeAreas) : lifeAreas,
  };
}
