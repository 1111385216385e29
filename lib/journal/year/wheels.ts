import { areasInOrder } from "../areas/lookups";
import type { Assessment, LifeArea, Review } from "../schema";
import { type MonthFigures, monthFigures, type YearFigures } from "./figures";
import { type Slice, slicesOf } from "../wheel/slices";

/**
 * The months that have a wheel. Each has every area of the year, so that wedges keep their places,
 * and the first month's scores as `earlier`.
 */
export function wheelFrames(figures: YearFigures): MonthFigures[] {
  const rated = monthFigures(figures).filter(({ slices }) => slices.length > 0);
  const first = rated[0]?.month ?? 1;
  return rated.map(({ month, ...frame }) => ({
    ...frame,
    month,
    slices: figures.areas.map(({ area: { id, name, color }, monthly }) => {
      const earlier = month === first ? undefined : monthly[first - 1];
      return { id, name, color, score: monthly[month - 1], earlier };
    }),
  }));
}

/** Each area's last score of the year, by its id. */
export function lastScores({ areas }: YearFigures): Partial<Assessment["scores"]> {
  return Object.fromEntries(areas.map(({ area, scores }) => [area.id, scores.at(-1)?.score]));
}

/** The areas that a closing review has a hope for. */
export function hopedWheel(lifeAreas: readonly LifeArea[], review?: Review): Slice[] {
  const hoped = review?.yearEnd?.hoped ?? {};
  return slicesOf(
    areasInOrder(lifeAreas).filter(({ id }) => id in hoped),
    hoped,
  );
}

/** A year's last scores, with what an earlier review hoped for as `earlier`. Empty with no hopes. */
export function hopesBeside(
  figures: YearFigures,
  lifeAreas: readonly LifeArea[],
  review?: Review,
): Slice[] {
  const [hoped, came] = [review?.yearEnd?.hoped ?? {}, lastScores(figures)];
  const shown = areasInOrder(lifeAreas).filter(({ id }) => id in hoped || id in came);
  return shown.some(({ id }) => id in hoped) ? slicesOf(shown, came, hoped) : [];
}
