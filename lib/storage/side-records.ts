import { KEY_PREFIX, type KeyValueStore, parseJson } from "./keys";

/** Drafts are cleared by an import. Device records are facts about this install, and stay. */
export type SideKind = "draft" | "device";
export type SideKey = `${SideKind}:${string}`;
export type SideValues = Partial<Record<SideKey, unknown>>;

/** At three bytes a character, Android can still read this back. */
const LONGEST_RECORD = 600_000;

/** Small records kept beside the journal, one to a key. They are in no backup. */
export async function readSideRecords(store: KeyValueStore): Promise<SideValues> {
  const keys = await store.getAllKeys().catch(() => []);
  const ours = keys.filter((key) => /^wheel-life:(draft|device):/.test(key));
  const entries = await Promise.all(
    ours.map(async (key) => {
      const text = await store.getItem(key).catch(() => null);
      return [key.slice(KEY_PREFIX.length), text ? parseJson(text) : undefined];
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
  const text = JSON.stringify(value);
  if (text.length > LONGEST_RECORD) throw new Error("Too long to read back.");
  return store.setItem(KEY_PREFIX + key, text);
}
