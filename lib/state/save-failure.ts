import { t } from "@lingui/core/macro";

import { LARGEST_JOURNAL_MB as megabytes } from "@/lib/journal/schema/fields";
import { JOURNAL_FULL } from "@/lib/storage/size-limit";

import { mayWrite } from "./session";

function isOverQuota(failure: unknown): boolean {
  return failure instanceof Error && failure.name === "QuotaExceededError";
}

/** Why a save failed, and what to do about it. */
export function saveRemedy(failure: unknown): string {
  if (failure === JOURNAL_FULL) {
    return t`A journal holds up to ${megabytes} MB, so that it always fits in a backup. Delete something to make room.`;
  }
  // Storage that is this full can refuse a deletion too.
  if (isOverQuota(failure)) {
    return t`A browser has room for only about 5 MB. Export a backup, and carry on in the phone app.`;
  }
  return mayWrite()
    ? t`Check that this device has free space, then try again.`
    : t`Saving is paused until the whole journal can be read.`;
}

export function restoreRemedy(failure: unknown): string {
  if (failure === JOURNAL_FULL) return t`Its journal would be over ${megabytes} MB.`;
  return isOverQuota(failure)
    ? t`A browser has room for only about 5 MB. The backup must fit beside the journal that is here. The phone app has room for both.`
    : t`Check that this device has room for both journals, then try again.`;
}
