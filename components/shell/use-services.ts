import { useEffect } from "react";

import { watchAutomaticBackups } from "@/lib/state/backups/automatic-timing";
import { watchSafetyCopy } from "@/lib/state/backups/safety-copy";
import { watchPurchases } from "@/lib/state/purchase";
import { watchReminder } from "@/lib/state/reminder";

/** Starts what works behind the screens. The journal is open and the router mounted by then. */
export function useServices(): void {
  useEffect(() => {
    const stops = [watchPurchases(), watchSafetyCopy(), watchReminder(), watchAutomaticBackups()];
    return () => stops.forEach((stop) => stop());
  }, []);
}
