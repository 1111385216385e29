import type { Href } from "expo-router";
import * as v from "valibot";

import { checksum } from "@/lib/documents/checksum";
import type { Journal, ListName } from "@/lib/journal/schema";
import { hasText, plainDate } from "@/lib/journal/schema/fields";
import { type SideKey, UNLISTED } from "@/lib/storage/side-records";

import { useSideStore } from "./side-store";
import { currentJournal } from "../journal-store";

/** One thing that can be left unfinished. They are all declared in `draft-kinds.ts`. */
export interface Draft<Value = unknown> {
  key: SideKey;
  schema: v.GenericSchema<Value>;
  /** What the user typed in it. */
  words(value: Value): string;
  /** Whether there is something to lose. If left out, that is when it has words. */
  isBegun?(value: Value): boolean;
  /** What saving it would replace, in the draft's own shape. */
  saved?(journal: Journal): Value | undefined;
  /** The list that gains a record when it is saved as something new. */
  addsTo?: ListName;
  /** False once its record is gone, and then the draft goes too. */
  exists?(journal: Journal): boolean;
  /** What to call it, and where it can be finished. */
  place(journal: Journal): { title: string; href: Href };
}

const storedSchema = v.object({
  value: v.unknown(),
  begunOn: v.optional(plainDate),
  /** The fingerprint of what was saved when it began. */
  over: v.optional(v.string()),
  /** The length of `addsTo` as a save began. A launch finds this only if that save was cut short. */
  savingAt: v.optional(v.number()),
});

export interface Version<Value = unknown> extends v.InferOutput<typeof storedSchema> {
  key: SideKey;
  value: Value;
}

/** A further version's key ends in "+" and a number. 1.0.0 kept a new goal for each horizon. */
export function draftKeyOf(storedKey: string): string {
  return storedKey.replace(/\+\d+$/, "").replace(/^(draft:new-goal):[135]$/, "$1");
}

export function storedDraftKeys(prefix = "draft:"): SideKey[] {
  const records = useSideStore.getState();
  const keys = Object.keys(records) as SideKey[];
  return keys.filter((key) => key.startsWith(prefix) && records[key] !== undefined);
}

/** A new version never takes the place of another, or of one that could not be read. */
export function freeKey({ key }: Draft): SideKey {
  const records = useSideStore.getState();
  return records[key] === undefined && records[UNLISTED] !== null ? key : `${key}+${Date.now()}`;
}

function parsed(key: SideKey, record: unknown, { schema }: Draft): Version | undefined {
  // 1.0.0 stored the bare value, and dated only an assessment.
  const dated = v.is(v.object({ begunOn: plainDate }), record) && { begunOn: record.begunOn };
  const { value, ...facts } = v.is(storedSchema, record) ? record : { value: record, ...dated };
  return v.is(schema, value) ? { ...facts, key, value } : undefined;
}

/** Every selector runs on every change to any draft, so a record is checked only once. */
const checked = new Map<SideKey, { record: unknown; version?: Version }>();

function versionAt<Value>(key: SideKey, draft: Draft<Value>): Version<Value> | undefined {
  const record = useSideStore.getState()[key];
  if (checked.get(key)?.record !== record)
    checked.set(key, { record, version: parsed(key, record, draft) });
  return checked.get(key)?.version as Version<Value> | undefined;
}

/** Newest first. There is more than one only after a fault, or from 1.0.0. */
export function versionsOf<Value>(draft: Draft<Value>): Version<Value>[] {
  return storedDraftKeys(draft.key)
    .filter((key) => key === draft.key || draftKeyOf(key) === draft.key)
    .sort()
    .reverse()
    .flatMap((key) => versionAt(key, draft) ?? []);
}

const asText = (value: unknown = ""): string =>
  typeof value === "string" ? value : JSON.stringify(value);

/** Kept, since a long note would otherwise be summed at every keystroke. */
let lastSummed = { text: "", sum: "" };

/** Of what is saved now. Missing while nothing is. */
export function fingerprint(draft: Draft): string | undefined {
  const text = asText(draft.saved?.(currentJournal()));
  if (!text) return undefined;
  if (text !== lastSummed.text) lastSummed = { text, sum: checksum(text) };
  return lastSummed.sum;
}

/** The keys of the versions whose saves are under way, which change the text beneath them. */
export const beingSaved: SideKey[] = [];

/** The version that the form shows: one begun over what is saved now. Others are only offered. */
export function openVersion<Value>(draft: Draft<Value>): Version<Value> | undefined {
  return versionsOf(draft).find(
    ({ key, over }) => beingSaved.includes(key) || over === fingerprint(draft),
  );
}

/** Whether the value holds anything that the journal does not. */
export function isUnsaved<Value>(draft: Draft<Value>, value: Value): boolean {
  const saved = draft.saved?.(currentJournal());
  // Parsing puts the fields in one order, and drops those that the form does not hold.
  const fields = (each: Value): string => asText(v.safeParse(draft.schema, each).output);
  if (saved) return fields(saved) !== fields(value);
  return draft.isBegun?.(value) ?? hasText(draft.words(value));
}

/** What to show beside the form, leaving out words that a later save went on from. */
export function offeredVersions<Value>(draft: Draft<Value>): Version<Value>[] {
  const open = openVersion(draft);
  return versionsOf(draft).filter(({ key, value, begunOn }) => {
    if (key === open?.key || !isUnsaved(draft, value)) return false;
    return !begunOn || !asText(draft.saved?.(currentJournal())).startsWith(asText(value));
  });
}
