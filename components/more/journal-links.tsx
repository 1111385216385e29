import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { BreathingLinks } from "@/components/breathing/breathing-links";
import { Icon } from "@/components/kit/icon";
import { ListRow } from "@/components/kit/list-row";
import { Panel, Section } from "@/components/kit/panel";
import { useAllows } from "@/lib/state/journal-store";

export function JournalLinks(): ReactElement {
  const unlocked = useAllows("areas");
  return (
    <Section title={t`Your journal`}>
      <Panel rows>
        <ListRow
          title={t`Life areas`}
          hint={
            unlocked
              ? t`Rename, recolour and add areas`
              : t`Rename, recolour and add areas with Pro`
          }
          after={unlocked ? undefined : <Icon name="lock" ink="quiet" size={16} />}
          onPress={() => router.navigate("/more/areas")}
        />
        <BreathingLinks tab="more" />
      </Panel>
    </Section>
  );
}
