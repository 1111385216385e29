import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { ActionButton } from "@/components/kit/buttons";
import {
  BLANK_REFLECTION,
  canSaveReflection,
  type ReflectionForm,
} from "@/lib/journal/reflection/form";
import type { Outcome } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { saveDraft } from "@/lib/state/drafts/draft";
import { useDraftPart } from "@/lib/state/drafts/use-draft";

interface SaveReflectionProps {
  draftId: string;
  save: (form: ReflectionForm) => Promise<Outcome>;
  onSaved: () => void;
}

export function SaveReflection({ draftId, save, onSaved }: SaveReflectionProps): ReactElement {
  const draft = DRAFTS.reflection(draftId);
  const ready = useDraftPart(draft, (form) => form && canSaveReflection(form));
  const press = async (): Promise<void> => {
    if (!(await saveDraft(draft, (form) => save(form ?? BLANK_REFLECTION))).saved) return;
    Keyboard.dismiss();
    onSaved();
  };
  return <ActionButton label={t`Save`} disabled={!ready} doubleTap="once" onPress={press} />;
}
