import { usePathname } from "expo-router";
import { useEffect } from "react";

import { startLaunch } from "@/lib/state/launch";

const HOME_PATHS = ["/", "/wheel"];

/** Starts reading the journal. It goes once the app shows, so the root need not follow the path. */
export function LaunchStart(): null {
  const wheelFirst = HOME_PATHS.includes(usePathname());
  useEffect(() => void startLaunch({ wheelFirst }), [wheelFirst]);
  return null;
}
