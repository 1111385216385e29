import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { exportSetAside } from "@/lib/state/backups/export";
import { discardSetAside } from "@/lib/state/backups/import";
import { useJournalStore } from "@/lib/state/journal-store";

export function SetAsidePanel(): ReactElement | null {
  // Until the notice is answered the text is still in its collection, and could not be discarded.
  const shows = useJournalStore(({ hasSetAside, losses }) => hasSetAside && !losses.damaged.length);
  if (!shows) return null;
  return (
    <Panel>
      <AppText kind="strong" level={3}>
        {t`Damaged text`}
      </AppText>
      <AppText>
        {t`Wheel Life could not read it, so it is set aside. It goes into each backup until you discard it.`}
      </AppText>
      <Row wrap>
        <ActionButton label={t`Export text`} tone="tinted" fill onPress={exportSetAside} />
        <ActionButton label={t`Discard text`} tone="destructive" fill onPress={discardSetAside} />
      </Row>
    </Panel>
  );
}
