import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { exportCopy } from "@/lib/state/backup-export";
import { showNotice, useBackupStatus } from "@/lib/state/backup-status";
import { useJournalStore } from "@/lib/state/journal-store";
import { watchForLosses } from "@/lib/state/safety-copy";
import { type OpenedCopy, openNewestCopy, restoreCopy } from "@/lib/state/safety-copy-restore";

import { BackupContents } from "./backup-contents";
import { BackupStatus } from "./backup-status";
import { ExportButton } from "./export-button";
import { ReplaceSheet } from "./replace-sheet";

/**
 * Stands in front of onboarding and the app when a launch finds storage empty or unreadable and
 * there is a safety copy. It also holds the import sheet, which has to outlive onboarding.
 */
export function RestoreOffer({ children }: { children: ReactNode }): ReactElement {
  const troubled = useJournalStore(
    ({ wasEmpty, journal, damaged, unreadable }) =>
      (wasEmpty && !journal.settings.onboarded) || damaged.length + unreadable.length > 0,
  );
  const [copy, setCopy] = useState(() => (troubled ? openNewestCopy() : undefined));
  const proposal = useBackupStatus((status) => status.proposal);
  useEffect(() => watchForLosses(), []);
  return (
    <>
      {copy && troubled ? <OfferPage copy={copy} onDone={() => setCopy(undefined)} /> : children}
      {proposal && <ReplaceSheet {...proposal} />}
    </>
  );
}

function OfferPage({ copy, onDone }: { copy: OpenedCopy; onDone: () => void }): ReactElement {
  const wasEmpty = useJournalStore((state) => state.wasEmpty);
  const busy = useBackupStatus((status) => status.busy !== undefined);
  const restore = async (): Promise<void> => {
    if (await restoreCopy(copy)) onDone();
  };
  const decline = (): void => {
    showNotice(undefined);
    onDone();
  };
  return (
    <Page>
      <PageHeading
        title="Restore your journal?"
        lead={`${wasEmpty ? "This phone's storage has lost your journal" : "Part of your journal could not be read"}, but Wheel Life kept a safety copy on this phone.`}
      />
      <BackupContents backup={copy} />
      <Column gap="loose">
        <BackupStatus />
        <ActionButton label="Restore this copy" disabled={busy} onPress={restore} />
        <ActionButton label="Not now" tone="outline" disabled={busy} onPress={decline} />
        <AppText kind="hint" align="center">
          The copy stays under More until you restore or discard it.
        </AppText>
      </Column>
      <ExportButton label="Export this copy" tone="plain" onPress={() => exportCopy(copy)} />
    </Page>
  );
}
