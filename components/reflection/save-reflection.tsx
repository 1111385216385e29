import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { ActionButton } from "@/components/kit/buttons";
import { canSaveReflection, type ReflectionForm } from "@/lib/journal/reflection/form";
import type { Outcome } from "@/lib/state/apply";
import { useSlotPart } from "@/lib/state/drafts";
import { reflectionDraft, saveReflectionDraft } from "@/lib/state/reflection";

interface SaveReflectionProps {
  draftId: string;
  save: (form: ReflectionForm) => Promise<Outcome>;
  onSaved: () => void;
}

/** Waits for a draft, so the second tap of a double tap finds nothing to save. */
export function SaveReflection({ draftId, save, onSaved }: SaveReflectionProps): ReactElement {
  const ready = useSlotPart(reflectionDraft(draftId), (form) => form && canSaveReflection(form));
  const press = async (): Promise<void> => {
    if (!(await saveReflectionDraft(draftId, save))) return;
    Keyboard.dismiss();
    onSaved();
  };
  return <ActionButton label="Save" disabled={!ready} onPress={press} />;
}
