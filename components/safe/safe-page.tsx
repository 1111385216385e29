import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { BackupButtons } from "@/components/backup/backup-buttons";
import { AppText } from "@/components/kit/app-text";
import { Page } from "@/components/kit/page";
import { Panel, Section } from "@/components/kit/panel";
import { LockSection } from "@/components/lock/lock-section";
import { TakeAwaySection } from "@/components/take-away/take-away-section";
import { CAN_KEEP_SECRETS } from "@/lib/device/secrets";
import { placeText } from "@/lib/language/backup-places";
import { AUTOMATIC } from "@/lib/state/backups/facts";
import { useFact } from "@/lib/state/device-facts";

import { BackupSettings } from "./backup-settings";
import { TroubleCard } from "./trouble-card";
import { useSafetyWords } from "./use-safety-words";

export function SafePage(): ReactElement {
  return (
    <Page title={t`Keep it safe`}>
      <SafetyCard />
      <Section title={CAN_KEEP_SECRETS ? t`If you lose this phone` : t`Backup`}>
        {CAN_KEEP_SECRETS ? (
          <BackupSettings />
        ) : (
          <Panel>
            <AppText>{t`Automatic backups need the phone app. A browser keeps no recovery key, so it asks each time.`}</AppText>
          </Panel>
        )}
        <BackupButtons />
      </Section>
      <LockSection />
      <TakeAwaySection />
    </Page>
  );
}

function SafetyCard(): ReactElement {
  const { title, detail } = useSafetyWords();
  const { on, trouble } = useFact(AUTOMATIC) ?? {};
  if (on && trouble) return <TroubleCard />;
  return (
    <Panel featured>
      <AppText kind="heading" level={2}>
        {title}
      </AppText>
      <AppText>{detail}</AppText>
      {on && <AppText>{placeText(Platform.OS)}</AppText>}
    </Panel>
  );
}
