import { t } from "@lingui/core/macro";

import type { SideKey } from "@/lib/storage/side-records";

import { useSideStore } from "./side-store";
import { dismissMessage, showMessage } from "../prompts";
import { saveRemedy } from "../save-failure";
import { mayWrite, saveSideRecord } from "../session";

/** Slower than two a second, and quick enough that a kill loses at most a word. */
const PAUSE_MS = 600;

// What is on screen and not yet in storage. Whatever fails stays here for the next try.
const unstored = new Set<SideKey>();
const autosaves = new Map<SideKey, { save: () => Promise<void>; failed: boolean }>();
let pause: ReturnType<typeof setTimeout> | undefined;
let complaint: string | undefined;

/** Counted from the first change, so that steady typing still saves. */
function saveSoon(): void {
  pause ??= setTimeout(() => {
    pause = undefined;
    void runAutosaves({ failedToo: false }).then(storeSideRecords);
  }, PAUSE_MS);
}

/** Shows at once and is stored a moment later. `undefined` removes the record. */
export function putSideRecord(key: SideKey, value: unknown): void {
  unstored.add(key);
  useSideStore.setState({ [key]: value });
  saveSoon();
}

export async function storeSideRecords(): Promise<void> {
  if (!mayWrite()) return;
  const due = [...unstored];
  unstored.clear();
  await Promise.all(due.map(store));
  if (complaint && due.length > 0 && unstored.size === 0) dismissMessage(complaint);
}

async function store(key: SideKey): Promise<void> {
  const value = useSideStore.getState()[key];
  try {
    await saveSideRecord(key, value);
  } catch (failure) {
    unstored.add(key);
    if (value === undefined || !key.startsWith("draft:")) return;
    const remedy = saveRemedy(failure);
    showMessage((complaint = t`Couldn't save your draft. ${remedy}`));
  }
}

export function queueAutosave(key: SideKey, save: () => Promise<void>, failed = false): void {
  autosaves.set(key, { save, failed });
}

/** Their edits are queued before this returns, and so come ahead of the caller's. */
export async function runAutosaves({ failedToo } = { failedToo: true }): Promise<void> {
  const due = [...autosaves].filter(([, { failed }]) => failedToo || !failed);
  for (const [key] of due) autosaves.delete(key);
  await Promise.all(due.map(([, { save }]) => save()));
}

/** For when the app may be about to be killed, or an export must hold the last keystroke. */
export async function saveAllNow(): Promise<void> {
  await runAutosaves();
  await storeSideRecords();
}
