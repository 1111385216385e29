import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ListRow } from "@/components/kit/list-row";
import { Panel } from "@/components/kit/panel";
import { usePress } from "@/components/kit/tap";
import { ToggleRow } from "@/components/kit/toggle-row";
import { folderName } from "@/lib/journal/backups/file-names";
import { dateText } from "@/lib/language/dates";
import {
  changeFolder,
  startAutomaticBackups,
  stopAutomaticBackups,
} from "@/lib/state/backups/automatic-setup";
import { backUpIfDue } from "@/lib/state/backups/automatic-timing";
import { AUTOMATIC, KEY_CHECK } from "@/lib/state/backups/facts";
import { openRecoveryKey } from "@/lib/state/backups/recovery-key";
import { useFact } from "@/lib/state/device-facts";
import { useToday } from "@/lib/state/surroundings";

/** Phones only. */
export function BackupSettings(): ReactElement {
  const { on = false, folder, serial } = useFact(AUTOMATIC) ?? {};
  const toggle = usePress(on ? stopAutomaticBackups : startAutomaticBackups);
  const keyHint = useKeyHint();
  return (
    <>
      <Panel rows>
        <ToggleRow
          title={t`Automatic backup`}
          hint={
            Platform.OS === "ios"
              ? t`Encrypted, to Wheel Life's folder in Files`
              : t`Encrypted, to a folder that you choose`
          }
          value={on}
          onChange={toggle}
        />
        {on && folder !== undefined && (
          <ListRow title={t`Backup folder`} hint={folderName(folder)} onPress={changeFolder} />
        )}
        <ListRow
          title={t`Recovery key`}
          hint={keyHint}
          onPress={() => openRecoveryKey().then(backUpIfDue)}
        />
      </Panel>
      {(on || serial !== undefined) && (
        <AppText kind="hint">
          {t`The last three backups and twelve monthly ones are kept. So are some from before a big change, such as an import, until you delete those files. All still hold what you have deleted since.`}
        </AppText>
      )}
    </>
  );
}

function useKeyHint(): string {
  const check = useFact(KEY_CHECK);
  const today = useToday();
  if (!check) return t`Make one to encrypt your backups`;
  if (check.isMissing) return t`Your recovery key is not on this phone.`;
  const date = dateText(check.checkedOn, today);
  return t`Checked ${date}. Keep it away from this phone.`;
}
