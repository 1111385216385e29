import { useEffect } from "react";

import { watchAutomaticBackups } from "@/lib/state/automatic-backups";
import { watchPurchases } from "@/lib/state/purchase";
import { watchReminder } from "@/lib/state/reminder";
import { watchSafetyCopy } from "@/lib/state/safety-copy";

/** Starts what works behind the screens. The journal is open and the router mounted by then. */
export function useServices(): void {
  useEffect(() => {
    const stops = [watchPurchases(), watchSafetyCopy(), watchReminder(), watchAutomaticBackups()];
    return () => stops.forEach((stop) => stop());
  }, []);
}
