import type { BuyAnswer, Entitlement } from "@/lib/journal/pro/entitlement";
import type { PlayBilling, PlayPurchase } from "@/modules/store-billing/play-billing";

import { isConnected } from "../connection";
import { PRO_PRODUCT_ID, type ProStore } from "./pro-store";

/** `BillingClient.BillingResponseCode`. */
export const PLAY_CODES = {
  SERVICE_TIMEOUT: -3,
  FEATURE_NOT_SUPPORTED: -2,
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  DEVELOPER_ERROR: 5,
  ERROR: 6,
  ITEM_ALREADY_OWNED: 7,
  ITEM_NOT_OWNED: 8,
  NETWORK_ERROR: 12,
} as const;

/** `Purchase.PurchaseState`. */
export const PLAY_STATES = { PURCHASED: 1, PENDING: 2 } as const;

const { OK, SERVICE_DISCONNECTED, USER_CANCELED } = PLAY_CODES;

const OUT_OF_REACH: readonly number[] = [
  PLAY_CODES.SERVICE_TIMEOUT,
  PLAY_CODES.FEATURE_NOT_SUPPORTED,
  SERVICE_DISCONNECTED,
  PLAY_CODES.SERVICE_UNAVAILABLE,
  PLAY_CODES.BILLING_UNAVAILABLE,
  PLAY_CODES.ITEM_UNAVAILABLE,
  PLAY_CODES.NETWORK_ERROR,
];

interface Reply {
  code: number;
  purchases?: PlayPurchase[];
  price?: string | null;
}

// Play refuses a second attempt to connect while one is under way, so callers share it.
let connecting: Promise<number> | undefined;

/** Makes a call over a live connection, and once more if the connection turns out to be lost. */
async function connected(native: PlayBilling, call: () => Promise<Reply>): Promise<Reply> {
  const attempt = async (): Promise<Reply> => {
    connecting ??= native.connect().finally(() => (connecting = undefined));
    const code = await connecting;
    return code === OK ? call() : { code };
  };
  const reply = await attempt();
  return reply.code === SERVICE_DISCONNECTED ? attempt() : reply;
}

/** Also acknowledges, because Play refunds a purchase that is left unacknowledged for three days. */
function takeDelivery(
  native: PlayBilling,
  { code, purchases = [] }: Reply,
): "owned" | "pending" | undefined {
  if (code !== OK) return undefined;
  const ours = purchases.filter(({ productIds }) => productIds.includes(PRO_PRODUCT_ID));
  const paid = ours.filter(({ state }) => state === PLAY_STATES.PURCHASED);
  for (const { acknowledged, token } of paid) {
    // If this fails, the next check finds the purchase unacknowledged and tries again.
    if (!acknowledged) native.acknowledge(token).catch(() => undefined);
  }
  if (paid.length > 0) return "owned";
  return ours.some(({ state }) => state === PLAY_STATES.PENDING) ? "pending" : undefined;
}

async function entitlement(native: PlayBilling): Promise<Entitlement> {
  const report = await connected(native, () => native.purchases());
  const held = takeDelivery(native, report);
  if (held) return held;
  // Offline, Play answers OK from a cache that may have expired.
  return report.code === OK && (await isConnected()) ? "unlisted" : "unreachable";
}

async function showSheet(native: PlayBilling): Promise<Reply> {
  let listening: { remove(): void } | undefined;
  const outcome = new Promise<Reply>((resolve) => {
    listening = native.addListener("onPurchasesUpdated", resolve);
  });
  try {
    const code = await native.launchPurchase(PRO_PRODUCT_ID);
    return code === OK ? await outcome : { code };
  } finally {
    listening?.remove();
  }
}

async function buy(native: PlayBilling): Promise<BuyAnswer> {
  const report = await connected(native, () => showSheet(native));
  if (report.code === USER_CANCELED) return "cancelled";
  // After "already owned" or an error, only Play's list can say whether the user has paid.
  const held = takeDelivery(native, report) ?? (await entitlement(native));
  if (held === "owned" || held === "pending") return held;
  return OUT_OF_REACH.includes(report.code) ? "unreachable" : "failed";
}

export function googlePlay(native: PlayBilling): ProStore {
  return {
    async getPrice() {
      return (await connected(native, () => native.price(PRO_PRODUCT_ID))).price ?? undefined;
    },
    buy: () => buy(native),
    restore: () => entitlement(native),
    checkEntitlement: () => entitlement(native),
    watch(onNews) {
      const listening = native.addListener("onPurchasesUpdated", onNews);
      // Play reports nothing that happened while the app was closed, and NetInfo may be wrong
      // about being offline, so whatever awaits acknowledgement is looked for at once.
      entitlement(native).catch(() => undefined);
      return () => listening.remove();
    },
  };
}
