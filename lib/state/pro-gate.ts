import { router } from "expo-router";
import { create } from "zustand";

import { allows, type ProFeature } from "@/lib/journal/plans";

import { currentJournal } from "./journal-store";

/** Set while an action waits behind the paywall. */
export const usePaywallWait = create<{ release?: () => void }>(() => ({}));

/** True at once with Pro. Otherwise opens the paywall and tells, when it closes, if Pro was bought. */
export async function requirePro(feature: ProFeature): Promise<boolean> {
  if (allows(currentJournal().settings, feature)) return true;
  if (usePaywallWait.getState().release) return false;
  await new Promise<void>((release) => {
    usePaywallWait.setState({ release });
    router.push({ pathname: "/paywall", params: { feature } });
  });
  return allows(currentJournal().settings, feature);
}

/** The paywall calls this as it goes, by whichever way it was closed. */
export function paywallClosed(): void {
  const { release } = usePaywallWait.getState();
  usePaywallWait.setState({ release: undefined });
  release?.();
}
