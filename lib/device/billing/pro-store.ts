import type { BuyAnswer, Entitlement, RestoreAnswer } from "@/lib/journal/pro/entitlement";

/** The same in App Store Connect and the Play Console. */
export const PRO_PRODUCT_ID = "app.wheellife.journal.pro";

/** Where Pro is sold. A call that rejects counts as an unreachable store. */
export interface ProStore {
  /** The stand-in, which takes no money. */
  isLocal?: boolean;
  /** In the buyer's currency, or nothing if the store did not say. */
  getPrice(): Promise<string | undefined>;
  buy(): Promise<BuyAnswer>;
  /** May ask the user to sign in, so only a button calls it. */
  restore(): Promise<RestoreAnswer>;
  checkEntitlement(): Promise<Entitlement>;
  /** Tells of news that nobody asked for, such as an approval or a refund. Returns the way to stop. */
  watch?(onNews: () => void): () => void;
}
