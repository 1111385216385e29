import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { Sheet } from "@/components/kit/sheet";
import { hasEntries } from "@/lib/documents/backup-contents";
import { contentsText } from "@/lib/language/collections";
import { REPLACE_PROMPT, type Replacement } from "@/lib/state/backups/import";
import { useBackupStatus } from "@/lib/state/backups/status";
import { unfinishedDrafts } from "@/lib/state/drafts/upkeep";
import { useJournalStore } from "@/lib/state/journal-store";
import { incompleteCollections } from "@/lib/state/session";

import { BackupContents } from "./backup-contents";
import { BackupStatus } from "./backup-status";
import { ExportButton } from "./export-button";
import { UnfinishedDrafts } from "./unfinished-drafts";

/** What would be lost. Nothing on a device whose journal is new. */
function warningFor(kind: Replacement["kind"]): string | undefined {
  const { journal, hasSetAside } = useJournalStore.getState();
  const contents = contentsText(journal);
  if (incompleteCollections().length > 0 || (hasSetAside && kind !== "repair")) {
    return t`It will replace everything on this device, even what could not be read. Your journal now has ${contents}. This can't be undone.`;
  }
  if (!hasEntries(journal)) return undefined;
  return t`It will replace everything on this device: ${contents}. This can't be undone.`;
}

/** Shows what would come and what would go, before a backup or a copy replaces the journal. */
export function ReplaceSheet({ backup, kind }: Replacement): ReactElement {
  const [warning] = useState(() => warningFor(kind));
  const [drafts] = useState(() => (kind === "repair" ? [] : unfinishedDrafts()));
  const busy = useBackupStatus((status) => status.busy !== undefined);
  const cancel = (): void => REPLACE_PROMPT.answer(false);
  return (
    <Sheet
      title={kind === "file" ? t`Import this backup?` : t`Restore this copy?`}
      onClose={cancel}
    >
      {drafts.length > 0 && <UnfinishedDrafts drafts={drafts} onLeave={cancel} />}
      <BackupContents backup={backup} />
      <AppText>
        {warning ?? t`It will become the journal on this device, which has no entries yet.`}
      </AppText>
      {warning && <ExportButton label={t`Export current data first`} tone="tinted" />}
      <BackupStatus inSheet />
      <Row wrap>
        <ActionButton label={t`Cancel`} tone="outline" fill onPress={cancel} />
        <ActionButton
          label={t`Replace`}
          tone={warning || drafts.length > 0 ? "destructive" : "solid"}
          fill
          disabled={busy}
          onPress={() => REPLACE_PROMPT.answer(true)}
        />
      </Row>
    </Sheet>
  );
}
