import { router } from "expo-router";

import type { CheckIn } from "@/lib/journal/history/check-ins";
import { deleteAssessment } from "@/lib/journal/history/delete-assessment";
import { apply } from "@/lib/state/apply";
import { requirePro } from "@/lib/state/pro-gate";
import { ask, showMessage } from "@/lib/state/prompts";

export function openCheckIn({ id }: CheckIn): void {
  router.navigate({ pathname: "/wheel/assessment/[id]", params: { id } });
}

/** With the latest, or, for the latest itself, with the one before. */
export function compareCheckIn({ id }: CheckIn): void {
  router.navigate({ pathname: "/wheel/compare", params: { from: id } });
}

export async function askToDelete(checkIn: CheckIn, onAgreed?: () => void): Promise<void> {
  if (!(await requirePro("history"))) return;
  const agreed = await ask({
    title: `Delete the assessment of ${checkIn.label}?`,
    message: "Its scores and answers will be gone for good. Your reflections and reviews stay.",
    action: "Delete",
    destructive: true,
  });
  if (!agreed) return;
  onAgreed?.();
  const { saved } = await apply(deleteAssessment, checkIn.id);
  if (saved) showMessage("Assessment deleted");
}
