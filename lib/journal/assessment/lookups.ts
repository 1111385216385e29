import { memoized } from "../collections";
import { inDateOrder } from "../dates";
import type { Assessment, Journal } from "../schema";

/** Oldest first. */
export const assessmentsInOrder = memoized((list: Journal["assessments"]) => inDateOrder(list));

export function latestAssessment(journal: Pick<Journal, "assessments">): Assessment | undefined {
  return assessmentsInOrder(journal.assessments).at(-1);
}
