import { useShallow } from "zustand/react/shallow";

import { type YearSource, yearSourceOn } from "@/lib/journal/year/by-year";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

/** Only what a year's figures are made of, so that writing elsewhere does not redraw them. */
export function useYearSource(): YearSource {
  const collections = useJournal(
    useShallow(({ assessments, lifeAreas, goals, steps }) => ({
      assessments,
      lifeAreas,
      goals,
      steps,
    })),
  );
  return yearSourceOn(collections, useToday());
}
