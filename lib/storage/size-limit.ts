import { excessBytes, surelyFits } from "@/lib/documents/backup-size";
import { BLANK_JOURNAL } from "@/lib/journal/schema/blank";

import { collectionBytes } from "./parts";
import type { Collections } from "./read-journal";

/** Why a save was refused: the journal would have grown past what a backup can hold. */
export const JOURNAL_FULL = new Error("The journal is full.");

/** A journal that is somehow too large already may still shrink. */
export function outgrowsBackup(before: Collections, after: Collections): boolean {
  if (surelyFits([...after.values()].reduce((sum, { length }) => sum + length, 0))) return false;
  const excess = (collections: Collections): number =>
    excessBytes((name) => {
      const { value = BLANK_JOURNAL[name], parts = [] } = collections.get(name) ?? {};
      return collectionBytes(value, parts);
    });
  return excess(after) > Math.max(0, excess(before));
}
