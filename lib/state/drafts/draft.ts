import { localDateAt } from "@/lib/journal/dates";

import { putSideRecord, storeSideRecords } from "./saving";
import {
  beingSaved,
  type Draft,
  fingerprint,
  freeKey,
  isUnsaved,
  openVersion,
  type Version,
} from "./versions";
import type { Outcome } from "../apply";
import { currentJournal } from "../journal-store";
import { saveSideRecord } from "../session";

export function putVersion({ key, value, begunOn, over }: Version): void {
  putSideRecord(key, { value, begunOn, over });
}

export function readDraft<Value>(draft: Draft<Value>): Value | undefined {
  return openVersion(draft)?.value;
}

/** Shows at once and is stored a moment later, so it suits typing and dragging. */
export function writeDraft<Value>(draft: Draft<Value>, value: Value): void {
  const open = openVersion(draft);
  if (open && (beingSaved.includes(open.key) || isUnsaved(draft, open.value)))
    return putVersion({ ...open, value });
  const begunOn = localDateAt(new Date());
  putVersion({ key: open?.key ?? freeKey(draft), value, begunOn, over: fingerprint(draft) });
}

/** Returns the way to put it back as it was, for an Undo. */
export function discardDraft(draft: Draft, version = openVersion(draft)): () => void {
  if (version) putSideRecord(version.key, undefined);
  void storeSideRecords();
  return () => version && putVersion(version);
}

/** Puts an offered version in the form. One that was there is offered in its turn. */
export function takeUpVersion(draft: Draft, version: Version): void {
  const open = openVersion(draft);
  if (open) putVersion({ ...open, over: "displaced" });
  putVersion({ ...version, over: fingerprint(draft) });
}

/** Goes to storage ahead of a new record, so that after a kill the launch can tell it was saved. */
async function markAsSaving({ addsTo }: Draft, { key, ...stored }: Version): Promise<boolean> {
  if (!addsTo || stored.over) return false;
  void storeSideRecords();
  await saveSideRecord(key, { ...stored, savingAt: currentJournal()[addsTo].length });
  return true;
}

/** Removes the draft once `save` has stored it. What was typed meanwhile stays as the draft. */
export async function saveDraft<Value>(
  draft: Draft<Value>,
  save: (value: Value | undefined) => Promise<Outcome>,
): Promise<Outcome> {
  const before = openVersion(draft);
  const key = before?.key ?? draft.key;
  const marked = before && markAsSaving(draft, before).catch(() => false);
  beingSaved.push(key);
  try {
    const outcome = await save(before?.value);
    const isMarked = await marked;
    const after = openVersion(draft);
    const over = fingerprint(draft);
    if (outcome.saved && after?.value === before?.value) discardDraft(draft);
    else if (after && (isMarked || after.over !== over)) putVersion({ ...after, over });
    return outcome;
  } finally {
    beingSaved.splice(beingSaved.indexOf(key), 1);
  }
}
