import { t } from "@lingui/core/macro";
import { useNavigation } from "expo-router";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { Panel, Section } from "@/components/kit/panel";
import { dateText } from "@/lib/language/dates";
import { LAST_EXPORT } from "@/lib/state/backup-export";
import { importBackup } from "@/lib/state/backup-import";
import { useFact } from "@/lib/state/device-facts";

import { BackupStatus } from "./backup-status";
import { ExportButton } from "./export-button";
import { KeptCopies } from "./kept-copies";
import { SetAsidePanel } from "./set-aside-panel";

export function BackupSection(): ReactElement {
  const lastExport = useFact(LAST_EXPORT);
  const date = lastExport && dateText(lastExport);
  const closeOtherTabs = useCloseOtherTabs();
  // Not awaited: an older browser never says that its file chooser was cancelled.
  const startImport = (): void => {
    void importBackup().then((replaced) => replaced && closeOtherTabs());
  };
  return (
    <Section title={t`Backup`}>
      <Panel>
        <Column gap="loose">
          <Column gap="none">
            <AppText kind="strong">{date ? t`Last exported ${date}` : t`Not exported yet`}</AppText>
            <AppText>
              {t`Your journal is only on this device. A backup keeps it safe and moves it to a new one.`}
            </AppText>
          </Column>
          <BackupStatus />
          <ExportButton />
          <ActionButton label={t`Import backup`} tone="outline" onPress={startImport} />
        </Column>
      </Panel>
      <SetAsidePanel />
      <KeptCopies onReplaced={closeOtherTabs} />
    </Section>
  );
}

/** Screens left open in the other tabs were about the records of the journal that was replaced. */
function useCloseOtherTabs(): () => void {
  const tabs = useNavigation("/(tabs)");
  return () => {
    const state = tabs.getState();
    const here = state?.routes[state.index];
    if (here) tabs.dispatch({ type: "RESET", payload: { index: 0, routes: [here] } });
  };
}
