import * as v from "valibot";

import {
  type CollectionName,
  type Journal,
  type ListName,
  type Settings,
  settingsSchema,
} from "@/lib/journal/schema";
import { BLANK_JOURNAL } from "@/lib/journal/schema/blank";
import type { AnyRecord } from "@/lib/journal/schema/checks";
import { isRecord } from "@/lib/journal/schema/fields";

import { type Found, headKey, movedKey, parseJson, type Read, storedParts } from "./keys";
import { type Part, type SplitHead, splitHeadSchema } from "./parts";
import { sift, type Sifted, withoutRepeats } from "./sift";

export interface StoredCollection {
  /** Everything that could be read. Nothing when the collection was never saved. */
  value?: Journal[CollectionName];
  head: Found;
  /** Of all the text that `value` came from. */
  length: number;
  /** The parts that a new head may point at: those that are whole, and those that went unread. */
  parts: readonly Part[];
  partKeys: readonly string[];
  /** Text to set aside before the collection is next written. */
  damagedTexts: readonly string[];
  /** A key that once held records is gone. */
  missing?: boolean;
  /** There was no head to go by, so `value` is whatever the stored parts hold. */
  recovered?: boolean;
  readFailed?: boolean;
  /** As a launch found it: the head may not be written to its own key. */
  moved?: boolean;
}

/** What a launch knows before it reads a collection. */
export interface ReadContext {
  read: Read;
  allKeys: readonly string[] | undefined;
  /** Nothing if that is not known. */
  wasFilled: boolean | undefined;
}

const NOTHING: StoredCollection = {
  head: null,
  length: 0,
  parts: [],
  partKeys: [],
  damagedTexts: [],
};

/** One wrong setting falls back to its default and leaves the others as they were. */
function readSettings(head: string): StoredCollection {
  const stored = parseJson(head);
  const settings = isRecord(stored) ? stored : {};
  const fallback: Record<string, unknown> = { ...BLANK_JOURNAL.settings, onboarded: true };
  const wrong = Object.entries(settingsSchema.entries).filter(
    ([field, schema]) => !v.is(schema, settings[field]),
  );
  for (const [field] of wrong) settings[field] = fallback[field];
  const damagedTexts = wrong.length ? [head] : [];
  return { ...NOTHING, value: settings as Settings, head, length: head.length, damagedTexts };
}

interface FoundPart {
  keys: string[];
  bytes?: number;
  slices: Found[];
  length: number;
  sifted: Sifted;
}

/** Each part is checked as it arrives, so that a long journal never holds the thread for long. */
async function readPart(name: ListName, keys: string[], read: Read): Promise<FoundPart> {
  const slices = await Promise.all(keys.map(read));
  const text = slices.includes(undefined) ? "" : slices.join("");
  return { keys, slices, length: text.length, sifted: sift(name, text, parseJson(text)) };
}

/** Of two records with one id, the one whose part comes first in `preferred` is kept. */
function joined(
  name: ListName,
  head: Found,
  found: FoundPart[],
  preferred = found,
): StoredCollection {
  const seen = new Map<string, AnyRecord>();
  for (const part of preferred) part.sifted = withoutRepeats(name, part.sifted, seen);
  const parts = found.flatMap(({ keys, bytes, slices, length, sifted }): Part[] => {
    const unread = slices.includes(undefined);
    return unread || sifted.whole ? [{ keys, records: sifted.records, length, bytes, unread }] : [];
  });
  return {
    value: found.flatMap(({ sifted }) => sifted.records) as Journal[ListName],
    head,
    length: found.reduce((sum, { length }) => sum + length, 0),
    parts,
    partKeys: found.flatMap(({ keys }) => keys),
    damagedTexts: found.flatMap(({ sifted }) => sifted.damagedText || []),
    missing: found.some(({ slices }) => slices.includes(null)),
    readFailed: parts.some(({ unread }) => unread),
  };
}

function readListedParts(name: ListName, head: SplitHead, read: Read): Promise<FoundPart[]> {
  return Promise.all(
    head.parts.map(async (keys, at) => ({
      ...(await readPart(name, keys, read)),
      bytes: head.bytes?.[at],
    })),
  );
}

function lastChange({ sifted }: FoundPart): string {
  const times = sifted.records.map((record) => ("updatedAt" in record ? record.updatedAt : ""));
  return times.sort().at(-1) ?? "";
}

/** A kill can leave a part beside the one that replaced it, so the later of the two is preferred. */
async function recover(
  name: ListName,
  head: Found,
  source: ReadContext,
): Promise<StoredCollection> {
  const allKeys = source.allKeys ?? [];
  const groups = storedParts(name, allKeys);
  // An unread head with no parts is a plain list. It is kept as a part, so that no save replaces it.
  const holdsList = allKeys.includes(movedKey(name)) || (head === undefined && groups.length === 0);
  if (holdsList && allKeys.includes(headKey(name))) groups.unshift([headKey(name)]);
  const found = await Promise.all(groups.map((keys) => readPart(name, keys, source.read)));
  const latestFirst = found
    .map((part) => ({ part, at: lastChange(part) }))
    .sort((a, b) => Number(a.at < b.at) - Number(a.at > b.at))
    .map(({ part }) => part);
  const stored = joined(name, head, found, latestFirst);
  return {
    ...stored,
    damagedTexts: head ? [head, ...stored.damagedTexts] : stored.damagedTexts,
    missing: head === null,
    recovered: found.length > 0,
    readFailed: stored.readFailed || head === undefined || !source.allKeys,
  };
}

/** Reads as much of a collection as is sound, and tells damage, loss and a failed read apart. */
export async function readCollection(
  name: CollectionName,
  head: Found,
  source: ReadContext,
): Promise<StoredCollection> {
  if (head === null) {
    // Parts with no head are a loss, unless they are known to be from a first save that was killed.
    const missing = source.wasFilled ?? storedParts(name, source.allKeys ?? []).length > 0;
    if (!missing) return NOTHING;
  }
  if (name === "settings") {
    if (typeof head === "string") return readSettings(head);
    return { ...NOTHING, head, missing: head === null, readFailed: head === undefined };
  }
  const parsed = head && parseJson(head);
  if (head && Array.isArray(parsed)) {
    const { records, damagedText } = withoutRepeats(name, sift(name, head, parsed));
    const damagedTexts = damagedText ? [damagedText] : [];
    return {
      ...NOTHING,
      value: records as Journal[ListName],
      head,
      length: head.length,
      damagedTexts,
    };
  }
  if (!v.is(splitHeadSchema, parsed)) return recover(name, head, source);
  return joined(name, head, await readListedParts(name, parsed, source.read));
}
