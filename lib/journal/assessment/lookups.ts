import { memoized } from "../collections";
import { dayNumber, dayOf, inDateOrder } from "../dates";
import { allows } from "../pro/plans";
import type { Assessment, Journal } from "../schema";

type Assessments = Journal["assessments"];

/** Oldest first. They are nearly always stored so, and every autosave of a line makes a new list. */
export const assessmentsInOrder = memoized((list: Assessments) => {
  let lastDay = "";
  for (const { localDate = "" } of list) {
    if (localDate <= lastDay) return inDateOrder(list);
    lastDay = localDate;
  }
  return list.slice();
});

export function assessmentById(
  { assessments }: Pick<Journal, "assessments">,
  id: string | undefined,
): Assessment | undefined {
  return id === undefined ? undefined : assessments.findLast((each) => each.id === id);
}

/** Dated by a clock that was wrong, then or now. Tomorrow counts as today, as after flying west. */
export function isAhead(assessment: Assessment, today: string): boolean {
  const day = dayOf(assessment);
  return day > today && dayNumber(day) - dayNumber(today) > 1;
}

/** Oldest first, without those dated ahead. */
export function assessmentsSoFar(list: Assessments, today: string): Assessments {
  const ordered = assessmentsInOrder(list);
  const count = ordered.findLastIndex((assessment) => !isAhead(assessment, today)) + 1;
  return count === ordered.length ? ordered : ordered.slice(0, count);
}

/** One dated ahead is the latest only when they all are. */
export function latestAssessment(
  journal: Pick<Journal, "assessments">,
  today: string,
): Assessment | undefined {
  const ordered = assessmentsInOrder(journal.assessments);
  return ordered.findLast((assessment) => !isAhead(assessment, today)) ?? ordered.at(-1);
}

/** Today's includes one dated tomorrow. A backup may hold two on a day: the later one counts. */
export function assessmentOfDay(
  assessments: Assessments,
  date: string,
  today: string,
): Assessment | undefined {
  return assessmentsSoFar(assessments, today).findLast((assessment) =>
    date === today ? dayOf(assessment) >= today : dayOf(assessment) === date,
  );
}

/** Whether its scores may be shown and corrected. Without Pro, only the latest's may. */
export function mayOpenAssessment(
  journal: Pick<Journal, "assessments" | "settings">,
  id: string,
  today: string,
): boolean {
  return allows(journal.settings, "history") || latestAssessment(journal, today)?.id === id;
}
