import { t } from "@lingui/core/macro";

import type { Backup } from "@/lib/documents/backup-reader";
import { fileRefusalText } from "@/lib/language/backup-refusals";

import { storeFact } from "../device-facts";
import { saveAllNow } from "../drafts/saving";
import { clearDrafts } from "../drafts/upkeep";
import { retryUnreadable } from "../launch";
import { ask, createPrompt, dismissMessage, showMessage } from "../prompts";
import { restoreRemedy } from "../save-failure";
import { inTurn, queueReplacement } from "../session";
import { backUpIfDue, noteReplacement } from "./automatic-timing";
import { LAST_EXPORT } from "./facts";
import { countCheckInsFrom } from "./home-offer";
import { openChosenBackup, openFoundBackup, type Opening } from "./opening";
import { adoptKey } from "./recovery-key";
import { showNotice, whileBusy } from "./status";

export interface Replacement {
  backup: Backup;
  /**
   * A "repair" puts this same journal back after a loss, so its drafts and set-aside text stay.
   * A file or a kept copy may be another journal, and nothing of this one is left.
   */
  kind: "file" | "keptCopy" | "repair";
}

/** Shows what would come and what would go. */
export const REPLACE_PROMPT = createPrompt<Replacement>();

async function removeSetAside(): Promise<void> {
  await inTurn(({ setAside }) => setAside.discard()).catch(() =>
    showNotice({ title: t`Couldn't discard the damaged text`, lines: [t`Try again in a moment.`] }),
  );
}

export async function discardSetAside(): Promise<void> {
  const sure = await ask({
    title: t`Discard the damaged text?`,
    message: t`It may hold writing that your journal no longer has. This can't be undone.`,
    action: t`Discard`,
    destructive: true,
  });
  if (sure) await removeSetAside();
}

/** All or nothing. What lies beside the journal goes only once the new one is saved. */
async function replace({ backup: { journal }, kind }: Replacement): Promise<boolean> {
  await retryUnreadable();
  const settled = await queueReplacement(journal);
  if (!("changes" in settled)) {
    const remedy = restoreRemedy("failed" in settled && settled.failed);
    showNotice({ title: t`Couldn't restore`, lines: [t`Nothing was changed.`, remedy] });
    return false;
  }
  if (kind === "repair") {
    // If this fails the text stays whole under More, where it can be discarded.
    await inTurn(({ setAside }) => setAside.trim(journal)).catch(() => undefined);
  } else {
    await Promise.all([clearDrafts(), storeFact(LAST_EXPORT, undefined), removeSetAside()]);
    await countCheckInsFrom(() => journal.assessments.length);
  }
  await noteReplacement();
  return true;
}

export async function replaceNow(replacement: Replacement): Promise<boolean> {
  return (await whileBusy(t`Restoring…`, () => replace(replacement))) === true;
}

export async function askAndReplace(replacement: Replacement): Promise<boolean> {
  await saveAllNow();
  showNotice(undefined);
  const sure = await REPLACE_PROMPT.open(replacement);
  return sure && replaceNow(replacement);
}

async function importFrom(open: () => Promise<Opening>): Promise<boolean> {
  // "Backup imported." from last time would pass for this one's result.
  dismissMessage();
  const opened = await open().catch(() =>
    showNotice({
      title: t`Couldn't open that file`,
      lines: [t`If it is kept online, download it to this device, then try again.`],
    }),
  );
  if (!opened) return false;
  if ("cause" in opened) {
    const lines = [fileRefusalText(opened), t`Nothing was changed.`];
    showNotice({ title: t`Not a valid backup`, lines });
    return false;
  }
  if (!(await askAndReplace({ backup: opened.backup, kind: "file" }))) return false;
  showMessage(t`Backup imported.`);
  if (opened.key) void adoptKey(opened.key).then(backUpIfDue);
  return true;
}

/** From the file picker to the new journal. True if the journal was replaced. */
export function importBackup(): Promise<boolean> {
  return importFrom(openChosenBackup);
}

export function importFoundBackup(): Promise<boolean> {
  return importFrom(openFoundBackup);
}
