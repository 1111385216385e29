import { figurePlace, type Point } from "./geometry";

/** A figure is set in a monospaced face of this size, on the screen and on paper. */
export const FIGURE_SIZE = 13;
const DIGIT_WIDTH = 0.6 * FIGURE_SIZE;

interface ScoredWedge {
  index: number;
  count: number;
  radius: number;
  score: number | undefined;
  earlier?: number;
}

/** Where a wedge's figure stands. */
export function figureOn(
  { index, count, radius, score, earlier }: ScoredWedge,
  text: string,
): Point & { inside: boolean } {
  return figurePlace(index, count, radius, score ?? 0, text.length * DIGIT_WIDTH, earlier);
}
