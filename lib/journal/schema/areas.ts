import * as v from "valibot";

import { colour, flag, prose, requiredText, TEXT_LIMITS, uuid, wholeNumber } from "./fields";

export const lifeArea = v.object({
  id: uuid,
  name: requiredText(TEXT_LIMITS.areaName),
  color: colour,
  order: wholeNumber(0),
  active: flag,
  isDefault: flag,
  /** "What a 10 looks like for me". */
  vision: v.optional(prose),
  /** The statements that a renamed default area keeps. */
  statementSet: v.optional(prose),
});
