import { NavigationContext } from "expo-router/react-navigation";
import { use, useEffect, useEffectEvent } from "react";

import { isWaitingOnScreen, registerDialog } from "@/lib/state/prompts";

/** Lists a dialog for `closeDialogs`, and closes it when its screen is left, as by a browser's Back. */
export function useDismissal(
  onClose: () => void,
  { open = true, sheet }: { open?: boolean; sheet?: string },
): void {
  // Missing for a dialog that stands outside the navigator.
  const screen = use(NavigationContext);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!open) return;
    const stops = [
      registerDialog({ sheet, close: () => close() }),
      screen?.addListener("blur", () => isWaitingOnScreen() || close()),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [open, screen, sheet]);
}
