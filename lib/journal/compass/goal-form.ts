import * as v from "valibot";

import { activeAreas } from "../areas/lookups";
import { assessmentById } from "../assessment/lookups";
import { PLANS } from "../pro/plans";
import type { Goal, Journal, LifeArea, Value } from "../schema";
import { goal } from "../schema/compass";
import { fitsLimit, TEXT_LIMITS } from "../schema/fields";
import { hasVisibleText } from "../text/matching";
import { oneLine } from "../text/one-line";
import { shortLine } from "../text/short-line";
import { chosenInOrder } from "../values/lookups";

const { horizon, areaId, valueIds, targetDate } = goal.entries;

export const goalFormSchema = v.object({
  title: v.string(),
  horizon,
  areaId,
  valueIds,
  targetDate,
});

export type GoalDetails = v.InferOutput<typeof goalFormSchema>;

/** What a link says that a new goal grows from: a horizon, or the id of a record. */
export type GoalSource = Partial<
  Record<"horizon" | "reflection" | "focus" | "area" | "value", string>
>;

/** The horizon that a link names, if it names one. */
export function horizonFrom(param: string | undefined): Goal["horizon"] | undefined {
  return PLANS.pro.horizons.find((years) => String(years) === param);
}

export function canSaveGoal({ title }: GoalDetails): boolean {
  return hasVisibleText(title) && fitsLimit(title, TEXT_LIMITS.goalTitle);
}

interface NewGoal {
  details: GoalDetails;
  /** The reflection, area or value that it grows from, or the assessment whose focus it is. */
  sourceId?: string;
  reflectionId?: string;
  focusOf?: string;
  /** The whole of what the user wanted, if the title has room for only its start. */
  shortenedFrom?: string;
}

/** What a new goal's form opens with. A record that is gone is skipped. */
export function newGoalFrom(
  journal: Pick<Journal, "assessments" | "reflections" | "lifeAreas" | "values" | "chosenValues">,
  source: GoalSource,
): NewGoal {
  const reflection = source.reflection
    ? journal.reflections.findLast(({ id }) => id === source.reflection)
    : undefined;
  const focus = assessmentById(journal, source.focus)?.focus;
  const focusOf = focus && source.focus;
  const wantedAreaId = (reflection ?? focus)?.areaId ?? source.area;
  const area = journal.lifeAreas.find(({ id }) => id === wantedAreaId);
  const value = chosenInOrder(journal).find(({ valueId }) => valueId === source.value);
  const toChange = reflection?.toChange ?? focus?.want ?? "";
  const title = shortLine(toChange, TEXT_LIMITS.goalTitle);
  return {
    details: {
      title,
      horizon: horizonFrom(source.horizon) ?? 1,
      areaId: area?.id,
      valueIds: value ? [value.valueId] : [],
    },
    sourceId: reflection?.id ?? focusOf ?? area?.id ?? value?.valueId,
    reflectionId: reflection?.id,
    focusOf,
    shortenedFrom: title === oneLine(toChange) ? undefined : toChange,
  };
}

/** The active areas, and any that these forms link to though it has left the wheel. */
export function areasToLink(
  journal: Pick<Journal, "lifeAreas" | "settings">,
  forms: readonly GoalDetails[],
): LifeArea[] {
  const linked = journal.lifeAreas.filter(({ id }) => forms.some((form) => form.areaId === id));
  return [...new Set([...activeAreas(journal), ...linked])];
}

/** The chosen values, and any that these forms link to though it was let go. */
export function valuesToLink(
  journal: Pick<Journal, "values" | "chosenValues">,
  forms: readonly GoalDetails[],
): Value[] {
  const linked = journal.values.filter(({ id }) =>
    forms.some((form) => form.valueIds.includes(id)),
  );
  return [...new Set([...chosenInOrder(journal).map(({ value }) => value), ...linked])];
}
