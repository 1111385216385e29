import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { Busy } from "@/components/kit/progress";
import { GAPS } from "@/lib/look/scales";
import { showNotice, useBackupStatus } from "@/lib/state/backup-status";

/** What is under way, or what came of it. While the import sheet is open, only it says so. */
export function BackupStatus({ inSheet = false }: { inSheet?: boolean }): ReactElement | null {
  const { busy, notice, proposal } = useBackupStatus();
  if (inSheet !== (proposal !== undefined)) return null;
  if (busy) return <Busy label={busy} />;
  if (!notice) return null;
  return (
    <Panel featured>
      <Row>
        <AppText kind="strong" fill>
          {notice.title}
        </AppText>
        <IconAction label="Dismiss" icon="close" onPress={dismiss} style={styles.dismiss} />
      </Row>
      <AppText>{notice.text}</AppText>
      {notice.action && <ActionButton {...notice.action} />}
    </Panel>
  );
}

function dismiss(): void {
  showNotice(undefined);
}

const styles = StyleSheet.create({ dismiss: { margin: -GAPS.loose, marginLeft: 0 } });
