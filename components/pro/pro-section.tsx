import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { Panel, Section } from "@/components/kit/panel";
import { useJournal } from "@/lib/state/journal-store";
import { showPaywall } from "@/lib/state/pro-gate";
import { askStore, usePurchase } from "@/lib/state/purchase";

import { PurchaseNotice } from "./purchase-notice";

/** Pro in More. It asks the store nothing until a button is pressed. */
export function ProSection(): ReactElement {
  const isPro = useJournal(({ settings }) => settings.isPro);
  const asking = usePurchase((state) => state.asking);
  return (
    <Section title={t`Pro`}>
      <Panel>
        <AppText kind="strong">{isPro ? t`Pro is yours` : t`Wheel Life Pro`}</AppText>
        <AppText>
          {isPro
            ? t`On a new phone, restore it with the same store account.`
            : t`History, comparison, your own areas and more. One purchase, no subscription.`}
        </AppText>
        <Row wrap>
          {!isPro && (
            <ActionButton label={t`Get Pro`} tone="tinted" fill onPress={() => showPaywall()} />
          )}
          <ActionButton
            label={t`Restore purchase`}
            tone="outline"
            fill
            disabled={asking}
            onPress={() => askStore("restore")}
          />
        </Row>
        <PurchaseNotice />
      </Panel>
    </Section>
  );
}
