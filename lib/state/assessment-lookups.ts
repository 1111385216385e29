import { type LatestWheel, latestWheel } from "@/lib/journal/assessment/latest-wheel";
import { latestAssessment } from "@/lib/journal/assessment/lookups";
import type { Assessment } from "@/lib/journal/schema";

import { useJournal } from "./journal-store";
import { useToday } from "./surroundings";

export function useLatestAssessment(): Assessment | undefined {
  const today = useToday();
  return useJournal((journal) => latestAssessment(journal, today));
}

export function useLatestWheel(): LatestWheel {
  const assessments = useJournal((journal) => journal.assessments);
  const lifeAreas = useJournal((journal) => journal.lifeAreas);
  const settings = useJournal((journal) => journal.settings);
  return latestWheel({ assessments, lifeAreas, settings }, useToday());
}
