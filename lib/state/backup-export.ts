import { t } from "@lingui/core/macro";

import { handOverFile } from "@/lib/device/files";
import { fittedBackup, type Gaps, setAsideText } from "@/lib/documents/backup";
import type { Backup } from "@/lib/documents/backup-reader";
import { localDateAt, type Moment, momentAt } from "@/lib/journal/dates";
import type { Journal } from "@/lib/journal/schema";
import { LARGEST_JOURNAL_MB as megabytes, plainDate } from "@/lib/journal/schema/fields";
import { collectionsText } from "@/lib/language/collections";
import { nameList } from "@/lib/language/names";

import { showNotice, whileBusy } from "./backup-status";
import { deviceFact, storeFact } from "./device-facts";
import { unfinishedDrafts } from "./drafts/upkeep";
import { finishLaunch } from "./launch";
import { onceAllIsSaved } from "./saved-journal";
import { incompleteCollections, inTurn } from "./session";

/** The day on which this journal was last exported from this device. */
export const LAST_EXPORT = deviceFact("last-export", plainDate);

async function exporting(work: () => Promise<void>): Promise<void> {
  await whileBusy(t`Exporting…`, work).catch(() =>
    showNotice({
      title: t`Couldn't export`,
      lines: [t`Check that this device has free space, then try again.`],
    }),
  );
}

/** Sharing cannot tell a save from a cancel, so no notice says "saved". */
async function handOver(
  journal: Journal,
  { at, localDate }: Moment,
  gaps: Gaps,
  omissions: readonly (string | false)[] = [],
): Promise<void> {
  const fileName = `wheel-life-backup-${localDate}.json`;
  const { text, leftOut } = fittedBackup(journal, at, gaps);
  await handOverFile(fileName, "application/json", text);

  const isIncomplete = gaps.incomplete.length > 0;
  const overflows = leftOut !== "";
  const parts = collectionsText(gaps.incomplete);
  const exportRest = (): Promise<void> =>
    exporting(() => handOverFile(`wheel-life-left-out-${localDate}.txt`, "text/plain", leftOut));
  showNotice({
    title: isIncomplete || overflows ? t`Exported, but incomplete` : t`Backup exported`,
    lines: [
      t`Check that ${fileName} is where you want it.`,
      isIncomplete &&
        t`Keep your earlier backups, because part of your journal could not be read: ${parts}.`,
      overflows
        ? t`A backup holds ${megabytes} MB, and there was more. The rest is still on this device, and you can keep it as a text file.`
        : gaps.setAside.length > 0 && t`The file also holds the damaged text that was set aside.`,
      ...omissions,
    ],
    action: overflows ? { label: t`Export the rest`, onPress: exportRest } : undefined,
  });
}

function unreadSetAsideText(): string {
  return t`Storage could not be read in full, so the file may lack damaged text that was set aside.`;
}

export function exportBackup(): Promise<void> {
  return exporting(async () => {
    // The crash screen can show before the journal has been read.
    await finishLaunch();
    const { journal, texts, whole, incomplete } = await onceAllIsSaved(async (storage) => ({
      journal: storage.journal,
      incomplete: incompleteCollections(),
      ...(await storage.setAside.read()),
    }));
    const drafts = nameList([...new Set(unfinishedDrafts().map(({ title }) => t`“${title}”`))]);
    const now = momentAt(new Date());
    await handOver(journal, now, { incomplete, setAside: texts }, [
      !whole && unreadSetAsideText(),
      drafts !== "" && t`What you have not finished is not in the file: ${drafts}.`,
    ]);
    await storeFact(LAST_EXPORT, now.localDate);
  });
}

/** The way out for a safety copy when storage will not take it back. */
export function exportCopy({ journal, exportedAt }: Backup): Promise<void> {
  const taken = momentAt(new Date(exportedAt));
  return exporting(() => handOver(journal, taken, { incomplete: [], setAside: [] }));
}

export function exportSetAside(): Promise<void> {
  return exporting(async () => {
    const { texts, whole } = await inTurn(({ setAside }) => setAside.read());
    const fileName = `wheel-life-damaged-text-${localDateAt(new Date())}.txt`;
    await handOverFile(fileName, "text/plain", setAsideText(texts));
    showNotice({
      title: t`Text exported`,
      lines: [t`Check that ${fileName} is where you want it.`, !whole && unreadSetAsideText()],
    });
  });
}
