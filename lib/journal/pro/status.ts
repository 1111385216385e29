import { dayNumber } from "../dates";
import type { Ownership, StoreAnswer } from "./entitlement";

export type PurchaseStatus =
  | "pending"
  | "nothingToRestore"
  /** Pro is unlocked, but Restore did not find it under this store account. */
  | "unconfirmed"
  | "unreachable"
  | "notAllowed"
  | "failed";

/**
 * Apple never says that an Ask to Buy request was declined, and drops one after 24 hours. Play
 * repeats "pending" at every check. So the word holds for its own day and the next.
 */
function isPending({ notes: { pendingOn } }: Ownership, today: string): boolean {
  return pendingOn !== undefined && Math.abs(dayNumber(today) - dayNumber(pendingOn)) <= 1;
}

/** What is true to say beside Buy and Restore. `reply` is the store's last answer to either. */
export function purchaseStatus(
  ownership: Ownership,
  reply: StoreAnswer | undefined,
  today: string,
): PurchaseStatus | undefined {
  if (reply === "unreachable") return reply;
  if (ownership.isPro) return reply === "unlisted" ? "unconfirmed" : undefined;
  if (reply === "notOwned" || reply === "unlisted") return "nothingToRestore";
  if (reply === "notAllowed" || reply === "failed") return reply;
  return isPending(ownership, today) ? "pending" : undefined;
}
