import { LARGEST_BACKUP } from "@/lib/documents/backup-size";
import { JOURNAL_FULL } from "@/lib/storage/journal-storage";

import { mayWrite } from "./session";

const JOURNAL_LIMIT = `A journal holds up to ${LARGEST_BACKUP}, so that it always fits in a backup.`;
const BROWSER_LIMIT = "A browser has room for only about 5 MB.";

function isOverQuota(failure: unknown): boolean {
  return failure instanceof Error && failure.name === "QuotaExceededError";
}

/** Why a save failed, and what to do about it. */
export function saveRemedy(failure: unknown): string {
  if (failure === JOURNAL_FULL) return `${JOURNAL_LIMIT} Delete something to make room.`;
  // Storage that is this full can refuse a deletion too.
  if (isOverQuota(failure))
    return `${BROWSER_LIMIT} Export a backup, and carry on in the phone app.`;
  return mayWrite()
    ? "Check that this device has free space, then try again."
    : "Saving is paused until the whole journal can be read.";
}

export function restoreRemedy(failure: unknown): string {
  if (failure === JOURNAL_FULL) return JOURNAL_LIMIT;
  return isOverQuota(failure)
    ? `${BROWSER_LIMIT} The backup must fit beside the journal that is here. The phone app has room for both.`
    : "Check that this device has room for both journals, then try again.";
}
