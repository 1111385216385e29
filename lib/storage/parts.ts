import * as v from "valibot";

import { SLICE_LENGTH, sliceText } from "./keys";

/** A run of records stored as one JSON list. Its keys are never written twice. */
export interface Part {
  /** More than one only when a single record is longer than a slice. */
  keys: readonly string[];
  records: readonly unknown[];
  length: number;
}

/** How one collection is, or is about to be, stored. */
export interface Packed {
  head: string;
  parts: readonly Part[];
  /** The values to write before the head may point at them. */
  newValues: readonly (readonly [key: string, text: string])[];
}

export const splitHeadSchema = v.object({ parts: v.array(v.array(v.string())) });

const PLAIN_LIMIT_BYTES = 500_000;

function fitsOneKey(text: string): boolean {
  if (text.length > PLAIN_LIMIT_BYTES) return false;
  return text.length <= SLICE_LENGTH || new TextEncoder().encode(text).length <= PLAIN_LIMIT_BYTES;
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
export function pack(collection: unknown, stored: readonly Part[], newKey: () => string): Packed {
  if (!Array.isArray(collection)) {
    return { head: JSON.stringify(collection), parts: [], newValues: [] };
  }
  const runs = runsOf(collection, stored);
  const kept = runs.reduce((sum: number, run) => sum + (Array.isArray(run) ? 0 : run.length), 0);
  if (kept <= PLAIN_LIMIT_BYTES) {
    const head = JSON.stringify(collection);
    if (fitsOneKey(head)) return { head, parts: [], newValues: [] };
  }
  const newValues: [string, string][] = [];
  const parts = runs.flatMap((run): Part[] => {
    if (!Array.isArray(run)) return [run];
    return batchesOf(run).map(({ records, text }) => {
      const values = sliceText(text).map((slice): [string, string] => [newKey(), slice]);
      newValues.push(...values);
      return { keys: values.map(([key]) => key), records, length: text.length };
    });
  });
  return { head: JSON.stringify({ parts: parts.map((part) => part.keys) }), parts, newValues };
}
