import type { BuyAnswer, Entitlement } from "@/lib/journal/pro/entitlement";
import type { AppStoreBilling, PurchaseStatus } from "@/modules/store-billing/app-store-billing";

import { isConnected } from "../connection";
import { PRO_PRODUCT_ID, type ProStore } from "./pro-store";

const BUY_ANSWERS: Record<PurchaseStatus, BuyAnswer> = {
  verified: "owned",
  unverified: "failed",
  revoked: "failed",
  pending: "pending",
  userCancelled: "cancelled",
  networkError: "unreachable",
  systemError: "unreachable",
  notAvailableInStorefront: "unreachable",
  productUnavailable: "unreachable",
  purchaseNotAllowed: "notAllowed",
  otherError: "failed",
};

export function appStore(native: AppStoreBilling): ProStore {
  // StoreKit offers an unfinished transaction again, so a failure here is retried by the next check.
  const finish = (): void => void native.finishTransactions(PRO_PRODUCT_ID).catch(() => undefined);

  /** StoreKit's lists are also empty when it cannot tell, so the caller says what silence means. */
  async function entitlement(silence: Entitlement): Promise<Entitlement> {
    const entitled = await native.isEntitled(PRO_PRODUCT_ID);
    const latest = await native.latestTransaction(PRO_PRODUCT_ID);
    finish();
    if (entitled || latest === "verified") return "owned";
    if (latest === "revoked") return "notOwned";
    return latest === "none" ? silence : "unreachable";
  }

  return {
    getPrice: async () => (await native.price(PRO_PRODUCT_ID)) ?? undefined,
    async buy() {
      const answer = BUY_ANSWERS[await native.purchase(PRO_PRODUCT_ID)];
      if (answer === "owned") finish();
      return answer;
    },
    async restore() {
      // A purchase that the phone already knows of needs no sign-in and no network.
      if ((await entitlement("unreachable")) === "owned") return "owned";
      const synced = await native.sync();
      if (synced === "synced") return entitlement("notOwned");
      // With no network, StoreKit also reports that the user cancelled.
      return synced === "userCancelled" && (await isConnected()) ? "cancelled" : "unreachable";
    },
    checkEntitlement: () => entitlement("unreachable"),
    watch(onNews) {
      const listening = native.addListener("onTransaction", onNews);
      return () => listening.remove();
    },
  };
}
