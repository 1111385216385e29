import { usePathname } from "expo-router";
import { useEffect } from "react";

import { watchPurchases } from "@/lib/state/purchase";
import { watchReminder } from "@/lib/state/reminder";
import { watchSafetyCopy } from "@/lib/state/safety-copy";

/** Starts what works behind the screens. The journal is open and the router mounted by then. */
export function useServices(): void {
  useEffect(() => {
    const stops = [watchPurchases(), watchSafetyCopy()];
    return () => stops.forEach((stop) => stop());
  }, []);
  // The start route's redirect would undo the navigation of a reminder that launched the app.
  const arrived = usePathname() !== "/";
  useEffect(() => (arrived ? watchReminder() : undefined), [arrived]);
}
