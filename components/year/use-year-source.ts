import { useShallow } from "zustand/react/shallow";

import type { YearSource } from "@/lib/journal/year/by-year";
import { useJournal } from "@/lib/state/journal-store";

/** Only what a year's figures are made of, so that writing elsewhere does not redraw them. */
export function useYearSource(): YearSource {
  return useJournal(
    useShallow(({ assessments, lifeAreas, goals, steps }) => ({
      assessments,
      lifeAreas,
      goals,
      steps,
    })),
  );
}
