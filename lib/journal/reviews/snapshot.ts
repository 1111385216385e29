import { activeAreas } from "../areas/lookups";
import { latestAssessment } from "../assessment/lookups";
import { stepsByGoal } from "../compass/lookups";
import { dayOf } from "../dates";
import type { Journal, Review } from "../schema";
import { heldValues } from "../values/lookups";

/** The journal as it stands, in the two forms that a saved review keeps: links and frozen copies. */
export function reviewSnapshot(journal: Journal): Required<Pick<Review, "snapshot" | "frozen">> {
  const assessment = latestAssessment(journal);
  const goals = journal.goals.filter((goal) => goal.status === "active");
  const values = heldValues(journal);
  return {
    snapshot: {
      ...(assessment && { assessmentId: assessment.id }),
      activeGoalIds: goals.map((goal) => goal.id),
      doneStepCount: journal.steps.filter((step) => step.done).length,
      chosenValueIds: values.map((held) => held.valueId),
    },
    frozen: {
      ...(assessment && { assessedOn: dayOf(assessment) }),
      areas: assessment
        ? activeAreas(journal).map(({ id, name, color }) => ({
            id,
            name,
            color,
            ...(id in assessment.scores && { score: assessment.scores[id] }),
          }))
        : [],
      goals: goals.map(({ id, title }) => {
        const steps = stepsByGoal(journal.steps).get(id) ?? [];
        const doneSteps = steps.filter((step) => step.done).length;
        return { id, title, doneSteps, steps: steps.length };
      }),
      values: values.map(({ value, meaning }) => ({ id: value.id, word: value.word, meaning })),
    },
  };
}
