import * as v from "valibot";

import {
  type CollectionName,
  type Journal,
  type ListName,
  type Settings,
  settingsSchema,
} from "@/lib/journal/schema";
import { BLANK_JOURNAL } from "@/lib/journal/schema/blank";
import { identityOf } from "@/lib/journal/schema/checks";
import { soundRecordTest } from "@/lib/journal/schema/quick-check";

import { type Found, parseJson, partPrefix } from "./keys";
import { type Part, type SplitHead, splitHeadSchema } from "./parts";

export type Read = (key: string) => Promise<Found>;

export interface StoredCollection {
  /** Everything that could be read. Nothing when the collection was never saved. */
  value?: Journal[CollectionName];
  head: Found;
  /** Of all the text that `value` came from. */
  length: number;
  /** The parts that are whole, and so can be pointed at again. */
  parts: readonly Part[];
  partKeys: readonly string[];
  /** Text to set aside before the collection is next written. */
  damagedTexts: readonly string[];
  readFailed: boolean;
}

const NOTHING: StoredCollection = {
  head: null,
  length: 0,
  parts: [],
  partKeys: [],
  damagedTexts: [],
  readFailed: false,
};

/** One wrong setting falls back to its default and leaves the others as they were. */
function readSettings(head: string): StoredCollection {
  const stored = parseJson(head);
  const isRecord = typeof stored === "object" && stored !== null && !Array.isArray(stored);
  const settings: Record<string, unknown> = isRecord ? { ...stored } : {};
  const fallback: Settings = { ...BLANK_JOURNAL.settings, onboarded: true };
  const wrong = (Object.keys(fallback) as (keyof Settings)[]).filter(
    (field) => !v.is(settingsSchema.entries[field], settings[field]),
  );
  for (const field of wrong) settings[field] = fallback[field];
  return {
    ...NOTHING,
    value: settings as Settings,
    head,
    length: head.length,
    damagedTexts: wrong.length ? [head] : [],
  };
}

type AnyRecord = Journal[ListName][number];

/** The sound records of a parsed list. `seen` spans the parts, to catch a repeated id. */
function soundRecords(
  name: ListName,
  parsed: unknown,
  seen: Set<string>,
): { records: AnyRecord[]; whole: boolean } {
  if (!Array.isArray(parsed)) return { records: [], whole: false };
  const isSound = soundRecordTest(name);
  const records = parsed.filter((record): record is AnyRecord => {
    if (!isSound(record)) return false;
    const before = seen.size;
    return seen.add(identityOf(name, record)).size > before;
  });
  return { records, whole: records.length === parsed.length };
}

async function readParts(
  name: ListName,
  head: string,
  { parts: keyGroups, bytes }: SplitHead,
  read: Read,
): Promise<StoredCollection> {
  const groups = await Promise.all(
    keyGroups.map(async (keys) => ({ keys, slices: await Promise.all(keys.map(read)) })),
  );
  const seen = new Set<string>();
  const lists: AnyRecord[][] = [];
  const parts: Part[] = [];
  const damagedTexts: string[] = [];
  let length = 0;
  for (const [at, { keys, slices }] of groups.entries()) {
    if (slices.includes(undefined)) continue;
    const text = slices.join("");
    const { records, whole } = soundRecords(name, parseJson(text), seen);
    lists.push(records);
    length += text.length;
    if (whole) parts.push({ keys, records, length: text.length, bytes: bytes?.[at] });
    else damagedTexts.push(text || head);
  }
  return {
    value: lists.flat() as Journal[ListName],
    head,
    length,
    parts,
    partKeys: keyGroups.flat(),
    damagedTexts,
    readFailed: lists.length < groups.length,
  };
}

/** Reads as much of a collection as is sound, and tells damaged text from a failed read. */
export async function readCollection(
  name: CollectionName,
  key: string | null,
  read: Read,
  allKeys: readonly string[] | undefined,
): Promise<StoredCollection> {
  const head = key === null ? null : await read(key);
  if (typeof head !== "string") return { ...NOTHING, head, readFailed: head === undefined };
  if (name === "settings") return readSettings(head);

  const parsed = parseJson(head);
  if (Array.isArray(parsed)) {
    const { records, whole } = soundRecords(name, parsed, new Set());
    const value = records as Journal[ListName];
    return { ...NOTHING, value, head, length: head.length, damagedTexts: whole ? [] : [head] };
  }
  if (v.is(splitHeadSchema, parsed)) return readParts(name, head, parsed, read);

  // A broken head may have been the list of parts, and those still hold the records.
  const parts = (allKeys ?? []).flatMap((key) => (key.startsWith(partPrefix(name)) ? [[key]] : []));
  const rescued = await readParts(name, head, { parts }, read);
  return {
    ...rescued,
    damagedTexts: [head, ...rescued.damagedTexts],
    readFailed: rescued.readFailed || !allKeys,
  };
}
