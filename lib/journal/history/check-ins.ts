import { assessmentsInOrder } from "../assessment/lookups";
import { groupedBy, memoized } from "../collections";
import { dayOf, inDateOrder } from "../dates";
import type { Assessment, Journal, LifeArea, Reflection } from "../schema";
import { type PlaceInDay, placesInDay } from "./same-day";
import { meanScore } from "../wheel/scores";

/** An assessment with its place in time. */
export interface CheckIn extends Assessment {
  day: string;
  /** Only when an import has brought several for one day. */
  inDay?: PlaceInDay;
}

export const MODE_NAMES = { slider: "sliders", questions: "questions" } as const;

const datedInOrder = memoized((list: Journal["assessments"]): readonly CheckIn[] => {
  const inOrder = assessmentsInOrder(list);
  const places = placesInDay(inOrder);
  return inOrder.map((each) => ({ ...each, day: dayOf(each), inDay: places.get(each) }));
});

/** Oldest first. A store selector may return it. */
export function checkInsOf(journal: Pick<Journal, "assessments">): readonly CheckIn[] {
  return datedInOrder(journal.assessments);
}

export function areasRatedIn(areas: readonly LifeArea[], { scores }: Assessment): LifeArea[] {
  return areas.filter(({ id }) => id in scores);
}

export function averageOf(areas: readonly LifeArea[], { scores }: Assessment): number | undefined {
  return meanScore(areas.flatMap(({ id }) => scores[id] ?? []));
}

/** Under their assessment's id, or else under their day. */
const reflectionsByOccasion = memoized((assessments: Journal["assessments"]) => {
  const known = new Set(assessments.map(({ id }) => id));
  return memoized((reflections: Journal["reflections"]) =>
    groupedBy(reflections, (each) =>
      each.assessmentId && known.has(each.assessmentId) ? each.assessmentId : dayOf(each),
    ),
  );
});

/** Those linked to it, and those of its day that have no assessment of their own. Oldest first. */
export function reflectionsWith(
  { assessments, reflections }: Pick<Journal, "assessments" | "reflections">,
  { id, day }: CheckIn,
): Reflection[] {
  const groups = reflectionsByOccasion(assessments)(reflections);
  return inDateOrder([id, day].flatMap((key) => groups.get(key) ?? []));
}
