import type { Assessment, LifeArea } from "./schema";
import { type FigureText, scoreText } from "./scores";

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

/** "Wheel: Health 8.3, Career 6, Spirit not rated". */
export function describeWheel(slices: readonly Slice[], show: FigureText = scoreText): string {
  return `Wheel: ${slices.map(({ name, score }) => `${name} ${show(score)}`).join(", ")}`;
}
