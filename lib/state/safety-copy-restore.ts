import { copyShelf } from "@/lib/device/copy-shelf";
import { type Copy, copyName, readCopy } from "@/lib/documents/backup-copies";
import type { Backup } from "@/lib/documents/backup-reader";

import { propose, replaceWith } from "./backup-import";
import { showNotice, whileBusy } from "./backup-status";
import { useJournalStore } from "./journal-store";
import { ask, showMessage } from "./prompts";
import { joinSeries, shelvedCopies } from "./safety-copy";

export interface OpenedCopy extends Backup {
  series: string;
}

/** The newest copy that is whole, of one series or of any. */
export function openNewestCopy(series?: string): OpenedCopy | undefined {
  const shelved = shelvedCopies();
  for (const copy of (series ? shelved.get(series) : [...shelved.values()].flat()) ?? []) {
    try {
      const backup = copyShelf && readCopy(copy, copyShelf.read(copyName(copy)));
      if (backup) return { ...backup, series: copy.series };
    } catch {
      // An older copy may still be readable.
    }
  }
  return undefined;
}

/** The newest copy of each series that the journal has left. Only the user removes these. */
export function keptCopies(ownSeries: string | undefined): Copy[] {
  return [...shelvedCopies()].flatMap(([series, [newest]]) =>
    series !== ownSeries && newest ? [newest] : [],
  );
}

/** Asks first, unless there is nothing to replace. True if the journal was replaced. */
export async function restoreCopy(copy: OpenedCopy): Promise<boolean> {
  const { wasEmpty, journal } = useJournalStore.getState();
  const replaced = await (wasEmpty && !journal.settings.onboarded
    ? replaceWith(copy.journal)
    : propose("Restore this copy?", copy));
  if (!replaced) return false;
  await joinSeries(copy.series, copy.journal);
  showMessage("Your journal is restored.");
  return true;
}

export async function restoreKeptCopy({ series }: Copy): Promise<boolean> {
  const copy = await whileBusy("Reading the copy…", () => {
    const opened = openNewestCopy(series);
    if (!opened) showNotice({ title: "Couldn't read that copy", text: "Nothing was changed." });
    return opened;
  });
  return copy !== undefined && restoreCopy(copy);
}

export async function discardKeptCopy({ series }: Copy): Promise<void> {
  const sure = await ask({
    title: "Discard this copy?",
    message:
      "It may hold writing that is in neither your journal nor a backup. This can't be undone.",
    action: "Discard",
    destructive: true,
  });
  if (!sure) return;
  try {
    for (const copy of shelvedCopies().get(series) ?? []) copyShelf?.remove(copyName(copy));
  } catch {
    showMessage("Couldn't discard that copy. Try again.");
  }
}
