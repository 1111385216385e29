import { assessmentsSoFar, latestAssessment } from "./lookups";
import { activeAreas } from "../areas/lookups";
import { inactiveAreas } from "../areas/rules";
import { allows } from "../pro/plans";
import type { Assessment, Journal } from "../schema";
import { type Slice, slicesOf } from "../wheel/slices";

export interface LatestWheel {
  latest?: Assessment;
  /** Only with Pro, since nothing else may show an older assessment's scores. */
  previous?: Assessment;
  /** The active areas. `earlier` is the score in `previous`. */
  slices: Slice[];
}

export function latestWheel(
  journal: Pick<Journal, "assessments" | "lifeAreas" | "settings">,
  today: string,
): LatestWheel {
  const latest = latestAssessment(journal, today);
  const previous = allows(journal.settings, "history")
    ? assessmentsSoFar(journal.assessments, today).at(-2)
    : undefined;
  const slices = slicesOf(activeAreas(journal), latest?.scores, previous?.scores);
  return { latest, previous, slices };
}

/** The areas that have left the wheel, if the latest assessment rated them or they have reflections. */
export function slicesOffTheWheel(
  journal: Pick<Journal, "assessments" | "lifeAreas" | "reflections" | "settings">,
  today: string,
): Slice[] {
  return slicesOf(inactiveAreas(journal), latestAssessment(journal, today)?.scores).filter(
    ({ id, score }) =>
      score !== undefined || journal.reflections.some(({ areaId }) => areaId === id),
  );
}
