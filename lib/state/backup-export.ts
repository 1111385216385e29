import { handOverFile } from "@/lib/device/files";
import { fittedBackup, type Gaps } from "@/lib/documents/backup";
import type { Backup } from "@/lib/documents/backup-reader";
import { LARGEST_BACKUP } from "@/lib/documents/backup-size";
import { type Moment, momentAt } from "@/lib/journal/dates";
import type { Journal } from "@/lib/journal/schema";
import { plainDate } from "@/lib/journal/schema/fields";
import { collectionsText } from "@/lib/language/collections";

import { type Notice, showNotice, whileBusy } from "./backup-status";
import { commitSlot, deviceSlot } from "./drafts";
import { currentJournal } from "./journal-store";
import { saveAllNow } from "./paced-saves";
import { journalGaps, openJournal } from "./session";

export const LAST_EXPORT = deviceSlot("last-export", plainDate);

const FAILED: Notice = {
  title: "Couldn't export",
  text: "Check that this device has free space, then try again.",
};

// Sharing cannot tell a save from a cancel, so no notice says "saved".

function exportedNotice(name: string, { incomplete, setAside }: Gaps): Notice {
  const also = setAside.length > 0 ? " It also holds the damaged text that was set aside." : "";
  return incomplete.length > 0
    ? {
        title: "Exported, but incomplete",
        text: `Some of your ${collectionsText(incomplete)} could not be read, so keep your earlier backups. The file holds everything else.${also}`,
      }
    : { title: "Backup exported", text: `Check that ${name} is where you want it.${also}` };
}

function leftOutNotice(name: string, leftOut: string): Notice {
  const exportRest = (): Promise<void> => handOverFile(name, "text/plain", leftOut);
  return {
    title: "Exported, but incomplete",
    text: `A backup holds ${LARGEST_BACKUP}, and there was more. The rest is still on this device, and you can keep it as a text file.`,
    action: {
      label: "Export the rest",
      onPress: () => exportRest().catch(() => showNotice(FAILED)),
    },
  };
}

/** False if the file could not be handed over. The user has been told either way. */
async function handOver(journal: Journal, { at, localDate }: Moment, gaps: Gaps): Promise<boolean> {
  const name = `wheel-life-backup-${localDate}.json`;
  try {
    const { text, leftOut } = fittedBackup(journal, at, gaps);
    await handOverFile(name, "application/json", text);
    showNotice(
      leftOut
        ? leftOutNotice(`wheel-life-left-out-${localDate}.txt`, leftOut)
        : exportedNotice(name, gaps),
    );
    return true;
  } catch {
    showNotice(FAILED);
    return false;
  }
}

export async function exportBackup(): Promise<void> {
  await whileBusy("Exporting…", async () => {
    // The crash screen can show before the journal has been read.
    await openJournal();
    await saveAllNow();
    const gaps = await journalGaps();
    const now = momentAt(new Date());
    if (await handOver(currentJournal(), now, gaps)) await commitSlot(LAST_EXPORT, now.localDate);
  });
}

/** The way out for a safety copy when storage will not take it back. */
export async function exportCopy({ journal, exportedAt }: Backup): Promise<void> {
  const taken = momentAt(new Date(exportedAt));
  await whileBusy("Exporting…", () => handOver(journal, taken, { incomplete: [], setAside: [] }));
}
