import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { exportBackup } from "@/lib/state/backup-export";

interface ExportButtonProps {
  label?: string;
  tone?: "solid" | "tinted" | "plain";
  onPress?: () => unknown;
}

/** Export asks no question, so the warning stands beside the button. */
export function ExportButton({
  label,
  tone,
  onPress = exportBackup,
}: ExportButtonProps): ReactElement {
  return (
    <Column gap="tight">
      <ActionButton label={label ?? t`Export backup`} tone={tone} onPress={onPress} />
      <AppText kind="hint" align="center">
        {t`The file is not encrypted, so keep it somewhere private.`}
      </AppText>
    </Column>
  );
}
