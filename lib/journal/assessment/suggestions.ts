import { changeIn, figuresOf } from "../wheel/figures";
import type { Slice } from "../wheel/slices";

export interface Suggestion {
  id: string;
  name: string;
  reason: "lowest" | "movedMost";
}

/**
 * Where to start reflecting: the lowest area, then the one that moved most. Ties go by wheel order,
 * and a level wheel has no lowest.
 */
export function suggestedAreas(slices: readonly Slice[]): Suggestion[] {
  const figures = figuresOf(slices);
  const lowest = figures?.spread ? slices.find(({ score }) => score === figures.lowest) : undefined;
  const moves = slices.map((slice) => Math.abs(changeIn(slice) ?? 0));
  const moved = slices.find((_, at) => moves[at] && moves[at] === Math.max(...moves));
  const suggestions: Suggestion[] = [];
  if (lowest) suggestions.push({ id: lowest.id, name: lowest.name, reason: "lowest" });
  if (moved && moved !== lowest)
    suggestions.push({ id: moved.id, name: moved.name, reason: "movedMost" });
  return suggestions;
}
