import { discardText } from "@/components/kit/text-sheet";
import type { Step } from "@/lib/journal/schema";

export const goalDraft = (goalId: string): string => `goal:${goalId}`;
export const newStepDraft = (goalId: string): string => `new-step:${goalId}`;
export const stepDraft = (stepId: string): string => `step:${stepId}`;

/** Words that were typed for a goal and never saved are deleted with it. */
export function discardGoalDrafts(goalId: string, steps: readonly Step[]): void {
  const drafts = [goalDraft(goalId), newStepDraft(goalId), ...steps.map(({ id }) => stepDraft(id))];
  drafts.forEach(discardText);
}
