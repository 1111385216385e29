import * as v from "valibot";

import type { SideKey } from "@/lib/storage/side-records";

import { saveNow, saveSoon } from "./paced-saves";
import { showMessage } from "./prompts";
import { saveRemedy } from "./save-failure";
import { mayWrite, saveSideRecord } from "./session";
import { useSideStore } from "./side-store";

/** One small record beside the journal. A stored value that fails its schema reads as missing. */
export interface Slot<Value> {
  key: SideKey;
  schema: v.GenericSchema<Value>;
}

/** Unfinished work. It survives Back, a tab change and a kill; an import clears it. */
export function draftSlot<Value>(name: string, schema: v.GenericSchema<Value>): Slot<Value> {
  return { key: `draft:${name}`, schema };
}

/** A fact about this install, such as the date of the last export. No import changes it. */
export function deviceSlot<Value>(name: string, schema: v.GenericSchema<Value>): Slot<Value> {
  return { key: `device:${name}`, schema };
}

/** Every selector runs on every change to any slot, so an object is checked only once. */
const passed = new WeakSet<object>();

function checked<Value>({ schema }: Slot<Value>, value: unknown): Value | undefined {
  if (value === undefined || passed.has(value as object)) return value as Value | undefined;
  if (!v.is(schema, value)) return undefined;
  if (typeof value === "object" && value !== null) passed.add(value);
  return value;
}

export function readSlot<Value>(slot: Slot<Value>): Value | undefined {
  return checked(slot, useSideStore.getState()[slot.key]);
}

/** Re-renders only when what `select` returns changes. */
export function useSlotPart<Value, Part>(
  slot: Slot<Value>,
  select: (value: Value | undefined) => Part,
): Part {
  return useSideStore((values) => select(checked(slot, values[slot.key])));
}

export function useSlot<Value>(slot: Slot<Value>): Value | undefined {
  return useSlotPart(slot, (value) => value);
}

function put(key: SideKey, value: unknown): void {
  useSideStore.setState({ [key]: value });
  saveSoon(key, () =>
    saveSideRecord(key, value).catch((failure: unknown) => {
      const lost = mayWrite() && value !== undefined && key.startsWith("draft:");
      if (lost) showMessage(`Couldn't save your draft. ${saveRemedy(failure)}`);
    }),
  );
}

/** Shows at once and is stored a moment later, so it suits typing and dragging. */
export function writeSlot<Value>(slot: Slot<Value>, value: Value): void {
  put(slot.key, value);
}

/** Stores at once. `undefined` empties the slot. */
export function commitSlot<Value>(slot: Slot<Value>, value: Value | undefined): Promise<void> {
  put(slot.key, value);
  return saveNow(slot.key);
}

export async function clearDrafts(): Promise<void> {
  const keys = Object.keys(useSideStore.getState()) as SideKey[];
  const drafts = keys.filter((key) => key.startsWith("draft:"));
  await Promise.all(drafts.map((key) => commitSlot({ key, schema: v.unknown() }, undefined)));
}

/** A form's state as a draft. Call the third element once the form is saved or discarded. */
export function useDraft<Value>(
  slot: Slot<Value>,
  initial: Value,
): [value: Value, change: (value: Value) => void, clear: () => void] {
  return [
    useSlot(slot) ?? initial,
    (value) => writeSlot(slot, value),
    () => void commitSlot(slot, undefined),
  ];
}
