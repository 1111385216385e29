import { KEY_PREFIX, type KeyValueStore, parseJson } from "./keys";

/** Drafts are cleared by an import. Device records are facts about this install, and stay. */
export type SideKey = `${"draft" | "device"}:${string}`;
/** `null` stands for a record that is stored but could not be read. */
export type SideValues = Partial<Record<SideKey, unknown>>;

/** Is `null` if the keys could not be listed, so that any record may be stored unseen. */
export const UNLISTED = "device:*";

/** At three bytes a character, Android can still read this back. */
const LONGEST_RECORD = 600_000;
/** iOS replaces a value this long in one step. A kill loses one that is shrinking to less. */
const SHORTEST_DRAFT = 1025;

function triedTwice<Result>(read: () => Promise<Result>): Promise<Result | null> {
  return read()
    .catch(read)
    .catch(() => null);
}

/** Small records kept beside the journal, one to a key. They are in no backup. */
export async function readSideRecords(store: KeyValueStore): Promise<SideValues> {
  const keys = await triedTwice(() => store.getAllKeys());
  if (!keys) return { [UNLISTED]: null };
  const ours = keys.filter((key) => /^wheel-life:(draft|device):/.test(key));
  const entries = await Promise.all(
    ours.map(async (key) => {
      const text = await triedTwice(() => store.getItem(key));
      return [key.slice(KEY_PREFIX.length), text && parseJson(text)];
    }),
  );
  return Object.fromEntries(entries);
}

export async function writeSideRecord(
  store: KeyValueStore,
  key: SideKey,
  value: unknown,
): Promise<void> {
  if (value === undefined) return store.removeItem(KEY_PREFIX + key);
  const text = JSON.stringify(value).padEnd(key.startsWith("draft:") ? SHORTEST_DRAFT : 0);
  if (text.length > LONGEST_RECORD) throw new Error("Too long to read back.");
  return store.setItem(KEY_PREFIX + key, text);
}
