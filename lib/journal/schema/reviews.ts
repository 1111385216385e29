import * as v from "valibot";

import {
  byId,
  colour,
  oneOf,
  plainDate,
  prose,
  score,
  timestamp,
  uuid,
  wholeNumber,
} from "./fields";

export const review = v.object({
  id: uuid,
  createdAt: timestamp,
  localDate: v.optional(plainDate),
  comment: prose,
  snapshot: v.object({
    assessmentId: v.optional(uuid),
    activeGoalIds: v.array(uuid),
    doneStepCount: wholeNumber(0),
    chosenValueIds: v.array(uuid),
  }),
  /** What the review showed when it was saved, so that later edits do not rewrite it. */
  frozen: v.optional(
    v.object({
      /** Whose steps and goals it holds: all time's, or the closed year's. 1.0.0 stored neither. */
      covers: v.optional(oneOf(["allTime", "year"])),
      assessedOn: v.optional(plainDate),
      areas: v.array(v.object({ id: uuid, name: prose, color: colour, score: v.optional(score) })),
      goals: v.array(
        v.object({
          id: uuid,
          title: prose,
          doneSteps: wholeNumber(0),
          steps: wholeNumber(0),
          metOn: v.optional(plainDate),
        }),
      ),
      values: v.array(v.object({ id: uuid, word: prose, meaning: prose })),
    }),
  ),
  /** Present on the review that closes a year. */
  yearEnd: v.optional(
    v.object({
      year: wholeNumber(0),
      keep: prose,
      letGo: prose,
      focus: prose,
      /** The scores hoped for in the year after, by the area's id. */
      hoped: v.optional(byId(score)),
    }),
  ),
});
