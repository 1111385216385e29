import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { AppText } from "@/components/kit/app-text";
import { DraftNotice } from "@/components/kit/draft-notice";
import { Column, Row } from "@/components/kit/flow";
import { Section } from "@/components/kit/panel";
import { Pill, PillChoice, ScaleChoice } from "@/components/kit/pills";
import { TextField } from "@/components/kit/text-field";
import {
  BLANK_REFLECTION,
  hasBody,
  type ReflectionForm,
  toggleSpot,
  USUAL_INTENSITY,
} from "@/lib/journal/reflection/form";
import { BODY_SPOTS } from "@/lib/journal/schema";
import { BUILT_IN_FEELINGS, feelingWord } from "@/lib/language/feelings";
import { bodySpotName, changePrompt, intensityWords } from "@/lib/language/reflection";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { readDraft, writeDraft } from "@/lib/state/drafts/draft";
import { useDraft } from "@/lib/state/drafts/use-draft";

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
        placeholder={t`What has been good here lately?`}
        multiline
        lines={2}
        value={form.goingWell}
        onChangeText={(goingWell) => change({ goingWell })}
      />
      <TextField
        label={t`Want to change`}
        placeholder={changePrompt(score)}
        multiline
        lines={2}
        value={form.toChange}
        onChangeText={(toChange) => change({ toChange })}
      />
      <BodySpots spots={form.bodySpots} change={change} />
      <AfterFirstFrame>
        <Feeling feeling={form.feeling} change={change} />
        <Intensity picked={form.intensity} begun={hasBody(form)} change={change} />
      </AfterFirstFrame>
    </Column>
  );
}

interface PartProps {
  change: (patch: Partial<ReflectionForm>) => void;
}

function BodySpots({ spots, change }: PartProps & { spots: string[] }): ReactElement {
  return (
    <Section title={t`In your body`}>
      <AppText kind="hint">{t`Take a breath and think of this area. Where do you feel it?`}</AppText>
      <Row wrap>
        {BODY_SPOTS.map((spot) => (
          <Pill
            key={spot}
            label={bodySpotName(spot)}
            chosen={spots.includes(spot)}
            onPress={() => change({ bodySpots: toggleSpot(spots, spot) })}
          />
        ))}
      </Row>
    </Section>
  );
}

function Feeling({ feeling, change }: PartProps & { feeling: string }): ReactElement {
  // Typing may pass through a built-in word's English spelling, and must not be translated.
  const [typed, setTyped] = useState<string>();
  return (
    <Column>
      <TextField
        label={t`Feeling word`}
        placeholder={t`Your own word, or one of these`}
        returnKeyType="done"
        value={feeling === typed ? feeling : feelingWord(feeling)}
        onChangeText={(text) => {
          setTyped(text);
          change({ feeling: text });
        }}
      />
      <PillChoice
        label={t`Suggested words`}
        options={BUILT_IN_FEELINGS.map((word) => ({ value: word, label: feelingWord(word) }))}
        value={feeling}
        onChange={(word) => change({ feeling: word === feeling ? "" : word })}
      />
    </Column>
  );
}

/** A second press takes the choice back, so that this part can still be skipped after a slip. */
function Intensity(props: PartProps & { picked?: number; begun: boolean }): ReactElement {
  const { picked, begun, change } = props;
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
