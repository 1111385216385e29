import { LARGEST_BACKUP } from "@/lib/documents/backup-size";
import { JOURNAL_FULL } from "@/lib/storage/journal-storage";

/** The limit that a failed save met, as a sentence, if it is one that free space would not lift. */
export function limitMetBy(failure: unknown): string | undefined {
  if (failure === JOURNAL_FULL) {
    return `A journal holds up to ${LARGEST_BACKUP}, so that it always fits in a backup.`;
  }
  const overQuota = failure instanceof Error && failure.name === "QuotaExceededError";
  return overQuota ? "A browser has room for only about 5 MB." : undefined;
}
