import type { Assessment, Journal, Reflection } from "@/lib/journal/schema";

import { assessmentOn, NEW_JOURNAL, testId } from "./journals";

export const HEALTH_ID = NEW_JOURNAL.lifeAreas[0]?.id ?? "";

/** About Health, on the assessment's own day. */
export function reflectionWith(
  { id, createdAt, localDate }: Assessment,
  number: number,
  fields: Partial<Reflection>,
): Reflection {
  const blank = { goingWell: "", toChange: "", bodySpots: [], feeling: "", intensity: 3 };
  return {
    id: testId(number),
    areaId: HEALTH_ID,
    assessmentId: id,
    createdAt,
    localDate,
    ...blank,
    ...fields,
  };
}

/** Its scores and its hope are figures that appear nowhere else. */
export const LOW: Assessment = {
  ...assessmentOn("2026-04-05", [3.3, 6.7]),
  line: "The hardest month",
  focus: { areaId: HEALTH_ID, want: "Ask for help", hopedScore: 5.8 },
};
export const LATEST: Assessment = {
  ...assessmentOn("2026-12-06", [9, 7]),
  line: "Back on my feet",
};

/** Health goes from 7.5 down to 3.3 and back to 9, with words at the last two. Without Pro. */
export const WAY_BACK: Journal = {
  ...NEW_JOURNAL,
  assessments: [assessmentOn("2024-06-01", [7.5, 4.2]), LOW, LATEST],
  reflections: [
    reflectionWith(LOW, 1, { toChange: "Sleep through one night" }),
    reflectionWith(LATEST, 2, { goingWell: "Sunday walks" }),
  ],
};
