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
export const PurchaseNotesSchema = v.object({
  /** A purchase was begun here and the store may yet confirm it. */
  begun: v.optional(v.boolean()),
  /** The first day of a run of "unlisted" answers. */
  unlistedSince: v.optional(v.string()),
});

export type PurchaseNotes = v.InferOutput<typeof PurchaseNotesSchema>;

export interface Standing {
  isPro: boolean;
  notes: PurchaseNotes;
}

/** Who put the question: a button, or the app on its own. */
export type Occasion = "buy" | "restore" | "check";

/** Google Play's list can be empty by mistake, so Pro outlasts it by this many days. */
export const DAYS_OF_DOUBT = 3;

/** The one place that decides whether an answer grants Pro, withdraws it or changes nothing. */
export function standingAfter(
  before: Standing,
  occasion: Occasion,
  answer: StoreAnswer,
  today: string,
): Standing {
  const { isPro, notes } = before;
  switch (answer) {
    case "owned":
      return { isPro: isPro || occasion !== "check" || notes.begun === true, notes: {} };
    case "notOwned":
      // A refunded purchase may be followed by a new one that still waits for approval.
      return { isPro: false, notes: notes.begun ? { begun: true } : {} };
    case "unlisted": {
      if (!isPro) return before;
      const unlistedSince = notes.unlistedSince ?? today;
      const certain = dayNumber(today) - dayNumber(unlistedSince) >= DAYS_OF_DOUBT;
      return certain ? { isPro: false, notes: {} } : { isPro, notes: { ...notes, unlistedSince } };
    }
    case "pending":
    case "unreachable":
    case "failed":
      // The payment may have gone through although the answer never arrived.
      return occasion === "buy" ? { isPro, notes: { ...notes, begun: true } } : before;
    case "cancelled":
    case "notAllowed":
      return before;
  }
}
