import { NO_CHANGE } from "@/lib/journal/edits/edit";
import type { JournalStorage } from "@/lib/storage/journal-storage";

import { saveAllNow } from "../drafts/saving";
import { inTurn, queueEdit } from "../session";

/** For a backup or a copy, which must hold the last keystroke and no edit that is taken back. */
export async function onceAllIsSaved<Result>(
  work: (storage: JournalStorage) => Promise<Result>,
): Promise<Result> {
  await saveAllNow();
  await queueEdit(() => NO_CHANGE, undefined);
  return inTurn(work);
}
