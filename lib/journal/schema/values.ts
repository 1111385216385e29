import * as v from "valibot";

import {
  flag,
  oneOf,
  plainDate,
  prose,
  requiredText,
  TEXT_LIMITS,
  timestamp,
  uuid,
  wholeNumber,
} from "./fields";

const meaningFields = {
  meaning: prose,
  inDailyLife: prose,
  writtenOn: v.optional(plainDate),
  /** The last change, which tells whether the next is in the same sitting. */
  writtenAt: v.optional(timestamp),
};

export const value = v.object({
  id: uuid,
  word: requiredText(TEXT_LIMITS.valueWord),
  custom: flag,
  shortlisted: v.optional(flag),
  /** A removed custom word that has a past. */
  hidden: v.optional(flag),
  /** Earlier wordings, oldest first. The present one is on the chosen value. */
  pastMeanings: v.optional(v.array(v.object(meaningFields))),
  /** The spells during which it was chosen, oldest first. */
  spells: v.optional(
    v.array(v.object({ chosenOn: v.optional(plainDate), letGoOn: v.optional(plainDate) })),
  ),
});

export const chosenValue = v.object({ valueId: uuid, rank: wholeNumber(0), ...meaningFields });

export const matrixCell = v.object({ valueId: uuid, areaId: uuid, mark: oneOf([-1, 0, 1]) });
