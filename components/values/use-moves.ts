import { haptic } from "@/lib/device/haptics";
import { type Move, movesFromStore, movesToStore } from "@/lib/journal/values/moves";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { readDraft, writeDraft } from "@/lib/state/drafts/draft";
import { useDraftPart } from "@/lib/state/drafts/use-draft";
import { currentJournal, useJournal } from "@/lib/state/journal-store";

const DRAFT = DRAFTS.helpMeChoose();

/** The moves made in "Help me choose". They are a draft, and touch nothing in the journal. */
export function useMoves(): readonly Move[] {
  const journal = useJournal((whole) => whole);
  return movesFromStore(journal, useDraftPart(DRAFT, (moves) => moves) ?? []);
}

export function useSortUnderWay(): boolean {
  return useDraftPart(DRAFT, (moves) => Boolean(moves?.length));
}

export function makeMove(move: Move): void {
  haptic("tick");
  writeDraft(DRAFT, movesToStore(currentJournal(), [...(readDraft(DRAFT) ?? []), move]));
}

export function undoMove(): void {
  writeDraft(DRAFT, readDraft(DRAFT)?.slice(0, -1) ?? []);
}
