import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { acceptOffer, closeOffer } from "@/lib/state/backups/safety-copy-restore";
import { type CopyOffer, useBackupStatus } from "@/lib/state/backups/status";

import { BackupContents } from "./backup-contents";
import { BackupStatus } from "./backup-status";
import { ExportButton } from "./export-button";

export function RestoreOffer({ offer }: { offer: CopyOffer }): ReactElement {
  const { copy, allLost } = offer;
  const busy = useBackupStatus((status) => status.busy !== undefined);
  const restore = (): Promise<void> => acceptOffer(offer);
  return (
    <Page>
      <PageHeading
        title={t`Restore your journal?`}
        lead={
          allLost
            ? t`This phone's storage has lost your journal, but Wheel Life kept a safety copy on this phone.`
            : t`Part of your journal could not be read, but Wheel Life kept a safety copy on this phone.`
        }
      />
      <BackupContents backup={copy} />
      <Column gap="loose">
        <BackupStatus />
        <ActionButton label={t`Restore this copy`} disabled={busy} onPress={restore} />
        <ActionButton label={t`Not now`} tone="outline" disabled={busy} onPress={closeOffer} />
        <AppText kind="hint" align="center">
          {t`The copy stays under More until you restore or discard it.`}
        </AppText>
      </Column>
      <ExportButton label={t`Export this copy`} tone="plain" copy={copy} />
    </Page>
  );
}
