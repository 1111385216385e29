import { copyShelf } from "@/lib/device/copy-shelf";
import { watchBackground } from "@/lib/device/presence";
import { hasEntries } from "@/lib/documents/backup-contents";
import {
  copiesBySeries,
  type Copy,
  copyName,
  copyText,
  readCopy,
} from "@/lib/documents/backup-copies";
import type { JournalStorage } from "@/lib/storage/journal-storage";
import { affectedBy } from "@/lib/storage/read-journal";

import { useJournalStore } from "../journal-store";
import { onceAllIsSaved } from "./saved-journal";
import { type OpenedCopy, useBackupStatus } from "./status";

/** Every copy on this phone, by series. Both are newest first. Throws if they cannot be listed. */
export function shelvedCopies(): Map<string, Copy[]> {
  return copiesBySeries(copyShelf?.names() ?? [], Date.now());
}

export function removeCopies(copies: readonly Copy[] = []): void {
  for (const copy of copies) copyShelf?.remove(copyName(copy));
}

function unlessItThrows<Result>(attempt: () => Result): Result | undefined {
  try {
    return attempt();
  } catch {
    return undefined;
  }
}

/** The newest copy that is whole, of one series or of any. One that fails today stays under More. */
export function openNewestCopy(series?: string): OpenedCopy | undefined {
  const copies = [...(unlessItThrows(shelvedCopies)?.values() ?? [])].flat();
  for (const copy of copies.filter((each) => !series || each.series === series)) {
    const backup = unlessItThrows(
      () => copyShelf && readCopy(copy, copyShelf.read(copyName(copy))),
    );
    if (backup) return { ...backup, series: copy.series };
  }
  return undefined;
}

/** The copy before stays, in case of a power cut, unless it holds something that has been deleted. */
async function refreshCopy({ ledger, journal, writable }: JournalStorage): Promise<void> {
  if (!writable || affectedBy(useJournalStore.getState().losses).length > 0) return;
  const { series, copy } = ledger.facts;
  const shelved = shelvedCopies();
  const earlier = shelved.get(series) ?? [];
  if (copy === "current" && earlier.length > 0) return;
  await ledger.storeSeries();
  if (hasEntries(journal)) {
    const text = copyText(journal);
    const serial = 1 + Math.max(0, ...[...shelved.values()].flat().map((each) => each.serial));
    const measure = String(text.length);
    copyShelf?.write(copyName({ series, takenAt: Date.now(), measure, serial }), text);
  }
  removeCopies(copy === "holdsDeleted" ? earlier : earlier.slice(1));
  ledger.note({ copy: "current" });
  await ledger.storeIfPossible();
}

/** A failure leaves the earlier copy and shows under More. The next time tries again. */
export function watchSafetyCopy(): () => void {
  if (!copyShelf) return () => undefined;
  return watchBackground(() => {
    onceAllIsSaved(refreshCopy).then(
      () => useBackupStatus.setState({ copyFailed: undefined }),
      () => useBackupStatus.setState({ copyFailed: true }),
    );
  });
}
