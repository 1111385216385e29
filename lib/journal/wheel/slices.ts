import type { Assessment, LifeArea } from "../schema";

/** One wedge of a wheel. No score means "not rated", which is never drawn as 0. */
export interface Slice {
  id: string;
  name: string;
  color: string;
  score?: number;
  /** Drawn as a dashed arc. */
  earlier?: number;
}

export function slicesOf(
  areas: readonly Pick<LifeArea, "id" | "name" | "color">[],
  scores: Partial<Assessment["scores"]> = {},
  earlier: Partial<Assessment["scores"]> = {},
): Slice[] {
  return areas.map(({ id, name, color }) => ({
    id,
    name,
    color,
    score: scores[id],
    earlier: earlier[id],
  }));
}
