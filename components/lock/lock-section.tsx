import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { ListRow } from "@/components/kit/list-row";
import { Panel, Section } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { ToggleRow } from "@/components/kit/toggle-row";
import { CAN_KEEP_SECRETS } from "@/lib/device/secrets";
import type { LockDelay } from "@/lib/journal/lock/timing";
import { noScreenLockText } from "@/lib/language/lock";
import { GAPS } from "@/lib/look/scales";
import { chooseLockDelay, lockDelay, switchLock, useAppLock } from "@/lib/state/app-lock";

export function LockSection(): ReactElement {
  const delay = useAppLock(lockDelay);
  return (
    <Section title={t({ message: "If someone picks it up", comment: "It is the user's phone" })}>
      <Panel rows>
        {CAN_KEEP_SECRETS ? (
          <ToggleRow
            title={t`App lock`}
            hint={t`Your face, fingerprint or phone passcode`}
            value={delay !== undefined}
            onChange={switchLock}
          />
        ) : (
          <ListRow title={t`App lock`} hint={t`The lock needs the phone app.`} />
        )}
        {delay !== undefined && <DelayChoice delay={delay} />}
      </Panel>
    </Section>
  );
}

function DelayChoice({ delay }: { delay: LockDelay }): ReactElement {
  const cannotLock = useAppLock(({ lastCheck }) => lastCheck === "noScreenLock");
  return (
    <Column style={styles.choice}>
      <PillChoice
        label={t`When to lock`}
        options={[
          { value: 0, label: t({ message: "At once", comment: "When the app locks" }) },
          { value: 1, label: t`After a minute` },
          { value: 15, label: t`After 15 minutes` },
        ]}
        value={delay}
        onChange={chooseLockDelay}
        fill
      />
      {cannotLock && <AppText ink="destructive">{noScreenLockText()}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({ choice: { paddingTop: GAPS.tight, paddingBottom: GAPS.loose } });
