import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

import type { RefusalCode } from "@/lib/journal/edits/refusal-codes";
import { PLANS } from "@/lib/journal/pro/plans";

const { maxAreas, maxValues } = PLANS.pro;

const REFUSALS: Record<RefusalCode, MessageDescriptor> = {
  outsideLimits: msg`Not saved. Something here is missing or too long.`,
  nothingWritten: msg`Write a few words first.`,
  statementsLeft: msg`Answer every statement before you save.`,
  dayOutOfRange: msg`Choose a day from 1970 to today.`,
  dayTaken: msg`That day already has an assessment.`,
  assessmentGone: msg`This assessment has been deleted.`,
  reflectionEmpty: msg`Write a few words, or note a feeling, before you save.`,
  wheelFull: msg`Your wheel has ${maxAreas} areas. Deactivate one to add another.`,
  areaUnavailable: msg`That area is already on the wheel, or has been deleted.`,
  nameUnusable: msg`Give the area a name that no other area has.`,
  valuesFull: msg`You can choose up to ${maxValues} values. Let one go to choose another.`,
  wordTaken: msg`That is already one of the words.`,
  valueLetGo: msg`Choose this value again to write about it.`,
  goalGone: msg`This goal has been deleted.`,
  goalArchived: msg`Restore this goal to change its steps.`,
  noPromptAnswered: msg`Answer at least one prompt first.`,
};

export function refusalText(code: RefusalCode): string {
  return i18n._(REFUSALS[code]);
}
