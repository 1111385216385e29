import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { Panel, Section } from "@/components/kit/panel";
import { useJournal } from "@/lib/state/journal-store";
import { showPaywall } from "@/lib/state/pro-gate";
import { usePurchase } from "@/lib/state/purchase";

import { StoreReply, useStoreReply } from "./store-reply";

/** Pro in More. It asks the store nothing until a button is pressed. */
export function ProSection(): ReactElement {
  const isPro = useJournal(({ settings }) => settings.isPro);
  const asking = usePurchase((state) => state.asking);
  const [reply, ask] = useStoreReply();
  return (
    <Section title="Pro">
      <Panel>
        <AppText kind="strong">{isPro ? "Pro is yours" : "Wheel Life Pro"}</AppText>
        <AppText>
          {isPro
            ? "On a new phone, restore it with the same store account."
            : "History, comparison, your own areas and more. One purchase, no subscription."}
        </AppText>
        <Row wrap>
          {!isPro && (
            <ActionButton label="Get Pro" tone="tinted" fill onPress={() => showPaywall()} />
          )}
          <ActionButton
            label="Restore purchase"
            tone="outline"
            fill
            disabled={asking !== undefined}
            onPress={() => ask("restore")}
          />
        </Row>
        <StoreReply text={reply} />
      </Panel>
    </Section>
  );
}
