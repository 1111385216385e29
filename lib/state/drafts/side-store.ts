import { create } from "zustand";

import { keyValueStore } from "@/lib/device/key-value";
import { SideRecords, type SideValues, UNLISTED } from "@/lib/storage/side-records";

import { useJournalStore } from "../journal-store";

/** Drafts and device facts, by key, as they are stored or are about to be. */
export const useSideStore = create<SideValues>(() => ({}));

export const sideRecords = new SideRecords(keyValueStore);

export async function loadSideRecords(): Promise<void> {
  useSideStore.setState(await sideRecords.read(), true);
}

export function hasUnreadRecords(): boolean {
  return Object.values(useSideStore.getState()).includes(null);
}

export async function loadUnreadRecords(): Promise<void> {
  if (!hasUnreadRecords()) return;
  const found = await sideRecords.read();
  const known = Object.entries(useSideStore.getState()).filter(([, value]) => value !== null);
  useSideStore.setState({ [UNLISTED]: undefined, ...found, ...Object.fromEntries(known) });
}

export function watchJournalAndDrafts(listener: () => void): () => void {
  const stops = [useJournalStore.subscribe(listener), useSideStore.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}
