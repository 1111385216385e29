import { haptic } from "@/lib/device/haptics";
import {
  type AssessmentDraft,
  assessmentDraftSchema,
  BLANK_DRAFT,
  isUnderWay,
  mostRecentScores,
  sliderScore,
  withSlider,
} from "@/lib/journal/assessment/draft";
import { latestAssessment } from "@/lib/journal/assessment/lookups";
import { saveAssessment } from "@/lib/journal/assessment/save";
import { type Standing, standingOf } from "@/lib/journal/assessment/standing";
import { localDateAt } from "@/lib/journal/dates";
import { allows } from "@/lib/journal/pro/plans";
import { begunText } from "@/lib/language/assessment";

import { apply } from "./apply";
import { commitSlot, draftSlot, readSlot, useSlotPart, writeSlot } from "./drafts";
import { useJournal } from "./journal-store";
import { ask, showMessage } from "./prompts";
import { useToday } from "./surroundings";

const DRAFT = draftSlot("assessment", assessmentDraftSchema);

export function useStanding(): Standing {
  return standingOf({
    assessments: useJournal((journal) => journal.assessments),
    lifeAreas: useJournal((journal) => journal.lifeAreas),
    settings: useJournal((journal) => journal.settings),
  });
}

export function useRecentScores(): ReturnType<typeof mostRecentScores> {
  return useJournal((journal) => mostRecentScores(journal.assessments));
}

/** The previous scores to mark while rating. Without Pro, none from before the latest assessment. */
export function usePreviousScores(): ReturnType<typeof mostRecentScores> | undefined {
  return useJournal((journal) =>
    allows(journal.settings, "history")
      ? mostRecentScores(journal.assessments)
      : latestAssessment(journal)?.scores,
  );
}

export function useAssessmentDraft<Part>(select: (draft: AssessmentDraft) => Part): Part {
  return useSlotPart(DRAFT, (draft) => select(draft ?? BLANK_DRAFT));
}

/** The date on which the draft was begun, unless that is today. */
export function useDraftBegun(): string | undefined {
  const today = useToday();
  return useAssessmentDraft((draft) => begunText(draft, today));
}

/** Where one area's slider and wedge stand. Rating another area re-renders neither. */
export function useDraftScore(areaId: string): number {
  const recent = useRecentScores();
  return useAssessmentDraft((draft) => sliderScore(draft, areaId, recent));
}

export function changeDraft(change: (draft: AssessmentDraft) => AssessmentDraft): void {
  const draft = change(readSlot(DRAFT) ?? BLANK_DRAFT);
  const begins = !draft.begunOn && isUnderWay(draft);
  writeSlot(DRAFT, begins ? { ...draft, begunOn: localDateAt(new Date()) } : draft);
}

/** What the wheel and the sliders both do, which is what makes them one draft. */
export function rateArea(areaId: string, score: number): void {
  haptic("tick");
  changeDraft((draft) => withSlider(draft, areaId, score));
}

export function startAgain(): void {
  const before = readSlot(DRAFT) ?? BLANK_DRAFT;
  void commitSlot(DRAFT, { ...BLANK_DRAFT, mode: before.mode });
  showMessage("Started again.", { label: "Undo", onPress: () => writeSlot(DRAFT, before) });
}

/** Saves the draft, asking first if that replaces today's assessment. A failure keeps the draft. */
export async function saveDraft(): Promise<boolean> {
  const draft = readSlot(DRAFT) ?? BLANK_DRAFT;
  let outcome = await apply(saveAssessment, { draft });
  if (outcome.needsAnswer) {
    const replace = await ask({
      title: "Replace today's assessment?",
      message: "One assessment is kept for each day. Today's reflections stay as they are.",
      action: "Replace",
    });
    if (replace) outcome = await apply(saveAssessment, { draft, replace });
  }
  if (outcome.saved) void commitSlot(DRAFT, undefined);
  return outcome.saved;
}
