import { t } from "@lingui/core/macro";

import type { Copy } from "@/lib/documents/backup-copies";

import { ask, showMessage } from "../prompts";
import { inTurn } from "../session";
import { askAndReplace, replaceNow } from "./import";
import { openNewestCopy, removeCopies, shelvedCopies } from "./safety-copy";
import { type CopyOffer, showNotice, useBackupStatus, whileBusy } from "./status";

export async function listKeptCopies(): Promise<void> {
  await inTurn(async ({ ledger }) => {
    const keptCopies = [...shelvedCopies()].flatMap(([series, [newest]]) =>
      series !== ledger.facts.series && newest ? [newest] : [],
    );
    useBackupStatus.setState({ keptCopies });
  }).catch(() => useBackupStatus.setState({ copyFailed: true }));
}

/** The restored journal carries on its own series, and the one that it replaced is now kept. */
async function carryOn(series: string): Promise<void> {
  await inTurn(({ ledger }) => {
    ledger.note({ series, copy: "behind" });
    return ledger.storeIfPossible();
  });
  await listKeptCopies();
  closeOffer();
  showMessage(t`Your journal is restored.`);
}

export function closeOffer(): void {
  useBackupStatus.setState({ offer: undefined, notice: undefined });
}

/** Asks first, unless there is nothing to replace. */
export async function acceptOffer({ copy, allLost }: CopyOffer): Promise<void> {
  const replace = allLost ? replaceNow : askAndReplace;
  if (await replace({ backup: copy, kind: "repair" })) await carryOn(copy.series);
}

/** True if the journal was replaced. */
export async function restoreKeptCopy({ series }: Copy): Promise<boolean> {
  const backup = await whileBusy(t`Reading the copy…`, () => {
    const copy = openNewestCopy(series);
    if (!copy) showNotice({ title: t`Couldn't read that copy`, lines: [t`Nothing was changed.`] });
    return copy;
  });
  const replaced = backup !== undefined && (await askAndReplace({ backup, kind: "keptCopy" }));
  if (replaced) await carryOn(series);
  return replaced;
}

export async function discardKeptCopy({ series }: Copy): Promise<void> {
  const sure = await ask({
    title: t`Discard this copy?`,
    message: t`It may hold writing that your journal no longer has. This can't be undone.`,
    action: t`Discard`,
    destructive: true,
  });
  if (!sure) return;
  try {
    removeCopies(shelvedCopies().get(series));
  } catch {
    showMessage(t`Couldn't discard that copy. Try again.`);
  }
  await listKeptCopies();
}
