import { isBlank, type ReflectionForm, reflectionFormSchema } from "@/lib/journal/reflection/form";

import type { Outcome } from "./apply";
import { commitSlot, draftSlot, readSlot, type Slot } from "./drafts";

/** The draft of a new reflection, by its area's id, or of changes to a saved one, by its own. */
export function reflectionDraft(id: string): Slot<ReflectionForm> {
  return draftSlot(`reflection:${id}`, reflectionFormSchema);
}

export function isReflectionBegun(id: string): boolean {
  const form = readSlot(reflectionDraft(id));
  return form !== undefined && !isBlank(form);
}

export function discardReflectionDraft(id: string): Promise<void> {
  return commitSlot(reflectionDraft(id), undefined);
}

/** The draft is cleared only once it is saved, and only if nothing was typed meanwhile. */
export async function saveReflectionDraft(
  id: string,
  save: (form: ReflectionForm) => Promise<Outcome>,
): Promise<boolean> {
  const form = readSlot(reflectionDraft(id));
  if (!form || !(await save(form)).saved) return false;
  if (readSlot(reflectionDraft(id)) === form) void discardReflectionDraft(id);
  return true;
}
