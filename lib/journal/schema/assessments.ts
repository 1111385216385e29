import * as v from "valibot";

import {
  byId,
  doneFields,
  flag,
  oneOf,
  plainDate,
  prose,
  requiredText,
  score,
  TEXT_LIMITS,
  textUpTo,
  timestamp,
  uuid,
  wholeNumber,
} from "./fields";

export const OUTCOMES = ["happened", "partly", "notThisTime"] as const;

const focus = v.object({
  areaId: uuid,
  want: prose,
  hopedScore: v.optional(score),
  /** The focus's own step, which completes no goal. */
  step: v.optional(v.object({ text: requiredText(TEXT_LIMITS.step), done: flag, ...doneFields })),
  /** The goal that it was made into. */
  goalId: v.optional(uuid),
  outcome: v.optional(oneOf(OUTCOMES)),
});

export const assessment = v.object({
  id: uuid,
  createdAt: timestamp,
  localDate: v.optional(plainDate),
  /** When its scores were last given, if that was later on its own day. */
  ratedAt: v.optional(timestamp),
  mode: oneOf(["slider", "questions"]),
  scores: byId(score),
  /** The month in a line. */
  line: v.optional(textUpTo(TEXT_LIMITS.line)),
  focus: v.optional(focus),
  /** How closely each value was lived, by the value's id. */
  lived: v.optional(byId(wholeNumber(1, 5))),
});

export const questionAnswer = v.object({
  assessmentId: uuid,
  areaId: uuid,
  answers: v.pipe(v.array(wholeNumber(1, 5)), v.length(3)),
  /** Which statements were answered, so that a renamed area never shows others beside them. */
  statementSet: v.optional(prose),
});
