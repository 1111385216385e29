import { linkGoalsToReflections } from "./compass/goal-links";
import { type Journal, SCHEMA_VERSION } from "./schema";

/** Takes checked records, and leaves each collection that it does not change as the same object. */
export type Migration = (journal: Journal) => Journal;

/** Oldest first. Add to the end only. A kill can make one run twice, so that must do no harm. */
const MIGRATIONS: readonly Migration[] = [
  (journal) => ({ ...journal, goals: linkGoalsToReflections(journal) }),
];

/**
 * How many migrations a journal of this release has been through. An older release can still use
 * such a journal. `schemaVersion` rises only when it no longer could.
 */
export const REVISION = MIGRATIONS.length;

/**
 * The one look at a journal's version, for a launch, an import and a restore. It comes before any
 * record is judged. Nothing comes back if only a newer release can use the journal.
 */
export function migrationFrom(schemaVersion: unknown, revision: unknown): Migration | undefined {
  if (typeof schemaVersion === "number" && schemaVersion > SCHEMA_VERSION) return undefined;
  const due = MIGRATIONS.slice(typeof revision === "number" ? Math.max(revision, 0) : 0);
  return (journal) => due.reduce((older, migrate) => migrate(older), journal);
}
