import { dayOf, inDateOrder, yearOf } from "../dates";
import { methodForArea } from "../history/methods";
import type { Journal, LifeArea, Reflection } from "../schema";
import type { DatedScore, YearFigures } from "./figures";
import { hasText } from "../schema/fields";
import { scoreChange } from "../wheel/scores";

/** An area's way from its first score of the year to its last. */
export interface Move {
  area: LifeArea;
  first: DatedScore;
  last: DatedScore;
  change: number;
  /** One end was rated with a slider, and the other by questions. */
  methodsDiffer: boolean;
}

/** The largest rise, then the largest dip. Areas that tie are all there, in wheel order. */
export function largestMoves({ areas }: YearFigures, answers: Journal["questionAnswers"]): Move[] {
  const moves = areas.flatMap(({ area, scores }) => {
    const [first, last] = [scores[0], scores.at(-1)];
    if (!first || !last) return [];
    const [from, to] = [first, last].map((end) => methodForArea(answers, end.assessment, area.id));
    const change = scoreChange(first.score, last.score);
    return { area, first, last, change, methodsDiffer: from !== to };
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
