import { router } from "expo-router";

import { allows, type ProFeature } from "@/lib/journal/pro/plans";

import { currentJournal } from "./journal-store";
import { createPrompt } from "./prompts";

const PAYWALL = createPrompt<{ feature?: ProFeature }>({ isScreen: true });

/** Tells, when the paywall closes, if Pro was bought. While one is open, a second call says no. */
export async function showPaywall(feature?: ProFeature): Promise<boolean> {
  if (PAYWALL.current()) return false;
  const bought = PAYWALL.open({ feature });
  router.push(feature ? `/paywall?feature=${feature}` : "/paywall");
  return bought;
}

/** True at once with Pro, and otherwise after a purchase. */
export async function requirePro(feature: ProFeature): Promise<boolean> {
  return allows(currentJournal().settings, feature) || showPaywall(feature);
}

/** The paywall calls this as it goes, by whichever way it was closed. */
export function paywallClosed(): void {
  PAYWALL.answer(currentJournal().settings.isPro);
}
