import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { ActionButton } from "@/components/kit/buttons";
import {
  BLANK_REFLECTION,
  canSaveReflection,
  isBlank,
  type ReflectionForm,
} from "@/lib/journal/reflection/form";
import type { Outcome } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { saveDraft } from "@/lib/state/drafts/draft";
import { useDraftPart } from "@/lib/state/drafts/use-draft";

interface SaveReflectionProps {
  draftId: string;
  save: (form: ReflectionForm) => Promise<Outcome>;
  onSaved: (outcome: Outcome) => void;
  /** Makes the button read Next, and do this, for as long as nothing is entered. */
  onNext?: () => void;
}

export function SaveReflection(props: SaveReflectionProps): ReactElement {
  const { draftId, save, onSaved, onNext } = props;
  const draft = DRAFTS.reflection(draftId);
  const ready = useDraftPart(draft, (form) => form && canSaveReflection(form));
  const blank = useDraftPart(draft, (form) => !form || isBlank(form));
  if (blank && onNext) return <ActionButton label={t`Next`} doubleTap="once" onPress={onNext} />;

  const press = async (): Promise<void> => {
    const outcome = await saveDraft(draft, (form) => save(form ?? BLANK_REFLECTION));
    if (!outcome.saved) return;
    Keyboard.dismiss();
    onSaved(outcome);
  };
  return <ActionButton label={t`Save`} disabled={!ready} doubleTap="once" onPress={press} />;
}
