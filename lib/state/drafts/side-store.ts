import { create } from "zustand";

import { keyValueStore } from "@/lib/device/key-value";
import {
  readSideRecords,
  type SideKey,
  type SideValues,
  UNLISTED,
  writeSideRecord,
} from "@/lib/storage/side-records";

import { useJournalStore } from "../journal-store";

/** Drafts and device facts, by key, as they are stored or are about to be. */
export const useSideStore = create<SideValues>(() => ({}));

/** Most drafts are saved before they are ever stored, and then there is nothing to remove. */
const storedKeys = new Set<string>();

async function readStored(): Promise<SideValues> {
  const found = await readSideRecords(keyValueStore);
  for (const key of Object.keys(found)) storedKeys.add(key);
  return found;
}

export async function loadSideRecords(): Promise<void> {
  useSideStore.setState(await readStored(), true);
}

export function hasUnreadRecords(): boolean {
  return Object.values(useSideStore.getState()).includes(null);
}

export async function loadUnreadRecords(): Promise<void> {
  const found = await readStored();
  const known = Object.entries(useSideStore.getState()).filter(([, value]) => value !== null);
  useSideStore.setState({ [UNLISTED]: undefined, ...found, ...Object.fromEntries(known) });
}

export async function writeToStorage(key: SideKey, value: unknown): Promise<void> {
  if (value === undefined && !storedKeys.has(key)) return;
  storedKeys.add(key);
  await writeSideRecord(keyValueStore, key, value);
  if (value === undefined) storedKeys.delete(key);
}

export function watchJournalAndDrafts(listener: () => void): () => void {
  const stops = [useJournalStore.subscribe(listener), useSideStore.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}
