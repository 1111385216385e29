import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import type { CheckInTab } from "@/components/check-in/check-in-tab";
import type { PairRequest } from "@/lib/journal/compare/pairs";
import { localDateAt } from "@/lib/journal/dates";
import { datedAssessments } from "@/lib/journal/history/assessments";
import {
  deleteAssessment,
  deletionEffects,
  mayDelete,
} from "@/lib/journal/history/delete-assessment";
import { assessmentDate, deletionWarning } from "@/lib/language/history";
import { apply } from "@/lib/state/apply";
import { currentJournal } from "@/lib/state/journal-store";
import { requirePro } from "@/lib/state/pro-gate";
import { askToDelete, showMessage } from "@/lib/state/prompts";

export function openAssessment(tab: CheckInTab, id: string): void {
  router.navigate({ pathname: `/${tab}/assessment/[id]`, params: { id } });
}

/** One assessment alone is set beside the latest, and the latest beside the one before. */
export function openCompare(tab: CheckInTab, request: PairRequest): void {
  router.navigate({ pathname: `/${tab}/compare`, params: { ...request } });
}

export function openCorrection(tab: CheckInTab, id: string): void {
  router.navigate({ pathname: `/${tab}/assess`, params: { edit: id } });
}

export function openEarlierWheel(tab: CheckInTab, date: string): void {
  router.navigate({ pathname: `/${tab}/assess`, params: { date } });
}

export async function offerToDelete(id: string, onAgreed?: () => void): Promise<void> {
  const journal = currentJournal();
  const assessment = datedAssessments(journal).find((each) => each.id === id);
  if (!assessment) return;
  const isFree = mayDelete(journal, assessment, localDateAt(new Date()));
  if (!isFree && !(await requirePro("history"))) return;
  const date = assessmentDate(assessment);
  const warning = deletionWarning(deletionEffects(journal, assessment));
  if (!(await askToDelete(t`Delete the assessment of ${date}?`, warning))) return;
  onAgreed?.();
  const { saved } = await apply(deleteAssessment, id);
  if (saved) showMessage(t`Assessment deleted`);
}
