import { dayOf, inDateOrder, yearOf } from "../dates";
import type { Journal, LifeArea, Reflection } from "../schema";
import type { Rating, YearFigures } from "./figures";
import { hasText } from "../schema/fields";
import { scoreChange } from "../wheel/scores";

/** An area's way from its first rating of the year to its last. */
export interface Move {
  area: LifeArea;
  first: Rating;
  last: Rating;
  change: number;
}

/** The largest rise, then the largest dip. Areas that tie are all there, in wheel order. */
export function largestMoves({ areas }: YearFigures): Move[] {
  const moves = areas.flatMap(({ area, ratings }) => {
    const [first, last] = [ratings[0], ratings.at(-1)];
    return first && last ? { area, first, last, change: scoreChange(first.score, last.score) } : [];
  });
  const changes = moves.map(({ change }) => change);
  const [rise, dip] = [Math.max(...changes), Math.min(...changes)];
  return [
    ...moves.filter(({ change }) => change > 0 && change === rise),
    ...moves.filter(({ change }) => change < 0 && change === dip),
  ];
}

/** The first and the last thing written about an area in a year, or the one, or nothing. */
export function wordsAbout(
  reflections: Journal["reflections"],
  areaId: string,
  year: number,
): Reflection[] {
  const written = inDateOrder(
    reflections
      .filter((each) => each.areaId === areaId && yearOf(dayOf(each)) === year)
      .filter(({ goingWell, toChange }) => hasText(goingWell) || hasText(toChange)),
  );
  return written.filter((_, at) => at === 0 || at === written.length - 1);
}
