import * as v from "valibot";

import { flag, plainDate, prose, timestamp, uuid, wholeNumber } from "./fields";

export const BODY_SPOTS = ["head", "throat", "chest", "stomach", "shoulders", "none"] as const;

export const reflection = v.object({
  id: uuid,
  areaId: uuid,
  assessmentId: v.optional(uuid),
  goingWell: prose,
  toChange: prose,
  bodySpots: v.array(prose),
  feeling: prose,
  intensity: wholeNumber(1, 5),
  checkInSkipped: v.optional(flag),
  createdAt: timestamp,
  localDate: v.optional(plainDate),
});
