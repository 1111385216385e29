import type { ReactElement } from "react";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { Section } from "@/components/kit/panel";
import { Pill, PillChoice, ScaleChoice } from "@/components/kit/pills";
import { TextField } from "@/components/kit/text-field";
import { changePrompt, FEELING_WORDS, INTENSITY_WORDS } from "@/lib/content/check-in";
import {
  BLANK_REFLECTION,
  hasCheckIn,
  type ReflectionForm,
  toggleSpot,
  USUAL_INTENSITY,
} from "@/lib/journal/reflection/form";
import { BODY_SPOTS } from "@/lib/journal/schema";
import { capitalised } from "@/lib/journal/wording";
import { readSlot, useSlot, writeSlot } from "@/lib/state/drafts";
import { reflectionDraft } from "@/lib/state/reflection";

interface ReflectionFieldsProps {
  draftId: string;
  initial?: ReflectionForm;
  /** The area's score, for the prompt. */
  score?: number;
}

export function ReflectionFields(props: ReflectionFieldsProps): ReactElement {
  const { draftId, initial = BLANK_REFLECTION, score } = props;
  const form = useSlot(reflectionDraft(draftId)) ?? initial;
  const change = (patch: Partial<ReflectionForm>): void => {
    const slot = reflectionDraft(draftId);
    writeSlot(slot, { ...(readSlot(slot) ?? initial), ...patch });
  };
  return (
    <Column gap="inset">
      <TextField
        label="Going well"
        placeholder="What has been good here lately?"
        multiline
        lines={2}
        value={form.goingWell}
        onChangeText={(goingWell) => change({ goingWell })}
      />
      <TextField
        label="Want to change"
        placeholder={changePrompt(score)}
        multiline
        lines={2}
        value={form.toChange}
        onChangeText={(toChange) => change({ toChange })}
      />
      <BodySpots spots={form.bodySpots} change={change} />
      <AfterFirstFrame>
        <Feeling feeling={form.feeling} change={change} />
        <Intensity picked={form.intensity} begun={hasCheckIn(form)} change={change} />
      </AfterFirstFrame>
    </Column>
  );
}

interface PartProps {
  change: (patch: Partial<ReflectionForm>) => void;
}

function BodySpots({ spots, change }: PartProps & { spots: string[] }): ReactElement {
  return (
    <Section title="Where do you feel it?">
      <AppText kind="hint">Take a breath, and notice your body as you think of this area.</AppText>
      <Row wrap>
        {BODY_SPOTS.map((spot) => (
          <Pill
            key={spot}
            label={capitalised(spot)}
            chosen={spots.includes(spot)}
            onPress={() => change({ bodySpots: toggleSpot(spots, spot) })}
          />
        ))}
      </Row>
    </Section>
  );
}

const FEELINGS = FEELING_WORDS.map((word) => ({ value: word, label: word }));

function Feeling({ feeling, change }: PartProps & { feeling: string }): ReactElement {
  return (
    <Column>
      <TextField
        label="Feeling word"
        placeholder="Your own word, or one of these"
        returnKeyType="done"
        value={feeling}
        onChangeText={(text) => change({ feeling: text })}
      />
      <PillChoice
        label="Suggested words"
        options={FEELINGS}
        value={feeling}
        onChange={(word) => change({ feeling: word === feeling ? "" : word })}
      />
    </Column>
  );
}

/** A second press takes the choice back, so that a check-in begun by a slip can still be skipped. */
function Intensity(props: PartProps & { picked?: number; begun: boolean }): ReactElement {
  const { picked, begun, change } = props;
  return (
    <Section title="Intensity">
      <ScaleChoice
        label="Intensity"
        words={INTENSITY_WORDS}
        // The middle is shown as soon as it would be stored, so nothing is saved unseen.
        value={begun ? (picked ?? USUAL_INTENSITY) : undefined}
        onChange={(intensity) =>
          change({ intensity: intensity === picked ? undefined : intensity })
        }
      />
    </Section>
  );
}
