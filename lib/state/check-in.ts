import { useSyncExternalStore } from "react";
import * as v from "valibot";
import { create } from "zustand";

import { lastFocus } from "@/lib/journal/check-in/lookups";
import { CHECK_IN_STEPS } from "@/lib/journal/check-in/steps";
import { dayNumber, dayOf } from "@/lib/journal/dates";
import { uuid } from "@/lib/journal/schema/fields";

import { useLatestAssessment } from "./assessment-lookups";
import { deviceFact, readFact, storeFact } from "./device-facts";
import { DRAFTS } from "./draft-kinds";
import { readDraft } from "./drafts/draft";
import { saveAllNow } from "./drafts/saving";
import { watchJournalAndDrafts } from "./drafts/side-store";
import { type Draft, isUnsaved } from "./drafts/versions";
import { currentJournal, isLaunching } from "./journal-store";
import { useToday } from "./surroundings";

const placeSchema = v.object({
  /** Missing for a reflection alone, which is what a link opens when no check-in is under way. */
  assessmentId: v.optional(uuid),
  step: v.picklist(CHECK_IN_STEPS),
  /** The assessment with last time's focus, which must stay in view once it is answered. */
  lastId: v.optional(uuid),
  /** The area that the reflection shows, and those written about in this check-in. */
  areaId: v.optional(uuid),
  begunIds: v.optional(v.array(uuid)),
  /** The reflections that it saved, by their areas' ids, and the area of the last. */
  savedIds: v.optional(v.record(uuid, uuid)),
  reflectedId: v.optional(uuid),
  /** The user left with something unsaved. */
  ended: v.optional(v.boolean()),
});

/** Where the user is in a check-in. What they write is in the journal or in drafts, never here. */
export type CheckInPlace = v.InferOutput<typeof placeSchema>;

const PLACE = deviceFact("check-in", placeSchema);

const useEndings = create(() => 0);

/** Hears Done and Skip, once everything that they save is saved. */
export const watchCheckInEnd = useEndings.subscribe;

export function keepPlace(place: CheckInPlace | undefined): void {
  void storeFact(PLACE, place);
}

export function beginCheckIn(assessmentId: string): void {
  keepPlace({ assessmentId, step: "line", lastId: lastFocus(currentJournal(), assessmentId)?.id });
}

export async function endCheckIn(place: CheckInPlace): Promise<void> {
  if (!place.assessmentId) return;
  keepPlace({ ...place, ended: true });
  await saveAllNow();
  const unsaved = unsavedIn(place);
  keepPlace(unsaved && { ...place, ...unsaved.at, ended: true });
  useEndings.setState((count) => count + 1);
}

export function holdsUnsaved(draft: Draft): boolean {
  const value = readDraft(draft);
  return value !== undefined && isUnsaved(draft, value);
}

/** Changes to the area's reflection if this check-in saved one, and otherwise a new one. */
export function reflectionDraft({ savedIds }: CheckInPlace, areaId: string): Draft {
  const draft = DRAFTS.reflection(savedIds?.[areaId] ?? areaId);
  return draft.exists?.(currentJournal()) ? draft : DRAFTS.reflection(areaId);
}

interface Part {
  draft: Draft;
  at: Pick<CheckInPlace, "step" | "areaId">;
}

/** The first thing that was entered in this check-in and is not in the journal. */
export function unsavedIn(place: CheckInPlace): Part | undefined {
  const { assessmentId = "", begunIds = [] } = place;
  const parts: Part[] = [
    { draft: DRAFTS.line(assessmentId), at: { step: "line" } },
    ...begunIds.map((areaId): Part => ({
      draft: reflectionDraft(place, areaId),
      at: { step: "reflection", areaId },
    })),
    { draft: DRAFTS.focus(assessmentId), at: { step: "focus" } },
  ];
  return parts.find(({ draft }) => holdsUnsaved(draft));
}

const OFFERED_FOR_DAYS = 7;

/** The latest assessment's check-in, if it was broken off lately or holds something unsaved. */
export function useUnfinishedCheckIn(): CheckInPlace | undefined {
  const latest = useLatestAssessment();
  const today = useToday();
  return useSyncExternalStore(watchJournalAndDrafts, () => {
    const place = readFact(PLACE);
    if (!latest || place?.assessmentId !== latest.id) return undefined;
    const isRecent = dayNumber(today) - dayNumber(dayOf(latest)) <= OFFERED_FOR_DAYS;
    return (isRecent && !place.ended) || (!isLaunching() && unsavedIn(place)) ? place : undefined;
  });
}
