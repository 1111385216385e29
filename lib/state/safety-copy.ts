import * as v from "valibot";

import { copyShelf } from "@/lib/device/copy-shelf";
import { newId } from "@/lib/device/ids";
import { watchPresence } from "@/lib/device/presence";
import { backupData } from "@/lib/documents/backup";
import { filledLists, hasEntries } from "@/lib/documents/backup-contents";
import { copiesBySeries, type Copy, copyName } from "@/lib/documents/backup-copies";
import { checksum } from "@/lib/documents/checksum";
import { NO_CHANGE } from "@/lib/journal/edits/edit";
import { type Journal, LIST_NAMES } from "@/lib/journal/schema";

import { commitSlot, deviceSlot, readSlot } from "./drafts";
import { type JournalState, useJournalStore } from "./journal-store";
import { saveAllNow } from "./paced-saves";
import { mayWrite, queueEdit } from "./session";

/**
 * The series that this journal's copies go to, and the lists that the last of them had filled.
 * It is stored beside the journal, so whatever wipes one wipes the other, and the copies from
 * before are then out of reach of every later refresh.
 */
export const OWN_SERIES = deviceSlot(
  "safety-copy",
  v.object({ series: v.string(), filled: v.array(v.picklist(LIST_NAMES)) }),
);

/** Every copy on this phone, by series. Both are newest first. */
export function shelvedCopies(): Map<string, Copy[]> {
  try {
    return copiesBySeries(copyShelf?.names() ?? []);
  } catch {
    return new Map();
  }
}

export function joinSeries(series: string, journal: Journal): Promise<void> {
  return commitSlot(OWN_SERIES, { series, filled: filledLists(journal) });
}

/** Adds a copy unless the newest is the same. The one before stays, in case of a power cut. */
function shelve(series: string, journal: Journal): void {
  const text = JSON.stringify(backupData(journal));
  const [newest, ...older] = shelvedCopies().get(series) ?? [];
  // Later than the newest even if the clock was put back.
  const takenAt = Math.max(Date.now(), (newest?.takenAt ?? 0) + 1);
  const copy = { series, takenAt, checksum: checksum(text) };
  if (copy.checksum === newest?.checksum) return;
  copyShelf?.write(copyName(copy), text);
  for (const old of older) copyShelf?.remove(copyName(old));
}

/** Refreshes the copy each time the app leaves the foreground with something changed. */
export function watchSafetyCopy(): () => void {
  if (!copyShelf) return () => undefined;
  let copied: Journal | undefined;
  const refresh = async (): Promise<void> => {
    await saveAllNow();
    // Waits for the edits ahead of it, so that none that is taken back gets into the copy.
    await queueEdit(() => NO_CHANGE, undefined);
    const { journal, damaged } = useJournalStore.getState();
    if (journal === copied || !mayWrite() || damaged.length > 0 || !hasEntries(journal)) return;
    const series = readSlot(OWN_SERIES)?.series ?? newId();
    void joinSeries(series, journal);
    shelve(series, journal);
    copied = journal;
  };
  // A failure leaves the earlier copy, and the next time in the background tries again.
  return watchPresence((inForeground) => void (inForeground || refresh().catch(() => undefined)));
}

function hasLostRecords({ journal, damaged, unreadable }: JournalState): boolean {
  if (damaged.length > 0) return true;
  // iOS can drop a key without any error, so a list that has emptied between launches counts.
  const filled = unreadable.length > 0 ? [] : (readSlot(OWN_SERIES)?.filled ?? []);
  return filled.some((name) => journal[name].length === 0);
}

/** From launch on: a journal that has lost something leaves its series, and so keeps those copies. */
export function watchForLosses(): () => void {
  if (!copyShelf) return () => undefined;
  const leaveSeries = (): void => void commitSlot(OWN_SERIES, undefined);
  if (hasLostRecords(useJournalStore.getState())) leaveSeries();
  return useJournalStore.subscribe((state, before) => {
    if (before.unreadable.length === 0 || state.unreadable.length > 0 || !mayWrite()) return;
    const wentOnWithout = state.journal === before.journal;
    if (wentOnWithout || hasLostRecords(state)) leaveSeries();
  });
}
