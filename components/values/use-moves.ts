import { haptic } from "@/lib/device/haptics";
import { type Move, movesSchema } from "@/lib/journal/values/card-sort";
import {
  commitSlot,
  draftSlot,
  readSlot,
  useSlot,
  useSlotPart,
  writeSlot,
} from "@/lib/state/drafts";

const SLOT = draftSlot("help-me-choose", movesSchema);
const NONE: readonly Move[] = [];

/** The moves made in "Help me choose". They are a draft, and touch nothing in the journal. */
export function useMoves(): readonly Move[] {
  return useSlot(SLOT) ?? NONE;
}

export function useSortUnderWay(): boolean {
  return useSlotPart(SLOT, (moves) => Boolean(moves?.length));
}

export function makeMove(move: Move): void {
  haptic("tick");
  writeSlot(SLOT, [...(readSlot(SLOT) ?? []), move]);
}

export function undoMove(): void {
  writeSlot(SLOT, readSlot(SLOT)?.slice(0, -1) ?? []);
}

export function clearMoves(): Promise<void> {
  return commitSlot(SLOT, undefined);
}
