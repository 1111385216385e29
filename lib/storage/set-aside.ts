import type { SetAside } from "@/lib/documents/backup";
import { checksum } from "@/lib/documents/checksum";
import { groupedBy } from "@/lib/journal/collections";
import { type CollectionName, type Journal, LIST_NAMES } from "@/lib/journal/schema";

import { KEY_PREFIX, type KeyValueStore, parseJson, sliceKey, sliceText } from "./keys";
import type { Collections } from "./read-journal";
import { sift, withoutRepeats } from "./sift";

const PREFIX = `${KEY_PREFIX}set-aside:`;

/** Cuts a list between its records, even if it is not whole JSON. A string never holds a bare quote. */
function piecesOf(text: string): string[] {
  return text
    .replace(/^\[|\]$/g, "")
    .replaceAll('},{"', '}\n{"')
    .split("\n");
}

/**
 * The text without what the journal has or had, since a deletion would not reach that. 1.0.0 set
 * a whole list aside for one bad record. Text that is no list can only be compared with `journal`.
 */
function damagedPart({ collection, text }: SetAside, journal?: Journal): string {
  const name = LIST_NAMES.find((list) => list === collection);
  if (!name) return text;
  const parsed = parseJson(text);
  if (Array.isArray(parsed)) return withoutRepeats(name, sift(name, text, parsed)).damagedText;
  if (!journal) return text;
  const held = new Set(piecesOf(JSON.stringify(journal[name])));
  const pieces = piecesOf(text);
  const rest = pieces.filter((piece) => !held.has(piece));
  return rest.length < pieces.length ? rest.join("\n") : text;
}

/** Stored text that could not be understood, kept outside the journal until the user discards it. */
export class SetAsideTexts {
  /** Found by this launch, and so far only in the collection that it came from. */
  private waiting: SetAside[] = [];
  private readonly keys = new Set<string>();

  constructor(private readonly keyValues: KeyValueStore) {}

  get isEmpty(): boolean {
    return this.waiting.length + this.keys.size === 0;
  }

  found(collections: Collections, allKeys: readonly string[]): void {
    this.waiting = [...collections].flatMap(([collection, { damagedTexts }]) =>
      damagedTexts.map((text) => ({ collection, text })),
    );
    this.noteKeys(allKeys);
  }

  private noteKeys(allKeys: readonly string[]): void {
    for (const key of allKeys) if (key.startsWith(PREFIX)) this.keys.add(key);
  }

  /** Must succeed before the collection is written over. With no name, takes every collection's. */
  async store(name?: CollectionName): Promise<void> {
    for (const entry of this.waiting.filter(({ collection }) => !name || collection === name)) {
      await this.write(entry);
      this.waiting = this.waiting.filter((other) => other !== entry);
    }
  }

  /** `whole` is false if some of it could not be read today. */
  async read(): Promise<{ texts: SetAside[]; whole: boolean }> {
    // The launch may have failed to list the keys.
    const allKeys = await this.keyValues.getAllKeys().catch(() => undefined);
    this.noteKeys(allKeys ?? []);
    const stored = await this.readStored();
    const texts = [...stored, ...this.waiting]
      .map((entry) => ({ collection: entry.collection, text: damagedPart(entry) }))
      .filter(({ text }, at, all) => text && all.findIndex((other) => other.text === text) === at);
    return { texts, whole: allKeys !== undefined && stored.every(({ whole }) => whole) };
  }

  /** Leaves only the damaged part of each text in storage. */
  async trim(journal?: Journal): Promise<void> {
    for (const entry of await this.readStored()) {
      const text = entry.whole ? damagedPart(entry, journal) : entry.text;
      if (text === entry.text) continue;
      await this.write({ collection: entry.collection, text });
      await this.remove(entry.keys);
    }
  }

  async discard(): Promise<void> {
    this.noteKeys(await this.keyValues.getAllKeys());
    this.waiting = [];
    await this.remove([...this.keys]);
  }

  private readStored(): Promise<(SetAside & { keys: string[]; whole: boolean })[]> {
    const groups = groupedBy([...this.keys].sort(), (key) => key.slice(0, key.lastIndexOf(":")));
    return Promise.all(
      [...groups].map(async ([label, keys]) => {
        const reads = keys.map((key) => this.keyValues.getItem(key).catch(() => null));
        const slices = await Promise.all(reads);
        const collection = label.slice(PREFIX.length, label.lastIndexOf(":"));
        return { collection, text: slices.join(""), keys, whole: !slices.includes(null) };
      }),
    );
  }

  /** The key follows from the text, so meeting the same damage again adds nothing. */
  private async write({ collection, text }: SetAside): Promise<void> {
    const label = `${PREFIX}${collection}:${checksum(text)}`;
    for (const [index, slice] of sliceText(text).entries()) {
      await this.keyValues.setItem(sliceKey(label, index), slice);
      this.keys.add(sliceKey(label, index));
    }
  }

  private async remove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      await this.keyValues.removeItem(key);
      this.keys.delete(key);
    }
  }
}
