import * as v from "valibot";

import { plainDate, prose, timestamp, uuid } from "./fields";

export const note = v.object({
  id: uuid,
  text: prose,
  createdAt: timestamp,
  updatedAt: timestamp,
  localDate: v.optional(plainDate),
  /** Makes it a moment: a line on when this value showed. */
  valueId: v.optional(uuid),
});
