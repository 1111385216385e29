import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/kit/list-row";
import { Panel, Section } from "@/components/kit/panel";
import { useSafetyWords } from "@/components/safe/use-safety-words";

import { BackupButtons } from "./backup-buttons";
import { KeptCopies } from "./kept-copies";
import { SetAsidePanel } from "./set-aside-panel";
import { useCloseOtherTabs } from "./use-close-other-tabs";

export function BackupSection(): ReactElement {
  const closeOtherTabs = useCloseOtherTabs();
  return (
    <Section title={t`Backup`} aside={useSafetyWords().title}>
      <Panel rows>
        <ListRow
          title={t`Keep it safe`}
          aria-label={t`Keep it safe`}
          hint={t`Encrypted backups and the app lock`}
          onPress={() => router.navigate("/more/safe")}
        />
      </Panel>
      <BackupButtons />
      <SetAsidePanel />
      <KeptCopies onReplaced={closeOtherTabs} />
    </Section>
  );
}
