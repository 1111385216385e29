import * as v from "valibot";

import { dayNumber } from "../dates";

/** What a store says about Pro. */
export type Entitlement =
  | "owned"
  /** Waiting for a parent's approval or a slow payment. */
  | "pending"
  /** The store is sure, as after a refund. */
  | "notOwned"
  /** Missing from a list that may be stale. */
  | "unlisted"
  | "unreachable";

export type RestoreAnswer = Entitlement | "cancelled";
export type BuyAnswer = "owned" | "pending" | "cancelled" | "unreachable" | "notAllowed" | "failed";
export type StoreAnswer = RestoreAnswer | BuyAnswer;

/** What this install remembers between one answer and the next. */
export const purchaseNotesSchema = v.object({
  /** A purchase was begun here and the store may yet confirm it. */
  begun: v.optional(v.boolean()),
  /** The last day on which the store called a purchase pending. */
  pendingOn: v.optional(v.string()),
  /** The first day of a run of "unlisted" answers. */
  unlistedSince: v.optional(v.string()),
});

export type PurchaseNotes = v.InferOutput<typeof purchaseNotesSchema>;

export interface Ownership {
  isPro: boolean;
  notes: PurchaseNotes;
}

/** Who put the question: a button, or the app on its own. */
export type Occasion = "buy" | "restore" | "check";

/** Google Play's list can be empty by mistake, so Pro outlasts it by this many days. */
const UNLISTED_GRACE_DAYS = 3;

/** The one place that decides whether an answer grants Pro, withdraws it or changes nothing. */
export function ownershipAfter(
  before: Ownership,
  occasion: Occasion,
  answer: StoreAnswer,
  today: string,
): Ownership {
  const { isPro, notes } = before;
  // A refunded purchase may be followed by a new one that still waits for approval.
  const without: Ownership = { isPro: false, notes: notes.begun ? { begun: true } : {} };
  const begun = occasion === "buy" ? { ...notes, begun: true } : notes;
  switch (answer) {
    case "owned":
      return { isPro: isPro || occasion !== "check" || notes.begun === true, notes: {} };
    case "notOwned":
      // Apple's Restore says this while an Ask to Buy request is still open.
      return occasion === "restore" && !isPro ? before : without;
    case "unlisted": {
      // A first day that lies ahead was noted under a wrong clock.
      const { unlistedSince: noted = today } = notes;
      const unlistedSince = noted < today ? noted : today;
      const inGrace = dayNumber(today) - dayNumber(unlistedSince) < UNLISTED_GRACE_DAYS;
      return isPro && inGrace ? { isPro, notes: { ...notes, unlistedSince } } : without;
    }
    case "pending":
      return { isPro, notes: { ...begun, pendingOn: today } };
    case "unreachable":
    case "failed":
      // The payment may have gone through although the answer never arrived.
      return { isPro, notes: begun };
    case "cancelled":
    case "notAllowed":
      return before;
  }
}
