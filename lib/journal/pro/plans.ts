import type { Goal, Settings } from "../schema";

export const PRO_FEATURES = [
  "history",
  "compare",
  "year",
  "areas",
  "values",
  "matrix",
  "goals",
  "pdf",
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

interface Plan {
  minAreas: number;
  maxAreas: number;
  maxValues: number;
  horizons: readonly Goal["horizon"][];
  features: readonly ProFeature[];
}

/** The one table of limits. Edits and the Pro gate both read it, so no link gets round it. */
export const PLANS: Record<"free" | "pro", Plan> = {
  free: { minAreas: 8, maxAreas: 8, maxValues: 5, horizons: [1], features: [] },
  pro: { minAreas: 8, maxAreas: 12, maxValues: 12, horizons: [1, 3, 5], features: PRO_FEATURES },
};

export function planOf({ isPro }: Pick<Settings, "isPro">): Plan {
  return isPro ? PLANS.pro : PLANS.free;
}

export function allows(settings: Pick<Settings, "isPro">, feature: ProFeature): boolean {
  return planOf(settings).features.includes(feature);
}
