import { assessmentsInOrder, latestAssessment } from "../assessment/lookups";
import { compareDone } from "../compass/lookups";
import { compareInstants, dayNumber, dayOf, doneDayOf, type LocalTime } from "../dates";
import type { Assessment, Focus, Journal, Step } from "../schema";
import { meanScore } from "../wheel/scores";

type Assessments = Pick<Journal, "assessments">;

export type Focused = Assessment & { focus: Focus };

/** How long an unanswered focus outlasts check-ins that chose none: two months. */
const HELD_FOR_DAYS = 62;

export function hasFocus(assessment: Assessment | undefined): assessment is Focused {
  return assessment?.focus !== undefined;
}

export function assessmentBefore({ assessments }: Assessments, id: string): Assessment | undefined {
  const ordered = assessmentsInOrder(assessments);
  return ordered[ordered.findLastIndex((each) => each.id === id) - 1];
}

/** An assessment's own focus, or else a recent one of which the user has not said how it went. */
function focusHeldAt(journal: Assessments, at: Assessment | undefined): Focused | undefined {
  if (!at || hasFocus(at)) return at;
  const ordered = assessmentsInOrder(journal.assessments);
  const earlier = ordered.slice(0, ordered.lastIndexOf(at)).findLast(hasFocus);
  if (!earlier || earlier.focus.outcome) return undefined;
  return dayNumber(dayOf(at)) - dayNumber(dayOf(earlier)) <= HELD_FOR_DAYS ? earlier : undefined;
}

/** The assessment that holds the focus which the user has now. */
export function presentFocus(journal: Assessments, today: string): Focused | undefined {
  return focusHeldAt(journal, latestAssessment(journal, today));
}

/** The assessment that holds the focus which the user had until this one. */
export function lastFocus(journal: Assessments, id: string): Focused | undefined {
  return focusHeldAt(journal, assessmentBefore(journal, id));
}

/** The goals' steps that were ticked after one moment and by the end of a day, newest first. */
export function stepsDoneBetween(
  steps: Journal["steps"],
  since: LocalTime,
  lastDay: string,
): Step[] {
  const isBetween = (step: Step): boolean => {
    const day = step.done && doneDayOf(step);
    if (!day || day < since.localDate || day > lastDay) return false;
    return day > since.localDate || compareInstants(step.doneAt ?? since.at, since.at) > 0;
  };
  return steps.filter(isBetween).sort((a, b) => compareDone(b, a));
}

/** An average of 3 or less, as it is shown. Such a month is met gently. */
export function isHardMonth({ scores }: Pick<Assessment, "scores">): boolean {
  return (meanScore(Object.values(scores)) ?? Infinity) <= 3;
}
