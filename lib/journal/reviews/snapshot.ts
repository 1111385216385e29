import { areasInOrder } from "../areas/lookups";
import { latestAssessment } from "../assessment/lookups";
import { doneCount, goalMetOn, stepsByGoal } from "../compass/lookups";
import { dayOf, doneDayOf, yearOf } from "../dates";
import { wheelAsRated } from "../history/assessments";
import type { Assessment, Goal, Journal, Review } from "../schema";
import { chosenInOrder } from "../values/lookups";
import { assessmentsIn, stepsDoneIn, yearSourceOn } from "../year/by-year";
import { goalsThatMovedIn } from "../year/goals";
import { type ValueInYear, valuesAtEndOf } from "../year/value-years";

/** The two forms in which a review keeps the journal: links, and frozen copies. */
export type Snapshot = Required<Pick<Review, "snapshot" | "frozen">>;

interface Kept {
  covers: "allTime" | "year";
  assessment?: Assessment;
  goals: readonly { goal: Goal; active: boolean; doneSteps: number; metOn?: string }[];
  doneStepCount: number;
  values: readonly ValueInYear[];
}

function snapshotOf(journal: Journal, kept: Kept): Snapshot {
  const { covers, assessment, goals, doneStepCount, values } = kept;
  const slices = assessment ? wheelAsRated(areasInOrder(journal.lifeAreas), assessment) : [];
  return {
    snapshot: {
      ...(assessment && { assessmentId: assessment.id }),
      activeGoalIds: goals.flatMap(({ goal, active }) => (active ? goal.id : [])),
      doneStepCount,
      chosenValueIds: values.map(({ value }) => value.id),
    },
    frozen: {
      covers,
      ...(assessment && { assessedOn: dayOf(assessment) }),
      areas: slices.map(({ id, name, color, score }) => ({ id, name, color, score })),
      goals: goals.map(({ goal: { id, title }, doneSteps, metOn }) => {
        const steps = stepsByGoal(journal.steps).get(id)?.length ?? 0;
        return { id, title, doneSteps, steps, ...(metOn && { metOn }) };
      }),
      values: values.map(({ value: { id, word }, meaning = "" }) => ({ id, word, meaning })),
    },
  };
}

/** The journal as it is today. */
export function todaysSnapshot(journal: Journal, today: string): Snapshot {
  const steps = stepsByGoal(journal.steps);
  return snapshotOf(journal, {
    covers: "allTime",
    assessment: latestAssessment(journal, today),
    goals: journal.goals
      .filter(({ status }) => status === "active")
      .map((goal) => ({ goal, active: true, doneSteps: doneCount(steps.get(goal.id) ?? []) })),
    doneStepCount: doneCount(journal.steps),
    values: chosenInOrder(journal),
  });
}

/** Archiving has no date, so an archived goal counts only if something was done for it later. */
function wasActiveAtEndOf(year: number, goal: Goal, steps: Journal["steps"]): boolean {
  const isLater = (day?: string): boolean => day !== undefined && yearOf(day) > year;
  if (isLater(dayOf(goal))) return false;
  if (goal.status === "active") return true;
  const metOn = goalMetOn(goal, steps);
  if (metOn) return isLater(metOn);
  const own = stepsByGoal(steps).get(goal.id) ?? [];
  return own.some((step) => step.done && isLater(doneDayOf(step)));
}

/** One year: its last wheel, its steps, the goals that it met, moved or left open, and its values. */
export function yearSnapshot(journal: Journal, year: number, today: string): Snapshot {
  const source = yearSourceOn(journal, today);
  const moved = new Map(goalsThatMovedIn(source, year).map((each) => [each.goal, each]));
  return snapshotOf(journal, {
    covers: "year",
    assessment: assessmentsIn(source, year).at(-1)?.item,
    goals: [...new Set([...moved.keys(), ...journal.goals])].flatMap((goal) => {
      if (!goal) return [];
      const active = wasActiveAtEndOf(year, goal, journal.steps);
      const progress = moved.get(goal);
      if (!active && !progress) return [];
      return { goal, active, doneSteps: progress?.steps.length ?? 0, metOn: progress?.metOn };
    }),
    doneStepCount: stepsDoneIn(source, year).length,
    values: valuesAtEndOf(journal, year),
  });
}
