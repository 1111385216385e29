import { t } from "@lingui/core/macro";
import { type ReactElement, useEffect, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { askStore, fetchPrice, storeIsLocal, usePurchase } from "@/lib/state/purchase";

import { PurchaseNotice } from "./purchase-notice";

/** The price, Buy and Restore. Buy works without a price, since the store's own sheet shows one. */
export function ProOffer(): ReactElement {
  const asking = usePurchase((state) => state.asking);
  const { price, answered } = usePrice(!asking);
  return (
    <Column>
      <ActionButton
        label={price ? t`Buy Pro for ${price}` : t`Buy Pro`}
        disabled={asking}
        doubleTap="once"
        onPress={() => askStore("buy")}
      />
      <ActionButton
        label={t`Restore purchase`}
        tone="outline"
        disabled={asking}
        onPress={() => askStore("restore")}
      />
      <PurchaseNotice fallback={answered && !price ? "unreachable" : undefined} />
      <AppText kind="hint" align="center">
        {storeIsLocal()
          ? t`This build uses a test store. No money is charged.`
          : t`Paid through your store account. The store sees none of your journal.`}
      </AppText>
    </Column>
  );
}

/** Asks again after each try at buying, until the store has given a price. */
function usePrice(idle: boolean): { price?: string; answered: boolean } {
  const [answer, setAnswer] = useState<{ price?: string }>();
  const price = answer?.price;
  useEffect(() => {
    if (idle && !price) void fetchPrice().then((found) => setAnswer({ price: found }));
  }, [idle, price]);
  return { price, answered: answer !== undefined };
}
