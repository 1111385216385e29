import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { Busy } from "@/components/kit/progress";
import { showNotice, useBackupStatus } from "@/lib/state/backup-status";

/** What is under way, or what came of it. While the import sheet is open, only it says so. */
export function BackupStatus({ inSheet = false }: { inSheet?: boolean }): ReactElement | null {
  const { busy, notice, proposal } = useBackupStatus();
  if (inSheet !== (proposal !== undefined)) return null;
  if (busy) return <Busy label={busy} />;
  if (!notice) return null;
  return (
    <Panel featured>
      <Row align="top">
        <Column gap="tight" fill>
          <AppText kind="strong">{notice.title}</AppText>
          <AppText>{notice.text}</AppText>
        </Column>
        <IconAction label="Dismiss" icon="close" onPress={() => showNotice(undefined)} />
      </Row>
    </Panel>
  );
}
