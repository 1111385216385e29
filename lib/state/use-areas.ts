import { areasInOrder } from "@/lib/journal/areas/lookups";
import type { LifeArea } from "@/lib/journal/schema";

import { useJournal } from "./journal-store";

/** Every area in wheel order. The past includes those that are no longer active. */
export function useAreas(): readonly LifeArea[] {
  return useJournal((journal) => areasInOrder(journal.lifeAreas));
}

export function useArea(id: string | undefined): LifeArea | undefined {
  return useJournal(({ lifeAreas }) => lifeAreas.find((area) => area.id === id));
}
