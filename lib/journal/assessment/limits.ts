import * as v from "valibot";

import type { Occasion } from "./form";
import { assessmentsSoFar, mayOpenAssessment } from "./lookups";
import { dayOf } from "../dates";
import { allows } from "../pro/plans";
import type { Journal } from "../schema";
import { plainDate } from "../schema/fields";

export const FIRST_DAY = "1970-01-01";

export function isRatableDay(date: string, today: string): boolean {
  return date === today || (v.is(plainDate, date) && date >= FIRST_DAY && date < today);
}

/** Without Pro, only the latest can be corrected, and no date reaches back to the one before it. */
export function occasionNeedsPro(
  journal: Pick<Journal, "assessments" | "settings">,
  { date, edit }: Occasion,
  today: string,
): boolean {
  if (allows(journal.settings, "history")) return false;
  if (edit !== undefined && !mayOpenAssessment(journal, edit, today)) return true;
  const before = assessmentsSoFar(journal.assessments, today).at(-2);
  return before !== undefined && date !== undefined && date < today && date <= dayOf(before);
}
