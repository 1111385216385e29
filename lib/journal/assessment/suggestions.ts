import { changeIn, figuresOf } from "../wheel/figures";
import type { Slice } from "../wheel/slices";

export interface Suggestion {
  id: string;
  name: string;
  reason: "lowest" | "movedMost";
}

/** Where a reflection and a focus start. Ties go by wheel order. */
export function lowestArea(slices: readonly Slice[]): Slice | undefined {
  const lowest = figuresOf(slices)?.lowest;
  return slices.find(({ score }) => score === lowest);
}

/**
 * The areas most worth a thought: the lowest area, then the one that moved most. Ties go by wheel order,
 * and a level wheel has no lowest.
 */
export function suggestedAreas(slices: readonly Slice[]): Suggestion[] {
  const lowest = figuresOf(slices)?.spread ? lowestArea(slices) : undefined;
  const moves = slices.map((slice) => Math.abs(changeIn(slice) ?? 0));
  const moved = slices.find((_, at) => moves[at] && moves[at] === Math.max(...moves));
  const suggestions: Suggestion[] = [];
  if (lowest) suggestions.push({ id: lowest.id, name: lowest.name, reason: "lowest" });
  if (moved && moved !== lowest)
    suggestions.push({ id: moved.id, name: moved.name, reason: "movedMost" });
  return suggestions;
}
