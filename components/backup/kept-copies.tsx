import { t } from "@lingui/core/macro";
import { type ReactElement, useEffect } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import type { Copy } from "@/lib/documents/backup-copies";
import { localDateAt } from "@/lib/journal/dates";
import { dateText } from "@/lib/language/dates";
import {
  discardKeptCopy,
  listKeptCopies,
  restoreKeptCopy,
} from "@/lib/state/backups/safety-copy-restore";
import { useBackupStatus } from "@/lib/state/backups/status";
import { useJournalStore } from "@/lib/state/journal-store";

/** Safety copies from before storage lost something, and any trouble with making new ones. */
export function KeptCopies({ onReplaced }: { onReplaced: () => void }): ReactElement {
  const copies = useBackupStatus((status) => status.keptCopies);
  const copyFailed = useBackupStatus((status) => status.copyFailed);
  // Answering a loss can end a series while this is on screen.
  const losses = useJournalStore((state) => state.losses);
  useEffect(() => void listKeptCopies(), [losses]);
  return (
    <>
      {copyFailed && (
        <AppText>
          {t`Wheel Life couldn't bring its safety copy up to date. Check that this phone has free space, and export a backup.`}
        </AppText>
      )}
      {copies?.map((copy) => (
        <KeptCopy key={copy.series} copy={copy} onReplaced={onReplaced} />
      ))}
    </>
  );
}

function KeptCopy({ copy, onReplaced }: { copy: Copy; onReplaced: () => void }): ReactElement {
  const date = dateText(localDateAt(new Date(copy.takenAt)));
  const restore = async (): Promise<void> => {
    if (await restoreKeptCopy(copy)) onReplaced();
  };
  const discard = (): Promise<void> => discardKeptCopy(copy);
  return (
    <Panel>
      <AppText kind="strong" level={3}>
        {t`Safety copy from ${date}`}
      </AppText>
      <AppText>
        {t`It may hold writing that your journal no longer has, including anything you have deleted since.`}
      </AppText>
      <Row wrap>
        <ActionButton label={t`Restore copy`} tone="tinted" fill onPress={restore} />
        <ActionButton label={t`Discard copy`} tone="destructive" fill onPress={discard} />
      </Row>
    </Panel>
  );
}
