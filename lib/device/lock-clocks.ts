import type { Clocks } from "@/lib/journal/lock/timing";
import { privacyGuard } from "@/modules/privacy-guard/privacy-guard";

export function readClocks(): Clocks {
  const clocks = { wall: Date.now(), awake: performance.now() };
  try {
    return { ...clocks, sinceBoot: privacyGuard()?.millisecondsSinceBoot() };
  } catch {
    return clocks;
  }
}
