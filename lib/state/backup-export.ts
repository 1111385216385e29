import { handOverJson } from "@/lib/device/files";
import { backupName, backupText, type Gaps, isTooLargeToImport } from "@/lib/documents/backup";
import type { Backup } from "@/lib/documents/backup-reader";
import { collectionsText } from "@/lib/journal/collection-words";
import { momentAt } from "@/lib/journal/dates";
import { plainDate } from "@/lib/journal/fields";
import { COLLECTION_NAMES, type Journal } from "@/lib/journal/schema";

import { type Notice, showNotice, whileBusy } from "./backup-status";
import { commitSlot, deviceSlot } from "./drafts";
import { useJournalStore } from "./journal-store";
import { saveAllNow } from "./paced-saves";
import { openJournal, setAsideTexts } from "./session";

export const LAST_EXPORT = deviceSlot("last-export", plainDate);

/** Sharing cannot tell a save from a cancel, so none of these says "saved". */
function exportNotice(name: string, text: string, gaps: Gaps | undefined): Notice {
  const setAside = gaps?.setAside.length
    ? " It also holds the damaged text that was set aside."
    : "";
  if (gaps?.incomplete.length) {
    return {
      title: "Exported, but incomplete",
      text: `Some of your ${collectionsText(gaps.incomplete)} could not be read, so keep your earlier backups. The file holds everything else.${setAside}`,
    };
  }
  if (isTooLargeToImport(text)) {
    return {
      title: "Exported, but too large to import",
      text: "The file holds your whole journal as text, but Wheel Life opens backups of up to 50 MB.",
    };
  }
  return { title: "Backup exported", text: `Check that ${name} is where you want it.${setAside}` };
}

/** False if the file could not be handed over. The user has been told either way. */
async function handOver(journal: Journal, at: Date, gaps?: Gaps): Promise<boolean> {
  const moment = momentAt(at);
  const name = backupName(moment);
  try {
    const text = backupText(journal, moment.at, gaps);
    await handOverJson(name, text);
    showNotice(exportNotice(name, text, gaps));
    return true;
  } catch {
    showNotice({
      title: "Couldn't export",
      text: "Check that this device has free space, then try again.",
    });
    return false;
  }
}

export async function exportBackup(): Promise<void> {
  await whileBusy("Exporting…", async () => {
    // The crash screen can show before the journal has been read.
    if (useJournalStore.getState().phase === "opening") await openJournal();
    await saveAllNow();
    const setAside = await setAsideTexts();
    const { journal, damaged, unreadable } = useJournalStore.getState();
    const incomplete = COLLECTION_NAMES.filter((name) =>
      [...damaged, ...unreadable].includes(name),
    );
    const now = new Date();
    if (await handOver(journal, now, { incomplete, setAside })) {
      await commitSlot(LAST_EXPORT, momentAt(now).localDate);
    }
  });
}

/** The way out for a safety copy when storage will not take it back. */
export async function exportCopy({ journal, exportedAt }: Backup): Promise<void> {
  await whileBusy("Exporting…", () => handOver(journal, new Date(exportedAt)));
}
