import { type ReactElement, useEffect, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { NO_CHARGE, STORE_CHARGE, STORE_REPLIES } from "@/lib/content/pro";
import { fetchPrice, storeIsLocal, usePurchase } from "@/lib/state/purchase";

import { StoreReply, useStoreReply } from "./store-reply";

/** The price, Buy and Restore. Buy works without a price, since the store's own sheet shows one. */
export function ProOffer(): ReactElement {
  const asking = usePurchase((state) => state.asking);
  const [reply, ask] = useStoreReply();
  const { price, answered } = usePrice(asking === undefined);
  const noPrice = answered && !price && !asking ? STORE_REPLIES.unreachable : undefined;
  return (
    <Column>
      <ActionButton
        label={price ? `Buy Pro for ${price}` : "Buy Pro"}
        disabled={asking !== undefined}
        onPress={() => ask("buy")}
      />
      <ActionButton
        label="Restore purchase"
        tone="outline"
        disabled={asking !== undefined}
        onPress={() => ask("restore")}
      />
      <StoreReply text={asking ? "Waiting for the store…" : (reply ?? noPrice)} />
      <AppText kind="hint" align="center">
        {storeIsLocal() ? NO_CHARGE : STORE_CHARGE}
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
