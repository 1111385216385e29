import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { DraftNotice } from "@/components/kit/draft-notice";
import { Column } from "@/components/kit/flow";
import { usePress } from "@/components/kit/tap";
import { TextField } from "@/components/kit/text-field";
import { TextSheet } from "@/components/kit/text-sheet";
import { goalById } from "@/lib/journal/compass/lookups";
import { addStep, deleteStep, putStepBack, rewordStep } from "@/lib/journal/compass/steps";
import type { Goal, Step } from "@/lib/journal/schema";
import { fitsLimit, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { hasVisibleText } from "@/lib/journal/text/matching";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { useDraft } from "@/lib/state/drafts/use-draft";
import { currentJournal } from "@/lib/state/journal-store";
import { offerUndo } from "@/lib/state/prompts";

export function NewStep({ goalId }: { goalId: string }): ReactElement {
  const draft = DRAFTS.newStep(goalId);
  const { value, change, save } = useDraft(draft, "");
  const ready = hasVisibleText(value) && fitsLimit(value, TEXT_LIMITS.step);
  const add = usePress(() => ready && save((text) => apply(addStep, { goalId, text })));
  return (
    <Column>
      <TextField
        label={t`New step`}
        hideLabel
        placeholder={t`One small step towards it`}
        value={value}
        onChangeText={change}
        limit={TEXT_LIMITS.step}
        blurOnSubmit={false}
        onSubmitEditing={add}
      />
      <DraftNotice draft={draft} />
      <ActionButton label={t`Add step`} tone="tinted" disabled={!ready} onPress={add} />
    </Column>
  );
}

interface StepSheetProps {
  step: Step;
  goal: Goal;
  onClose: () => void;
}

export function StepSheet({ step, goal, onClose }: StepSheetProps): ReactElement {
  const remove = async (): Promise<void> => {
    onClose();
    if (!(await apply(deleteStep, step.id)).saved) return;
    const completes = goalById(currentJournal(), goal.id)?.status !== goal.status;
    offerUndo(completes ? t`Step deleted. The goal is completed.` : t`Step deleted.`, () =>
      apply(putStepBack, { step, goalBefore: goal }),
    );
  };
  return (
    <TextSheet
      title={t`Edit step`}
      label={t`Step`}
      draft={DRAFTS.step(step.id)}
      initial={step.text}
      limit={TEXT_LIMITS.step}
      onSave={(text) => apply(rewordStep, { id: step.id, text })}
      onClose={onClose}
    >
      <ActionButton label={t`Delete step`} tone="destructive" onPress={remove} />
    </TextSheet>
  );
}
