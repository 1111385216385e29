import * as v from "valibot";

import { byteLength, jsonBytes } from "@/lib/documents/backup-size";

import { IOS_INLINE_LENGTH, SLICE_LENGTH, sliceKey, sliceText } from "./keys";

/** A run of records stored as one JSON list. Only `cutInPlace` writes to its key again. */
export interface Part {
  /** More than one only when a single record is longer than a slice. */
  keys: readonly string[];
  records: readonly unknown[];
  length: number;
  /** Kept in the head, so that no save has to measure the parts that it leaves alone. */
  bytes?: number;
  /** Its read failed. The head goes on listing it, so its records return once it reads again. */
  unread?: boolean;
}

/** How one collection is, or is about to be, stored. */
export interface Packed {
  head: string;
  parts: readonly Part[];
  /** Of the collection's JSON. */
  length: number;
  /** The values to write before the head may point at them. */
  newValues: readonly (readonly [key: string, text: string])[];
}

export const splitHeadSchema = v.object({
  parts: v.array(v.array(v.string())),
  bytes: v.optional(v.array(v.number())),
});
export type SplitHead = v.InferOutput<typeof splitHeadSchema>;

const PLAIN_LIMIT_BYTES = 500_000;

function fitsOneKey(text: string): boolean {
  if (text.length > PLAIN_LIMIT_BYTES) return false;
  return text.length <= SLICE_LENGTH || byteLength(text) <= PLAIN_LIMIT_BYTES;
}

function plain(head: string): Packed {
  return { head, parts: [], length: head.length, newValues: [] };
}

/** Only what `pack` wrote: text that was read may hold records that were since set aside. */
const plainTexts = new WeakMap<object, string>();

/** `JSON.stringify(list)`. Most edits are near the end, so the text before them is used again. */
function listText(list: unknown[], before?: object): string {
  const known = before && plainTexts.get(before);
  if (!known || !Array.isArray(before)) return JSON.stringify(list);
  let same = 0;
  while (same < list.length && list[same] === before[same]) same++;
  if (same <= before.length / 2) return JSON.stringify(list);
  const endOf = (records: unknown[]): string => JSON.stringify(records.slice(same - 1)).slice(1);
  return known.slice(0, -endOf(before).length) + endOf(list);
}

function sumOf<Item>(items: readonly Item[], figureOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + figureOf(item), 0);
}

function partBytes({ bytes, records }: Part): number {
  return bytes ?? jsonBytes(records);
}

/** The size of a collection's JSON, from its parts if they hold all of it. */
export function collectionBytes(collection: object, parts: readonly Part[]): number {
  const held = sumOf(parts, ({ records }) => records.length);
  if (held === 0 || held !== (collection as unknown[]).length) return jsonBytes(collection);
  // Where two parts meet, one comma takes the place of two brackets.
  return sumOf(parts, partBytes) - (parts.length - 1);
}

/** Finds the stored parts that `records` still holds whole, and the loose runs between them. */
function runsOf(records: readonly unknown[], stored: readonly Part[]): (Part | unknown[])[] {
  const byFirstRecord = new Map(stored.map((part) => [part.records[0], part]));
  const runs: (Part | unknown[])[] = [];
  for (let at = 0; at < records.length;) {
    const part = byFirstRecord.get(records[at]);
    const last = runs.at(-1);
    if (part?.records.every((record, offset) => record === records[at + offset])) {
      runs.push(part);
      at += part.records.length;
    } else if (Array.isArray(last)) {
      last.push(records[at++]);
    } else if (last && last.length < SLICE_LENGTH / 2) {
      // A small neighbour is reopened, or each added record would become a part of its own.
      runs[runs.length - 1] = [...last.records, records[at++]];
    } else {
      runs.push([records[at++]]);
    }
  }
  return runs;
}

/** Tells from the loose records alone, so that a split list is not written out just to be measured. */
function staysSplit(runs: readonly (Part | unknown[])[]): boolean {
  const kept = sumOf(runs, (run) => (Array.isArray(run) ? 0 : run.length));
  if (kept === 0 || kept > PLAIN_LIMIT_BYTES) return kept > 0;
  const loose = sumOf(runs, (run) => (Array.isArray(run) ? JSON.stringify(run).length : 0));
  return kept + loose - (runs.length - 1) > PLAIN_LIMIT_BYTES;
}

function batchesOf(records: readonly unknown[]): { records: unknown[]; text: string }[] {
  const batches: { records: unknown[]; texts: string[]; length: number }[] = [];
  for (const record of records) {
    const text = JSON.stringify(record);
    let batch = batches.at(-1);
    if (!batch || batch.length + text.length >= SLICE_LENGTH) {
      batches.push((batch = { records: [], texts: [], length: 1 }));
    }
    batch.records.push(record);
    batch.texts.push(text);
    batch.length += text.length + 1;
  }
  return batches.map((batch) => ({ records: batch.records, text: `[${batch.texts.join(",")}]` }));
}

/** Packs a collection, writing anew only the parts whose records changed. */
export function pack(
  collection: object,
  { value: before, parts: stored }: { value?: object; parts: readonly Part[] },
  newKey: () => string,
): Packed {
  if (!Array.isArray(collection)) return plain(JSON.stringify(collection));
  const runs = runsOf(collection, stored);
  if (!staysSplit(runs) && !stored.some(({ unread }) => unread)) {
    const text = listText(collection, before);
    if (fitsOneKey(text)) {
      plainTexts.set(collection, text);
      return plain(text);
    }
  }
  const newValues: [string, string][] = [];
  const parts = runs.flatMap((run): Part[] => {
    if (!Array.isArray(run)) return [run];
    return batchesOf(run).map(({ records, text }) => {
      const key = newKey();
      const values = sliceText(text).map((slice, at): [string, string] => [
        at === 0 ? key : sliceKey(key, at),
        slice,
      ]);
      newValues.push(...values);
      return {
        keys: values.map(([key]) => key),
        records,
        length: text.length,
        bytes: byteLength(text),
      };
    });
  });
  for (const [at, part] of stored.entries()) if (part.unread) parts.splice(at, 0, part);
  const head = JSON.stringify({
    parts: parts.map(({ keys }) => keys),
    bytes: parts.map(partBytes),
  });
  return { head, parts, length: sumOf(parts, ({ length }) => length), newValues };
}

/** The one write that turns `stored` into `records`, if all that changed is that one part lost some. */
export function cutInPlace(
  records: readonly unknown[],
  stored: readonly Part[],
): { key: string; text: string; parts: Part[]; freed: number } | undefined {
  const kept = new Set(records);
  const old = stored.find((part) => part.records.some((record) => !kept.has(record)));
  const [key, ...furtherKeys] = old?.keys ?? [];
  if (!old || !key || furtherKeys.length > 0) return undefined;
  const left = old.records.filter((record) => kept.has(record));
  const text = JSON.stringify(left).padEnd(Math.min(old.length, IOS_INLINE_LENGTH + 1));
  const cut = { keys: old.keys, records: left, length: text.length };
  const parts = stored.map((part) => (part === old ? cut : part));
  const held = parts.flatMap((part) => part.records);
  const agrees = held.length === records.length && held.every((each, at) => each === records[at]);
  return agrees ? { key, text, parts, freed: old.length - text.length } : undefined;
}
