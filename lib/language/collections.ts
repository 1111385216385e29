import { COLLECTION_WORDS } from "@/lib/content/notices";
import type { CollectionName } from "@/lib/journal/schema";
import { listOf } from "@/lib/journal/wording";

/** "goals and notes", to follow "your". Many collections are just "journal". */
export function collectionsText(collections: readonly CollectionName[]): string {
  return collections.length > 4
    ? "journal"
    : listOf(collections.map((collection) => COLLECTION_WORDS[collection]));
}
