import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { importBackup } from "@/lib/state/backups/import";

import { BackupStatus } from "./backup-status";

/** On the last onboarding card, for someone who is moving from another device. */
export function ImportButton(): ReactElement {
  return (
    <Column>
      <BackupStatus />
      <ActionButton label={t`Import backup`} tone="plain" onPress={() => void importBackup()} />
    </Column>
  );
}
