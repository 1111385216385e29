/** Each Pro feature as a line in a list, and as the paywall's opening when it was asked for. */
export const PRO_FEATURE_WORDS = {
  history: {
    name: "Wheel history and charts",
    headline: "See how each area has moved",
    detail: "Every assessment, with a line for each area.",
  },
  compare: {
    name: "Comparison",
    headline: "See then and now together",
    detail: "Any two wheels overlaid, and what changed.",
  },
  year: {
    name: "Year in review",
    headline: "Look back on your year",
    detail: "Each area's average, and the steps you took.",
  },
  areas: {
    name: "Your own life areas",
    headline: "Make the wheel your own",
    detail: "Up to 12, with your own names and colours.",
  },
  values: {
    name: "Up to 12 values",
    headline: "Make room for more values",
    detail: "Go beyond 5, each in your own words.",
  },
  matrix: {
    name: "Values matrix",
    headline: "See where your values live",
    detail: "Which areas support or strain each value.",
  },
  goals: {
    name: "3-year and 5-year goals",
    headline: "Look further ahead",
    detail: "Longer goals, each with small steps of its own.",
  },
  pdf: {
    name: "PDF summaries",
    headline: "Keep a page to print or share",
    detail: "Your wheel, values, goals and latest review.",
  },
} as const;

export const PRO_OPENING = {
  headline: "Take the longer view",
  detail: "See what has changed over the months, and shape the wheel to your life.",
} as const;

export const PRO_OWNED = {
  headline: "Pro is yours",
  detail: "Everything below is unlocked on this device.",
} as const;

export const ALWAYS_FREE =
  "Assessments, reflections, 5 values, 1-year goals, breathing, notes, reminders and backup. Without Pro, nothing you have written is deleted.";

export const STORE_CHARGE = "Paid through your store account. The store sees none of your journal.";

export const NO_CHARGE = "This build uses a test store. No money is charged.";

const NOTHING_TO_RESTORE = "Nothing to restore. This store account has no purchase of Pro.";

/** What the user reads after Buy or Restore. Cancelling needs no comment. */
export const STORE_REPLIES = {
  owned: "Pro is unlocked. Thank you.",
  pending:
    "Your purchase is pending. Once it is approved or paid, open Wheel Life within three days to unlock Pro.",
  notOwned: NOTHING_TO_RESTORE,
  unlisted: NOTHING_TO_RESTORE,
  unreachable: "Store unavailable, try later",
  notAllowed: "Purchases are turned off on this device. You can allow them in Screen Time.",
  failed: "The purchase didn't finish. If you were charged, restore it to unlock Pro.",
  cancelled: undefined,
} as const;

export const ALREADY_OWNED = "You already own Pro. Restore your purchase to use it here.";

export const PRO_WITHDRAWN =
  "The store no longer lists Pro for this account. Everything you wrote is still here.";
