import { t } from "@lingui/core/macro";

import { handOverFile } from "@/lib/device/files";
import { fittedBackup, type Gaps, setAsideText } from "@/lib/documents/backup";
import type { Backup } from "@/lib/documents/backup-reader";
import { localDateAt, type LocalTime, localTimeAt } from "@/lib/journal/dates";
import type { Journal } from "@/lib/journal/schema";
import { LARGEST_JOURNAL_MB as megabytes } from "@/lib/journal/schema/fields";
import { collectionsText } from "@/lib/language/collections";
import { nameList } from "@/lib/language/names";

import { readFact, storeFact } from "../device-facts";
import { unfinishedDrafts } from "../drafts/upkeep";
import { finishLaunch } from "../launch";
import { incompleteCollections, inTurn } from "../session";
import { KEY_CHECK, LAST_EXPORT } from "./facts";
import { countCheckInsFrom } from "./home-offer";
import { askForKey, encrypted, workingKey } from "./recovery-key";
import { onceAllIsSaved } from "./saved-journal";
import { showNotice, type StatusPlace, whileBusy } from "./status";

export async function exporting(work: () => Promise<void>, place?: StatusPlace): Promise<void> {
  const showFailure = (): void =>
    showNotice({
      title: t`Couldn't export`,
      lines: [t`Check that this device has free space, then try again.`],
    });
  // The crash screen can show before the journal has been read.
  await whileBusy(t`Exporting…`, () => finishLaunch().then(work).catch(showFailure), place);
}

export function incompleteText(incomplete: Gaps["incomplete"]): string | false {
  const parts = collectionsText(incomplete);
  return (
    parts !== "" &&
    t`Keep your earlier backups, because part of your journal could not be read: ${parts}.`
  );
}

export function unfinishedText(): string | false {
  const drafts = nameList([...new Set(unfinishedDrafts().map(({ title }) => t`“${title}”`))]);
  return drafts !== "" && t`What you have not finished is not in the file: ${drafts}.`;
}

/** Sharing cannot tell a save from a cancel, so no notice says "saved". */
async function handOver(
  key: string | undefined,
  journal: Journal,
  { at, localDate }: LocalTime,
  gaps: Gaps,
  omissions: readonly (string | false)[] = [],
): Promise<void> {
  const fileName = `wheel-life-backup-${localDate}${key ? "-encrypted" : ""}.json`;
  const { text, leftOut } = fittedBackup(journal, at, gaps);
  await handOverFile(fileName, "application/json", key ? await encrypted(text, key) : text);

  const isIncomplete = gaps.incomplete.length > 0;
  const overflows = leftOut !== "";
  const exportRest = (): Promise<void> =>
    exporting(() => handOverFile(`wheel-life-left-out-${localDate}.txt`, "text/plain", leftOut));
  showNotice({
    title: isIncomplete || overflows ? t`Exported, but incomplete` : t`Backup exported`,
    lines: [
      t`Check that ${fileName} is where you want it.`,
      incompleteText(gaps.incomplete),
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

async function handOverJournal(key?: string): Promise<void> {
  const { journal, texts, whole, incomplete } = await onceAllIsSaved(async (storage) => ({
    journal: storage.journal,
    incomplete: incompleteCollections(),
    ...(await storage.setAside.read()),
  }));
  const now = localTimeAt(new Date());
  await handOver(key, journal, now, { incomplete, setAside: texts }, [
    !whole && unreadSetAsideText(),
    unfinishedText(),
  ]);
  await storeFact(LAST_EXPORT, now.localDate);
  await countCheckInsFrom(() => journal.assessments.length);
}

function handOverEither(copy: Backup | undefined, key?: string): Promise<void> {
  if (!copy) return handOverJournal(key);
  const taken = localTimeAt(new Date(copy.exportedAt));
  return handOver(key, copy.journal, taken, { incomplete: [], setAside: [] });
}

/**
 * Exports the journal, or a safety copy that storage will not take back. Once a key is set up, the
 * file is never left plain for want of it.
 */
export function exportBackup(copy?: Backup): Promise<void> {
  return exporting(async () => {
    const key = await workingKey().catch(() => undefined);
    if (key || !readFact(KEY_CHECK)) return handOverEither(copy, key);
    showNotice({
      title: t`Couldn't export`,
      lines: [t`This phone needs your recovery key. Enter it under Keep it safe.`],
    });
  });
}

export function exportPlainBackup(copy?: Backup): Promise<void> {
  return exporting(() => handOverEither(copy));
}

/** For a browser, which keeps no key. */
export async function exportWithTypedKey(): Promise<void> {
  const key = await askForKey({ purpose: "export" });
  if (key) await exporting(() => handOverJournal(key));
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
