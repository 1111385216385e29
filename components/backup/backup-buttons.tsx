import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { CAN_KEEP_SECRETS } from "@/lib/device/secrets";
import { exportWithTypedKey } from "@/lib/state/backups/export";
import { importBackup } from "@/lib/state/backups/import";

import { BackupStatus } from "./backup-status";
import { ExportButton } from "./export-button";
import { useCloseOtherTabs } from "./use-close-other-tabs";

/** Export and import, with what came of them. */
export function BackupButtons(): ReactElement {
  const closeOtherTabs = useCloseOtherTabs();
  // Not awaited: an older browser never says that its file chooser was cancelled.
  const startImport = (): void => {
    void importBackup().then((replaced) => replaced && closeOtherTabs());
  };
  return (
    <Column>
      <BackupStatus />
      <ExportButton
        tone="tinted"
        beside={<ActionButton label={t`Import backup`} tone="tinted" fill onPress={startImport} />}
      />
      {!CAN_KEEP_SECRETS && (
        <ActionButton label={t`Export with encryption`} tone="plain" onPress={exportWithTypedKey} />
      )}
    </Column>
  );
}
