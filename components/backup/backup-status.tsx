import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { Busy } from "@/components/kit/progress";
import { GAPS } from "@/lib/look/scales";
import { REPLACE_PROMPT } from "@/lib/state/backups/import";
import {
  noticeText,
  showNotice,
  type StatusPlace,
  useBackupStatus,
} from "@/lib/state/backups/status";
import { usePrompts } from "@/lib/state/prompts";

interface BackupStatusProps {
  inSheet?: boolean;
  at?: StatusPlace;
}

/** What is under way, or what came of it. While the import sheet is open, only it says so. */
export function BackupStatus({ inSheet = false, at }: BackupStatusProps): ReactElement | null {
  const { busy, notice, place } = useBackupStatus();
  const sheetIsOpen = usePrompts(REPLACE_PROMPT.current) !== undefined;
  if (inSheet !== sheetIsOpen || at !== place) return null;
  if (busy) return <Busy label={busy} />;
  if (!notice) return null;
  return (
    <Panel featured>
      <Row>
        <AppText kind="strong" fill>
          {notice.title}
        </AppText>
        <IconAction label={t`Dismiss`} icon="close" onPress={dismiss} style={styles.dismiss} />
      </Row>
      <AppText>{noticeText(notice)}</AppText>
      {notice.action && <ActionButton {...notice.action} />}
    </Panel>
  );
}

function dismiss(): void {
  showNotice(undefined);
}

const styles = StyleSheet.create({ dismiss: { margin: -GAPS.loose, marginLeft: 0 } });
