import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { Sheet } from "@/components/kit/sheet";
import { contentsText, hasEntries } from "@/lib/documents/backup-contents";
import { replaceWith } from "@/lib/state/backup-import";
import { type Proposal, useBackupStatus } from "@/lib/state/backup-status";
import { currentJournal } from "@/lib/state/journal-store";
import { incompleteCollections } from "@/lib/state/session";

import { BackupContents } from "./backup-contents";
import { BackupStatus } from "./backup-status";
import { ExportButton } from "./export-button";

/** What would be lost, in words. Nothing on a device whose journal is new. */
function atStake(): string | undefined {
  const journal = currentJournal();
  if (incompleteCollections().length > 0) {
    return `${contentsText(journal)}, and what could not be read`;
  }
  return hasEntries(journal) ? contentsText(journal) : undefined;
}

/** Shows what would come and what would go, before a backup or a copy replaces the journal. */
export function ReplaceSheet({ title, backup, answer }: Proposal): ReactElement {
  // Read once, because the new journal is in the store a moment before the sheet closes.
  const [current] = useState(atStake);
  const busy = useBackupStatus((status) => status.busy !== undefined);
  const cancel = (): void => void (busy || answer(false));
  const replace = async (): Promise<void> => {
    if (await replaceWith(backup.journal)) answer(true);
  };
  return (
    <Sheet title={title} onClose={cancel}>
      <BackupContents backup={backup} />
      <AppText>
        {current
          ? `It will replace everything on this device: ${current}. This can't be undone.`
          : "It will become the journal on this device, which has no entries yet."}
      </AppText>
      {current && <ExportButton label="Export current data first" tone="tinted" />}
      <BackupStatus inSheet />
      <Row wrap>
        <ActionButton label="Cancel" tone="outline" fill disabled={busy} onPress={cancel} />
        <ActionButton
          label="Replace"
          tone={current ? "destructive" : "solid"}
          fill
          disabled={busy}
          onPress={replace}
        />
      </Row>
    </Sheet>
  );
}
