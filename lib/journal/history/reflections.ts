import { assessmentsInOrder } from "../assessment/lookups";
import { groupedBy, memoized } from "../collections";
import { dayOf, inDateOrder } from "../dates";
import type { Assessment, Journal, Reflection } from "../schema";

const indexed = memoized((assessments: Journal["assessments"]) => ({
  byId: new Map<string | undefined, Assessment>(assessments.map((each) => [each.id, each])),
  byDay: groupedBy(assessmentsInOrder(assessments), dayOf),
}));

/** The assessment of the reflection's own day if there is one, or else the one it is linked to. */
export function assessmentOfReflection(
  assessments: Journal["assessments"],
  reflection: Reflection,
): Assessment | undefined {
  const { byId, byDay } = indexed(assessments);
  const linked = byId.get(reflection.assessmentId);
  const sameDay = byDay.get(dayOf(reflection));
  return !sameDay || (linked && sameDay.includes(linked)) ? linked : sameDay.at(-1);
}

const byAssessment = memoized((assessments: Journal["assessments"]) =>
  memoized((reflections: Journal["reflections"]) =>
    groupedBy(reflections, (each) => assessmentOfReflection(assessments, each)?.id),
  ),
);

/** The reflections that belong with an assessment, oldest first. */
export function reflectionsWith(
  { assessments, reflections }: Pick<Journal, "assessments" | "reflections">,
  assessmentId: string,
): Reflection[] {
  return inDateOrder(byAssessment(assessments)(reflections).get(assessmentId) ?? []);
}
