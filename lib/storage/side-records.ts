import { IOS_INLINE_LENGTH, KEY_PREFIX, type KeyValueStore, parseJson } from "./keys";

/** Drafts are cleared by an import. Device records are facts about this install, and stay. */
export type SideKey = `${"draft" | "device"}:${string}`;
/** `null` stands for a record that is stored but could not be read. */
export type SideValues = Partial<Record<SideKey, unknown>>;

/** Is `null` if the keys could not be listed, so that any record may be stored unseen. */
export const UNLISTED = "device:*";

/** At three bytes a character, Android can still read this back. */
const LONGEST_RECORD = 600_000;
/** iOS loses a long value to one failed read, or to a kill as it shrinks, so it is kept twice. */
const SPARE_PREFIX = `${KEY_PREFIX}spare:`;

function triedTwice<Result>(read: () => Promise<Result>): Promise<Result | null> {
  return read()
    .catch(read)
    .catch(() => null);
}

/** Small records kept beside the journal, one to a key. They are in no backup. */
export class SideRecords {
  /** Most drafts are saved before they are ever stored, and then there is nothing to remove. */
  private readonly storedKeys = new Set<string>();

  constructor(private readonly store: KeyValueStore) {}

  async read(): Promise<SideValues> {
    const keys = await triedTwice(() => this.store.getAllKeys());
    if (!keys) return { [UNLISTED]: null };
    for (const key of keys) this.storedKeys.add(key);
    const names = keys.flatMap(
      (key) => /^wheel-life:(?:spare:)?((?:draft|device):.*)/.exec(key)?.[1] ?? [],
    );
    const textAt = (key: string): Promise<string | null> =>
      triedTwice(() => this.store.getItem(key));
    const entries = [...new Set(names)].map(async (name) => {
      const text = (await textAt(KEY_PREFIX + name)) ?? (await textAt(SPARE_PREFIX + name));
      return [name, text && parseJson(text)];
    });
    return Object.fromEntries(await Promise.all(entries));
  }

  /** `undefined` removes the record. */
  async write(name: SideKey, value: unknown): Promise<void> {
    const text = value === undefined ? "" : JSON.stringify(value);
    if (text.length > LONGEST_RECORD) throw new Error("Too long to read back.");
    // A spare that outlasted its record would bring it back.
    if (!text) await this.put(SPARE_PREFIX + name, "");
    await this.put(KEY_PREFIX + name, text);
    await this.put(SPARE_PREFIX + name, text.length > IOS_INLINE_LENGTH ? text : "");
  }

  private async put(key: string, text: string): Promise<void> {
    if (text) {
      this.storedKeys.add(key);
      await this.store.setItem(key, text);
    } else if (this.storedKeys.has(key)) {
      await this.store.removeItem(key);
      this.storedKeys.delete(key);
    }
  }
}
