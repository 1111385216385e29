import * as v from "valibot";

import {
  doneFields,
  flag,
  oneOf,
  plainDate,
  requiredText,
  TEXT_LIMITS,
  textUpTo,
  timestamp,
  uuid,
  wholeNumber,
} from "./fields";

export const affirmation = v.object({
  id: uuid,
  text: textUpTo(TEXT_LIMITS.affirmation),
  useInBreathing: flag,
  createdAt: timestamp,
});

export const anchor = v.object({
  id: uuid,
  kind: oneOf(["people", "places", "activities"]),
  text: textUpTo(TEXT_LIMITS.anchor),
});

export const goal = v.object({
  id: uuid,
  title: requiredText(TEXT_LIMITS.goalTitle),
  horizon: oneOf([1, 3, 5]),
  areaId: v.optional(uuid),
  valueIds: v.array(uuid),
  targetDate: v.optional(plainDate),
  status: oneOf(["active", "done", "archived"]),
  createdAt: timestamp,
  localDate: v.optional(plainDate),
  /** The reflection that it was made from. */
  reflectionId: v.optional(uuid),
  ...doneFields,
  /** How it stood when a new step reopened it, so that deleting that step completes it again. */
  doneBefore: v.optional(v.object({ ...doneFields, untickedStepIds: v.array(uuid) })),
});

export const step = v.object({
  id: uuid,
  goalId: uuid,
  text: requiredText(TEXT_LIMITS.step),
  done: flag,
  order: wholeNumber(0),
  ...doneFields,
});
