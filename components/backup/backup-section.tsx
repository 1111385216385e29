import { useNavigation } from "expo-router";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { Panel, Section } from "@/components/kit/panel";
import { dateText } from "@/lib/language/dates";
import { LAST_EXPORT } from "@/lib/state/backup-export";
import { importBackup } from "@/lib/state/backup-import";
import { useSlot, useSlotPart } from "@/lib/state/drafts";
import { OWN_SERIES } from "@/lib/state/safety-copy";

import { BackupStatus } from "./backup-status";
import { ExportButton } from "./export-button";
import { KeptCopies } from "./kept-copies";

export function BackupSection(): ReactElement {
  const lastExport = useSlot(LAST_EXPORT);
  const ownSeries = useSlotPart(OWN_SERIES, (own) => own?.series);
  const closeOtherTabs = useCloseOtherTabs();
  // Not awaited: an older browser never says that its file chooser was cancelled.
  const startImport = (): void => {
    void importBackup().then((replaced) => replaced && closeOtherTabs());
  };
  return (
    <Section title="Backup">
      <Panel>
        <Column gap="loose">
          <Column gap="none">
            <AppText kind="strong">
              {lastExport ? `Last exported ${dateText(lastExport)}` : "Not exported yet"}
            </AppText>
            <AppText>
              Your journal is only on this device. A backup keeps it safe and moves it to a new one.
            </AppText>
          </Column>
          <BackupStatus />
          <ExportButton />
          <ActionButton label="Import backup" tone="outline" onPress={startImport} />
        </Column>
      </Panel>
      <KeptCopies key={ownSeries} ownSeries={ownSeries} onReplaced={closeOtherTabs} />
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
