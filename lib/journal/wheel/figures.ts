import { meanScore, scoreChange } from "./scores";
import type { Slice } from "./slices";

export function changeIn({ score, earlier }: Pick<Slice, "score" | "earlier">): number | undefined {
  return score === undefined || earlier === undefined ? undefined : scoreChange(earlier, score);
}

interface WheelFigures {
  average: number;
  highest: number;
  lowest: number;
  spread: number;
  /** Only when both assessments rated every area in the average, so like is set against like. */
  averageChange?: number;
}

export function figuresOf(slices: readonly Slice[]): WheelFigures | undefined {
  const rated = slices.filter((slice) => slice.score !== undefined);
  const scores = rated.flatMap((slice) => slice.score ?? []);
  const average = meanScore(scores);
  if (average === undefined) return undefined;
  const earlier = rated.flatMap((slice) => slice.earlier ?? []);
  const before = earlier.length === scores.length ? meanScore(earlier) : undefined;
  const highest = Math.max(...scores);
  const lowest = Math.min(...scores);
  const averageChange = changeIn({ score: average, earlier: before });
  return { average, highest, lowest, spread: scoreChange(lowest, highest), averageChange };
}
