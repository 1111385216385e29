export const CYCLES = { fewest: 3, usual: 5, most: 10 } as const;

/** When each phase of a cycle ends: 4 seconds in, 2 held and 6 out. */
export const PHASE_ENDS_MS = { inhale: 4000, hold: 6000, exhale: 12_000 } as const;
export const CYCLE_MS = PHASE_ENDS_MS.exhale;

export interface Breath {
  /** From 0. */
  cycle: number;
  phase: keyof typeof PHASE_ENDS_MS;
  /** Until the next phase. */
  msLeft: number;
}

/** Worked out from the time alone, so that a late timer never adds up to a drift. */
export function breathAt(elapsedMs: number): Breath {
  const into = elapsedMs % CYCLE_MS;
  const { inhale, hold } = PHASE_ENDS_MS;
  const phase = into < inhale ? "inhale" : into < hold ? "hold" : "exhale";
  return {
    cycle: Math.floor(elapsedMs / CYCLE_MS),
    phase,
    msLeft: PHASE_ENDS_MS[phase] - into,
  };
}
