import { figureOrDash, type FigureText } from "./scores";
import { figurePlace, type Point } from "./wheel-geometry";

/** A figure is set in a monospaced face of this size, on the screen and on paper. */
export const FIGURE_SIZE = 13;
const DIGIT_WIDTH = 0.6 * FIGURE_SIZE;

interface ScoredWedge {
  index: number;
  count: number;
  radius: number;
  score: number | undefined;
}

/** What stands on a wedge, and where. */
export function figureOn(
  { index, count, radius, score }: ScoredWedge,
  show?: FigureText,
): Point & { text: string; inside: boolean } {
  const text = figureOrDash(score, show);
  return { text, ...figurePlace(index, count, radius, score ?? 0, text.length * DIGIT_WIDTH) };
}
