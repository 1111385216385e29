import { compareText, doneDayOf, inDateOrder } from "./dates";
import { allows } from "./plans";
import { groupedBy, remembered } from "./remembered";
import type { Assessment, ChosenValue, Goal, Journal, LifeArea, Value } from "./schema";

// The questions that several features ask of a journal. Each result keeps its identity until its
// collection changes, so a store selector may return it.

export const areasInOrder = remembered((areas: Journal["lifeAreas"]) =>
  [...areas].sort((a, b) => a.order - b.order),
);

const flaggedActive = remembered((areas: Journal["lifeAreas"]) =>
  areasInOrder(areas).filter((area) => area.active),
);

const defaultsOnly = remembered((areas: Journal["lifeAreas"]) =>
  areasInOrder(areas).filter((area) => area.isDefault),
);

/** The areas to rate, in wheel order. Without Pro: the default eight, whatever their flags say. */
export function activeAreas(journal: Pick<Journal, "lifeAreas" | "settings">): readonly LifeArea[] {
  const own = allows(journal.settings, "areas") ? flaggedActive(journal.lifeAreas) : [];
  return own.length > 0 ? own : defaultsOnly(journal.lifeAreas);
}

/** Oldest first. */
export const assessmentsInOrder = remembered((list: Journal["assessments"]) => inDateOrder(list));

export function latestAssessment(journal: Pick<Journal, "assessments">): Assessment | undefined {
  return assessmentsInOrder(journal.assessments).at(-1);
}

/** Each area's reflections, oldest first. */
export const reflectionsByArea = remembered((list: Journal["reflections"]) =>
  groupedBy(inDateOrder(list), (reflection) => reflection.areaId),
);

/** Each goal's steps, in their order. */
export const stepsByGoal = remembered((steps: Journal["steps"]) => {
  const groups = groupedBy(steps, (step) => step.goalId);
  for (const group of groups.values()) group.sort((a, b) => a.order - b.order);
  return groups;
});

/** The day a goal was met. A done goal with no date of its own takes its last step's. */
export function goalMetOn(goal: Goal, steps: Journal["steps"]): string | undefined {
  if (goal.status === "active") return undefined;
  const own = doneDayOf(goal);
  if (own || goal.status !== "done") return own;
  const days = (stepsByGoal(steps).get(goal.id) ?? []).flatMap((step) =>
    step.done ? (doneDayOf(step) ?? []) : [],
  );
  return days.sort(compareText).at(-1);
}

export interface HeldValue extends ChosenValue {
  value: Value;
}

const joinedToWords = remembered((chosen: Journal["chosenValues"]) =>
  remembered((values: Journal["values"]): readonly HeldValue[] =>
    [...chosen]
      .sort((a, b) => a.rank - b.rank)
      .flatMap((choice) => {
        const value = values.find(({ id }) => id === choice.valueId);
        return value ? { ...choice, value } : [];
      }),
  ),
);

/** The chosen values with their words, in rank order. */
export function heldValues(
  journal: Pick<Journal, "chosenValues" | "values">,
): readonly HeldValue[] {
  return joinedToWords(journal.chosenValues)(journal.values);
}
