import { assessmentsInOrder, assessmentsSoFar } from "../assessment/lookups";
import { memoized } from "../collections";
import { dayOf } from "../dates";
import type { Assessment, Journal, LifeArea } from "../schema";
import { type PlaceInDay, placesInDay } from "./same-day";
import { meanScore } from "../wheel/scores";
import { type Slice, slicesOf } from "../wheel/slices";

/** An assessment with its place in time. */
export interface DatedAssessment extends Assessment {
  day: string;
  /** Only when an import has brought several for one day. */
  inDay?: PlaceInDay;
}

const datedInOrder = memoized((list: Journal["assessments"]): readonly DatedAssessment[] => {
  const inOrder = assessmentsInOrder(list);
  const places = placesInDay(inOrder);
  return inOrder.map((each) => ({ ...each, day: dayOf(each), inDay: places.get(each) }));
});

/** Oldest first. A store selector may return it. */
export function datedAssessments(
  journal: Pick<Journal, "assessments">,
): readonly DatedAssessment[] {
  return datedInOrder(journal.assessments);
}

/** Those to chart and compare: one dated ahead is among them only when they all are. */
export function upToLatest(
  journal: Pick<Journal, "assessments">,
  today: string,
): readonly DatedAssessment[] {
  const all = datedAssessments(journal);
  const { length } = assessmentsSoFar(journal.assessments, today);
  return length === 0 || length === all.length ? all : all.slice(0, length);
}

/** A wheel from the past has the areas that were rated, whichever are active now. */
export function wheelAsRated(areas: readonly LifeArea[], { scores }: Assessment): Slice[] {
  return slicesOf(
    areas.filter(({ id }) => id in scores),
    scores,
  );
}

export function averageOf(areas: readonly LifeArea[], { scores }: Assessment): number | undefined {
  return meanScore(areas.flatMap(({ id }) => scores[id] ?? []));
}
