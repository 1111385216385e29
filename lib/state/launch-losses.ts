import type { Edit } from "@/lib/journal/edits/edit";
import type { CollectionName } from "@/lib/journal/schema";
import { affectedBy, NO_LOSSES } from "@/lib/storage/read-journal";

import { apply } from "./apply";
import { useBackupStatus } from "./backups/status";
import { useJournalStore } from "./journal-store";
import { inTurn } from "./session";

// The user's answers to what a launch could not read. The safety copy stays under More.

export async function goOnWithoutUnreadable(): Promise<void> {
  await inTurn(async (storage) => storage.goOnWithoutUnreadable());
  useBackupStatus.setState({ offer: undefined });
  useJournalStore.setState(({ losses }) => ({ losses: { ...losses, unreadable: [] } }));
}

/** Stores what is left, so that the notice does not return. The lists in `emptied` are not kept. */
export async function acceptLosses(emptied: readonly CollectionName[] = []): Promise<void> {
  const affected = affectedBy(useJournalStore.getState().losses);
  const rewrite: Edit<void> = (journal) => ({
    changes: Object.fromEntries(
      affected.map((name) => [name, emptied.includes(name) ? [] : journal[name]]),
    ),
  });
  await apply(rewrite, undefined);
  // Even if that failed: the notice must not stay in the way of making room.
  useBackupStatus.setState({ offer: undefined });
  useJournalStore.setState({ losses: NO_LOSSES });
}
