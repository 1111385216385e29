import { router } from "expo-router";
import { create } from "zustand";

import { allows, type ProFeature } from "@/lib/journal/pro/plans";

import { currentJournal } from "./journal-store";

/** Set while the paywall is open over another screen, where an action may be waiting. */
export const usePaywallWait = create<{ release?: () => void }>(() => ({}));

/** Settles when the paywall closes. While one is open, a second call does nothing. */
export async function showPaywall(feature?: ProFeature): Promise<void> {
  if (usePaywallWait.getState().release) return;
  await new Promise<void>((release) => {
    usePaywallWait.setState({ release });
    router.push(feature ? `/paywall?feature=${feature}` : "/paywall");
  });
}

/** True at once with Pro. Otherwise opens the paywall and tells, when it closes, if Pro was bought. */
export async function requirePro(feature: ProFeature): Promise<boolean> {
  const allowed = (): boolean => allows(currentJournal().settings, feature);
  if (!allowed()) await showPaywall(feature);
  return allowed();
}

/** The paywall calls this as it goes, by whichever way it was closed. */
export function paywallClosed(): void {
  const { release } = usePaywallWait.getState();
  usePaywallWait.setState({ release: undefined });
  release?.();
}
