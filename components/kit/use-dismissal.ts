import { NavigationContext } from "expo-router/react-navigation";
import { use, useEffect, useEffectEvent } from "react";

import { usePaywallWait } from "@/lib/state/pro-gate";
import { usePrompts } from "@/lib/state/prompts";

/** Closes a modal when the app moves on from under it, as it does on a reminder or a browser's Back. */
export function useDismissal(onClose: () => void): void {
  // Missing for a modal that stands outside the navigator.
  const screen = use(NavigationContext);
  const close = useEffectEvent(onClose);
  useEffect(() => usePrompts.subscribe((now, was) => now.sweeps > was.sweeps && close()), []);
  // A sheet waits behind the paywall, so that its action can carry on after a purchase.
  useEffect(
    () => screen?.addListener("blur", () => usePaywallWait.getState().release ?? close()),
    [screen],
  );
}
