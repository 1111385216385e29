import { t } from "@lingui/core/macro";
import { type ReactNode, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { importFoundBackup } from "@/lib/state/backups/import";
import { foundBackups } from "@/lib/state/backups/opening";
import { showNotice } from "@/lib/state/backups/status";

import { BackupStatus } from "./backup-status";

/** Stands before onboarding on a phone that has an automatic backup and no journal. */
export function FoundBackup({ children }: { children: ReactNode }): ReactNode {
  const [isOffered, setOffered] = useState(() => foundBackups().length > 0);
  if (!isOffered) return children;
  const decline = (): void => {
    showNotice(undefined);
    setOffered(false);
  };
  return (
    <Page>
      <PageHeading
        title={t`Restore your journal?`}
        lead={t`There is an encrypted backup in Wheel Life's folder in Files.`}
      />
      <Column gap="loose">
        <BackupStatus />
        <ActionButton label={t`Open backup`} onPress={importFoundBackup} />
        <ActionButton label={t`Not now`} tone="outline" doubleTap="once" onPress={decline} />
        <AppText kind="hint" align="center">
          {t`It stays there, and you can import it later.`}
        </AppText>
      </Column>
    </Page>
  );
}
