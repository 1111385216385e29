import type { ReactElement } from "react";
import * as v from "valibot";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Page } from "@/components/kit/page";
import { Section } from "@/components/kit/panel";
import { Pill, PillChoice } from "@/components/kit/pills";
import { TextField } from "@/components/kit/text-field";
import { UnsavedNotice } from "@/components/kit/unsaved-notice";
import { useOnce } from "@/components/kit/use-once";
import { WhenField } from "@/components/kit/when-field";
import { activeAreas } from "@/lib/journal/areas/lookups";
import { allowsHorizon, type GoalDetails } from "@/lib/journal/compass/goals";
import { RECORD_SCHEMAS } from "@/lib/journal/schema";
import { fitsLimit, hasText, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { heldValues } from "@/lib/journal/values/lookups";
import type { Outcome } from "@/lib/state/apply";
import { draftSlot, useDraft } from "@/lib/state/drafts";
import { currentJournal, useJournal } from "@/lib/state/journal-store";
import { requirePro } from "@/lib/state/pro-gate";
import { askToDiscard } from "@/lib/state/prompts";

import { HorizonChoice } from "./horizon-choice";

const { horizon, areaId, valueIds, targetDate } = RECORD_SCHEMAS.goals.entries;
const DRAFT = v.object({ title: v.string(), horizon, areaId, valueIds, targetDate });

interface GoalFormProps {
  title: string;
  /** The name of the draft that keeps the form until it is saved. */
  draft: string;
  initial: GoalDetails;
  onSave: (details: GoalDetails) => Promise<Outcome>;
  onSaved: (outcome: Outcome) => void;
}

export function GoalForm({ title, draft, initial, onSave, onSaved }: GoalFormProps): ReactElement {
  const [goal, setGoal, clear] = useDraft<GoalDetails>(draftSlot(draft, DRAFT), initial);
  const change = (part: Partial<GoalDetails>): void => setGoal({ ...goal, ...part });
  const ready = hasText(goal.title) && fitsLimit(goal.title, TEXT_LIMITS.goalTitle);

  const save = useOnce(async () => {
    const outcome = await onSave(goal);
    if (!outcome.saved) return false;
    clear();
    onSaved(outcome);
    return true;
  });
  const chooseHorizon = async (chosen: GoalDetails["horizon"]): Promise<void> => {
    const open = chosen === initial.horizon || allowsHorizon(currentJournal(), chosen);
    if (open || (await requirePro("goals"))) change({ horizon: chosen });
  };
  const clearDate = (): void => change({ targetDate: undefined });
  const discard = async (): Promise<void> => {
    if (await askToDiscard()) clear();
  };

  return (
    <Page title={title} action={<ActionButton label="Save" disabled={!ready} onPress={save} />}>
      <UnsavedNotice differs={goal !== initial} />
      <TextField
        label="Title"
        placeholder="What would you like to be true?"
        value={goal.title}
        onChangeText={(text) => change({ title: text })}
        limit={TEXT_LIMITS.goalTitle}
        multiline
        lines={2}
        blurOnSubmit
        returnKeyType="done"
      />
      <Section title="Horizon">
        <HorizonChoice value={goal.horizon} onChange={chooseHorizon} />
      </Section>
      <AreaLink goal={goal} initial={initial} change={change} />
      <ValueLinks goal={goal} initial={initial} change={change} />
      <Column>
        <WhenField
          label="Target date"
          mode="date"
          value={goal.targetDate}
          onChange={(date) => change({ targetDate: date })}
          onClear={clearDate}
        />
        {goal.targetDate !== undefined && (
          <ActionButton label="Clear the date" tone="plain" onPress={clearDate} />
        )}
      </Column>
      {goal !== initial && (
        <ActionButton label="Discard changes" tone="outline" onPress={discard} />
      )}
    </Page>
  );
}

interface LinkProps {
  goal: GoalDetails;
  initial: GoalDetails;
  change: (part: Partial<GoalDetails>) => void;
}

/** Offers the active areas, and one that the goal had before it left the wheel. */
function AreaLink({ goal, initial, change }: LinkProps): ReactElement {
  const active = useJournal(activeAreas);
  const former = useJournal((journal) => journal.lifeAreas).filter(
    (area) => !active.includes(area) && [initial.areaId, goal.areaId].includes(area.id),
  );
  const areas = [...active, ...former];
  return (
    <Section title="Area">
      <PillChoice
        label="Area"
        value={areas.find(({ id }) => id === goal.areaId)?.id ?? ""}
        onChange={(id) => change({ areaId: id || undefined })}
        options={[
          { value: "", label: "No area" },
          ...areas.map(({ id, name, color }) => ({ value: id, label: name, dot: color })),
        ]}
      />
    </Section>
  );
}

/** Offers the chosen values, and any that the goal had before they were let go. */
function ValueLinks({ goal, initial, change }: LinkProps): ReactElement {
  const held = useJournal(heldValues).map(({ value }) => value);
  const linked = [...initial.valueIds, ...goal.valueIds];
  const former = useJournal((journal) => journal.values).filter(
    (value) => !held.includes(value) && linked.includes(value.id),
  );
  const values = [...held, ...former];
  return (
    <Section title="Values">
      {values.length === 0 ? (
        <AppText>Once you have chosen your values, you can link a goal to those it serves.</AppText>
      ) : (
        <Row wrap role="group" aria-label="Values">
          {values.map(({ id, word }) => {
            const chosen = goal.valueIds.includes(id);
            const others = goal.valueIds.filter((other) => other !== id);
            const toggle = (): void => change({ valueIds: chosen ? others : [...others, id] });
            return <Pill key={id} label={word} chosen={chosen} onPress={toggle} />;
          })}
        </Row>
      )}
    </Section>
  );
}
