import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { DraftNotice } from "@/components/kit/draft-notice";
import { Column } from "@/components/kit/flow";
import { Section } from "@/components/kit/panel";
import { ScaleChoice } from "@/components/kit/pills";
import { TextField } from "@/components/kit/text-field";
import {
  BLANK_REFLECTION,
  hasBody,
  type ReflectionForm,
  USUAL_INTENSITY,
} from "@/lib/journal/reflection/form";
import { changePrompt, intensityWords } from "@/lib/language/reflection";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { readDraft, writeDraft } from "@/lib/state/drafts/draft";
import { useDraft } from "@/lib/state/drafts/use-draft";

import { BodySpots } from "./body-spots";
import { FeelingChoice } from "./feeling-choice";

interface ReflectionFieldsProps {
  draftId: string;
  initial?: ReflectionForm;
  /** The area's score, for the prompt. */
  score?: number;
  onChange?: () => void;
}

export function ReflectionFields(props: ReflectionFieldsProps): ReactElement {
  const { draftId, initial = BLANK_REFLECTION, score, onChange } = props;
  const draft = DRAFTS.reflection(draftId);
  const form = useDraft(draft, initial).value;
  const change = (patch: Partial<ReflectionForm>): void => {
    writeDraft(draft, { ...(readDraft(draft) ?? initial), ...patch });
    onChange?.();
  };
  return (
    <Column gap="inset">
      <DraftNotice draft={draft} />
      <TextField
        label={t`Going well`}
        question={t`What has been good here lately?`}
        multiline
        lines={2}
        value={form.goingWell}
        onChangeText={(goingWell) => change({ goingWell })}
      />
      <TextField
        label={t`Want to change`}
        question={changePrompt(score)}
        multiline
        lines={2}
        value={form.toChange}
        onChangeText={(toChange) => change({ toChange })}
      />
      <AfterFirstFrame>
        <BodySpots spots={form.bodySpots} onChange={(bodySpots) => change({ bodySpots })} />
        <FeelingChoice feeling={form.feeling} onChange={(feeling) => change({ feeling })} />
        <Intensity picked={form.intensity} begun={hasBody(form)} change={change} />
      </AfterFirstFrame>
    </Column>
  );
}

interface IntensityProps {
  picked?: number;
  begun: boolean;
  change: (patch: Partial<ReflectionForm>) => void;
}

/** A second press takes the choice back, so that this part can still be skipped after a slip. */
function Intensity({ picked, begun, change }: IntensityProps): ReactElement {
  return (
    <Section title={t`Intensity`}>
      <ScaleChoice
        label={t`Intensity`}
        words={intensityWords()}
        // The middle is shown as soon as it would be stored, so nothing is saved unseen.
        value={begun ? (picked ?? USUAL_INTENSITY) : undefined}
        onChange={(intensity) =>
          change({ intensity: intensity === picked ? undefined : intensity })
        }
      />
    </Section>
  );
}
