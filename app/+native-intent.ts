import type { NativeIntent } from "expo-router";

import { whenUnlocked } from "@/lib/device/lock-status";

/** A link waits behind the app lock. The first must not: the router draws nothing until it has it. */
export const redirectSystemPath: NativeIntent["redirectSystemPath"] = ({ path, initial }) =>
  initial ? path : new Promise((follow) => whenUnlocked(() => follow(path)));
