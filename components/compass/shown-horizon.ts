import { create } from "zustand";

import type { Goal } from "@/lib/journal/schema";

/** The horizon that Compass shows. A form sets it too, or its goal would seem to have vanished. */
export const useShownHorizon = create<Goal["horizon"]>(() => 1);

export function showHorizon(horizon: Goal["horizon"]): void {
  useShownHorizon.setState(horizon);
}
