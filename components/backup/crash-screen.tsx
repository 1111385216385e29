import { t } from "@lingui/core/macro";
import { type ErrorBoundaryProps } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useColorScheme } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { BehindLock } from "@/components/kit/behind-lock";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { LookProvider } from "@/components/kit/look";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { Section } from "@/components/kit/panel";
import { lookFor } from "@/lib/look/look";
import { showNotice } from "@/lib/state/backups/status";
import { usePrompts } from "@/lib/state/prompts";

import { BackupStatus } from "./backup-status";
import { ExportButton } from "./export-button";

/** Stands in for the whole app, so it draws nothing from the journal, not even the theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const look = lookFor("dawn", useColorScheme() === "dark" ? "dark" : "light");
  useEffect(() => {
    // Whatever was open over the screens may be what failed.
    showNotice(undefined);
    usePrompts.setState(usePrompts.getInitialState(), true);
  }, []);
  return (
    <LookProvider look={look}>
      <BehindLock>
        <Page>
          <PageHeading
            title={t`Something went wrong`}
            lead={t`Wheel Life couldn't show that screen. What you saved is still on this device, and you can export it from here.`}
          />
          <Column gap="loose">
            <BackupStatus />
            <ExportButton />
            <ActionButton label={t`Try again`} tone="outline" onPress={retry} />
          </Column>
          <Section title={t`What happened`}>
            <AppText kind="figureSmall" ink="soft" selectable>
              {String(error).slice(0, 400)}
            </AppText>
          </Section>
        </Page>
      </BehindLock>
    </LookProvider>
  );
}
