import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import type { Backup } from "@/lib/documents/backup-reader";
import { exportBackup, exportPlainBackup } from "@/lib/state/backups/export";
import { KEY_CHECK } from "@/lib/state/backups/facts";
import { useFact } from "@/lib/state/device-facts";

interface ExportButtonProps {
  label?: string;
  tone?: "solid" | "tinted" | "plain";
  /** A safety copy to export in place of the journal. */
  copy?: Backup;
  /** A button to share its line. */
  beside?: ReactNode;
  /** For a place with no room to say what came of it, which opens one that has. */
  onStart?: () => void;
}

/** Export asks no question, so whether the file is encrypted stands beside the button. */
export function ExportButton({
  label,
  tone,
  copy,
  beside,
  onStart,
}: ExportButtonProps): ReactElement {
  const hasKey = useFact(KEY_CHECK) !== undefined;
  const start = (work: typeof exportBackup): Promise<void> => {
    onStart?.();
    return work(copy);
  };
  return (
    <Column gap="tight">
      <Row wrap>
        <ActionButton
          label={label ?? t`Export backup`}
          tone={tone}
          fill
          onPress={() => start(exportBackup)}
        />
        {beside}
      </Row>
      <AppText kind="hint" align="center">
        {hasKey
          ? t`The file is encrypted with your recovery key.`
          : t`The file is not encrypted, so keep it somewhere private.`}
      </AppText>
      {hasKey && (
        <ActionButton
          label={t`Export without encryption`}
          tone="plain"
          onPress={() => start(exportPlainBackup)}
        />
      )}
    </Column>
  );
}
