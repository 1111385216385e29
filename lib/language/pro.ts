import { t } from "@lingui/core/macro";

import type { ProFeature } from "@/lib/journal/pro/plans";
import type { PurchaseStatus } from "@/lib/journal/pro/status";

/** A Pro feature as a line in a list, and as the paywall's opening when it was asked for. */
export function proFeatureWords(
  feature: ProFeature,
): Record<"name" | "headline" | "detail", string> {
  switch (feature) {
    case "history":
      return {
        name: t`Wheel history and charts`,
        headline: t`See how each area has moved`,
        detail: t`Every assessment, each area over time, and your scores as a table.`,
      };
    case "compare":
      return {
        name: t`Comparison`,
        headline: t`See then and now together`,
        detail: t`Any two wheels overlaid, and what changed.`,
      };
    case "year":
      return {
        name: t`Year in review`,
        headline: t`Look back on your year`,
        detail: t`Its turning points in your own words, and each area's average.`,
      };
    case "areas":
      return {
        name: t`Your own life areas`,
        headline: t`Make the wheel your own`,
        detail: t`Up to 12, with your own names and colours.`,
      };
    case "values":
      return {
        name: t`Up to 12 values`,
        headline: t`Make room for more values`,
        detail: t`Go beyond 5, each in your own words.`,
      };
    case "matrix":
      return {
        name: t`Values matrix`,
        headline: t`See where your values live`,
        detail: t`Which areas support or strain each value.`,
      };
    case "goals":
      return {
        name: t`3-year and 5-year goals`,
        headline: t`Look further ahead`,
        detail: t`Longer goals, each with small steps of its own.`,
      };
    case "pdf":
      return {
        name: t`PDF summaries`,
        headline: t`Keep a page to print or share`,
        detail: t`Your wheel, values, goals and latest review.`,
      };
  }
}

export function purchaseStatusText(status: PurchaseStatus): string {
  switch (status) {
    case "pending":
      return t`Your purchase is pending. Once it is approved or paid, open Wheel Life within three days to unlock Pro.`;
    case "nothingToRestore":
      return t`Nothing to restore. This store account has no purchase of Pro.`;
    case "unconfirmed":
      return t`The store couldn't confirm your purchase. To keep Pro, sign in to the store account that bought it.`;
    case "unreachable":
      return t`Store unavailable, try later`;
    case "notAllowed":
      return t`Purchases are turned off on this device. You can allow them in Screen Time.`;
    case "failed":
      return t`The purchase didn't finish. If you were charged, restore it to unlock Pro.`;
  }
}
