import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { DraftNotice, offerToDiscard, useOffersDiscard } from "@/components/kit/draft-notice";
import { Page } from "@/components/kit/page";
import { Section } from "@/components/kit/panel";
import { TextField } from "@/components/kit/text-field";
import { canSaveGoal, type GoalDetails } from "@/lib/journal/compass/goal-form";
import { allowsHorizon } from "@/lib/journal/compass/goals";
import { TEXT_LIMITS } from "@/lib/journal/schema/fields";
import type { Outcome } from "@/lib/state/apply";
import { useDraft } from "@/lib/state/drafts/use-draft";
import type { Draft } from "@/lib/state/drafts/versions";
import { currentJournal } from "@/lib/state/journal-store";
import { requirePro } from "@/lib/state/pro-gate";

import { AreaField, TargetDateField, ValuesField } from "./goal-fields";
import { HorizonChoice } from "./horizon-choice";
import { showHorizon } from "./shown-horizon";

interface GoalFormProps {
  title: string;
  draft: Draft<GoalDetails>;
  initial: GoalDetails;
  onSave: (details: GoalDetails) => Promise<Outcome>;
  onSaved: (outcome: Outcome) => void;
  /** Shown under the title's field. */
  children?: ReactNode;
}

export function GoalForm({
  title,
  draft,
  initial,
  onSave,
  onSaved,
  children,
}: GoalFormProps): ReactElement {
  const { value: goal, change: replace, save } = useDraft(draft, initial);
  const change = (part: Partial<GoalDetails>): void => replace({ ...goal, ...part });
  const fields = { goal, initial, change };
  const offersDiscard = useOffersDiscard(draft);

  const saveGoal = async (): Promise<void> => {
    const outcome = await save(onSave);
    if (!outcome.saved) return;
    showHorizon(goal.horizon);
    onSaved(outcome);
  };
  const chooseHorizon = async (horizon: GoalDetails["horizon"]): Promise<void> => {
    const open = horizon === initial.horizon || allowsHorizon(currentJournal(), horizon);
    if (open || (await requirePro("goals"))) change({ horizon });
  };

  return (
    <Page
      title={title}
      action={
        <ActionButton
          label={t`Save`}
          disabled={!canSaveGoal(goal)}
          doubleTap="once"
          onPress={saveGoal}
        />
      }
    >
      <DraftNotice draft={draft} />
      <TextField
        label={t({ message: "Title", context: "of a goal" })}
        placeholder={t`What would you like to be true?`}
        value={goal.title}
        onChangeText={(text) => change({ title: text })}
        limit={TEXT_LIMITS.goalTitle}
        multiline
        lines={2}
        blurOnSubmit
        returnKeyType="done"
      />
      {children}
      <Section title={t`Horizon`}>
        <HorizonChoice value={goal.horizon} onChange={chooseHorizon} />
      </Section>
      <TargetDateField {...fields} onHorizon={chooseHorizon} />
      <AreaField {...fields} />
      <ValuesField {...fields} />
      {goal !== initial && !offersDiscard && (
        <ActionButton
          label={t`Discard changes`}
          tone="outline"
          onPress={() => offerToDiscard(draft)}
        />
      )}
    </Page>
  );
}
