import { areasInOrder } from "@/lib/journal/areas/lookups";
import type { LifeArea } from "@/lib/journal/schema";
import { useJournal } from "@/lib/state/journal-store";

/** Every area in wheel order. The past includes those that are no longer active. */
export function useAreas(): readonly LifeArea[] {
  return useJournal((journal) => areasInOrder(journal.lifeAreas));
}
