import { router } from "expo-router";

import type { PairRequest } from "@/lib/journal/compare/pairs";
import type { CheckIn } from "@/lib/journal/history/check-ins";
import { deleteAssessment } from "@/lib/journal/history/delete-assessment";
import { assessmentDate } from "@/lib/language/history";
import { apply } from "@/lib/state/apply";
import { requirePro } from "@/lib/state/pro-gate";
import { ask, showMessage } from "@/lib/state/prompts";

/** Both tabs have these screens, so that Back returns to History or to the year. */
export type HomeTab = "wheel" | "summary";

export function openCheckIn(tab: HomeTab, id: string): void {
  router.navigate({ pathname: `/${tab}/assessment/[id]`, params: { id } });
}

/** One assessment alone is set beside the latest, and the latest beside the one before. */
export function openCompare(tab: HomeTab, request: PairRequest): void {
  router.navigate({ pathname: `/${tab}/compare`, params: { ...request } });
}

export async function offerToDelete(checkIn: CheckIn, onAgreed?: () => void): Promise<void> {
  if (!(await requirePro("history"))) return;
  const agreed = await ask({
    title: `Delete the assessment of ${assessmentDate(checkIn)}?`,
    message: "Its scores and answers will be gone for good. Your reflections and reviews stay.",
    action: "Delete",
    destructive: true,
  });
  if (!agreed) return;
  onAgreed?.();
  const { saved } = await apply(deleteAssessment, checkIn.id);
  if (saved) showMessage("Assessment deleted");
}
