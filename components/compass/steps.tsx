import type { ReactElement } from "react";
import { View } from "react-native";
import * as v from "valibot";

import { AppText } from "@/components/kit/app-text";
import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { themedStyles } from "@/components/kit/look";
import { Panel } from "@/components/kit/panel";
import { Tap } from "@/components/kit/tap";
import { shieldLastTouch } from "@/components/kit/tap-shield";
import { TextField } from "@/components/kit/text-field";
import { discardText, TextSheet } from "@/components/kit/text-sheet";
import { useOnce } from "@/components/kit/use-once";
import { haptic } from "@/lib/device/haptics";
import { goalById } from "@/lib/journal/compass/goals";
import {
  addStep,
  deleteStep,
  putStepBack,
  rewordStep,
  tickStep,
} from "@/lib/journal/compass/steps";
import { doneDayOf } from "@/lib/journal/dates";
import type { Step } from "@/lib/journal/schema";
import { fitsLimit, hasText, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { dateText } from "@/lib/language/dates";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { draftSlot, readSlot, useDraft } from "@/lib/state/drafts";
import { currentJournal } from "@/lib/state/journal-store";
import { showMessage } from "@/lib/state/prompts";

import { newStepDraft, stepDraft } from "./goal-drafts";

interface StepRowProps {
  step: Step;
  onEdit?: (id: string) => void;
}

export function StepRow({ step, onEdit }: StepRowProps): ReactElement {
  const styles = useStyles();
  const { id, text, done } = step;
  const day = done && doneDayOf(step);
  const toggle = (): void => {
    // Unticking and ticking again would move an old step to today.
    shieldLastTouch();
    // A tick gets its haptic with the confetti.
    if (done) haptic("tick");
    void apply(tickStep, { id, done: !done });
  };
  return (
    <Panel style={styles.row}>
      <Tap role="checkbox" aria-checked={done} onPress={toggle} style={styles.target}>
        <View style={[styles.box, done && styles.ticked]}>
          {done && <Icon name="check" ink="onAccent" size={16} />}
        </View>
        <Column gap="none" fill>
          <AppText kind="words" ink={done ? "soft" : "strong"}>
            {text}
          </AppText>
          {day ? <AppText kind="hint">{`Done ${dateText(day)}`}</AppText> : null}
        </Column>
      </Tap>
      {onEdit && (
        <IconAction label={`Edit ${text}`} icon="pencil" ink="quiet" onPress={() => onEdit(id)} />
      )}
    </Panel>
  );
}

export function NewStep({ goalId }: { goalId: string }): ReactElement {
  const slot = draftSlot(newStepDraft(goalId), v.string());
  const [text, setText, clear] = useDraft(slot, "");
  const ready = hasText(text) && fitsLimit(text, TEXT_LIMITS.step);
  const add = useOnce(async () => {
    const saved = ready && (await apply(addStep, { goalId, text })).saved;
    // Anything typed while the save was under way stays.
    if (saved && readSlot(slot) === text) clear();
    return false;
  });
  return (
    <Column>
      <TextField
        label="New step"
        hideLabel
        placeholder="One small step towards it"
        value={text}
        onChangeText={setText}
        limit={TEXT_LIMITS.step}
        blurOnSubmit={false}
        onSubmitEditing={add}
      />
      <ActionButton label="Add step" tone="tinted" disabled={!ready} onPress={add} />
    </Column>
  );
}

export function StepSheet({ step, onClose }: { step: Step; onClose: () => void }): ReactElement {
  const remove = async (): Promise<void> => {
    const goalWasDone = goalById(currentJournal(), step.goalId)?.status === "done";
    onClose();
    if (!(await apply(deleteStep, step.id)).saved) return;
    void discardText(stepDraft(step.id));
    showMessage("Step deleted.", {
      label: "Undo",
      onPress: () => void apply(putStepBack, { step, goalWasDone }),
    });
  };
  return (
    <TextSheet
      title="Edit step"
      label="Step"
      draft={stepDraft(step.id)}
      initial={step.text}
      limit={TEXT_LIMITS.step}
      onSave={(text) => apply(rewordStep, { id: step.id, text })}
      onClose={onClose}
    >
      <ActionButton label="Delete step" tone="destructive" onPress={remove} />
    </TextSheet>
  );
}

const useStyles = themedStyles((look) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, paddingRight: GAPS.row },
  target: {
    flex: 1,
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.loose,
    paddingVertical: GAPS.row,
    paddingLeft: GAPS.inset,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    borderWidth: 2,
    borderColor: look.quiet,
  },
  ticked: { borderColor: look.accent, backgroundColor: look.accent },
}));
