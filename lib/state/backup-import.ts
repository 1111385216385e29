import { withChosenFile } from "@/lib/device/files";
import { type Backup, readBackupFile } from "@/lib/documents/backup-reader";
import type { Journal } from "@/lib/journal/schema";

import { showNotice, useBackupStatus, whileBusy } from "./backup-status";
import { clearDrafts } from "./drafts";
import { dropWaitingSaves, saveAllNow } from "./paced-saves";
import { dismissMessage, showMessage } from "./prompts";
import { restoreRemedy } from "./save-failure";
import { queueReplacement } from "./session";

/** All or nothing. Drafts go only once the new journal is saved, so a failure loses none. */
export async function replaceWith(journal: Journal): Promise<boolean> {
  const replaced = await whileBusy("Restoring…", async () => {
    await saveAllNow();
    const settled = await queueReplacement(journal);
    if (!("changes" in settled)) {
      const remedy = restoreRemedy("failed" in settled && settled.failed);
      showNotice({ title: "Couldn't restore", text: `Nothing was changed. ${remedy}` });
      return false;
    }
    dropWaitingSaves();
    await clearDrafts();
    return true;
  });
  return replaced === true;
}

/** Shows what the backup holds and lets the user choose. True once it has replaced the journal. */
export function propose(title: string, backup: Backup): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (replaced: boolean): void => {
      useBackupStatus.setState({ proposal: undefined, notice: undefined });
      resolve(replaced);
    };
    useBackupStatus.setState({ proposal: { title, backup, answer }, notice: undefined });
  });
}

async function chooseBackup(): Promise<Backup | undefined> {
  try {
    const read = await withChosenFile((file) =>
      whileBusy("Reading the file…", () => readBackupFile(file)),
    );
    if (!read || !("cause" in read)) return read;
    showNotice({ title: "Not a valid backup", text: `${read.cause} Nothing was changed.` });
  } catch {
    showNotice({
      title: "Couldn't open that file",
      text: "If it is kept online, download it to this device, then try again.",
    });
  }
  return undefined;
}

/** From the file picker to the answer. True if the journal was replaced. */
export async function importBackup(): Promise<boolean> {
  // "Backup imported." from last time would pass for this one's result.
  dismissMessage();
  const backup = await chooseBackup();
  const replaced = backup !== undefined && (await propose("Import this backup?", backup));
  if (replaced) showMessage("Backup imported.");
  return replaced;
}
