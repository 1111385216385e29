import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Section } from "@/components/kit/panel";
import { Pill, ScaleChoice } from "@/components/kit/pills";
import { TextField } from "@/components/kit/text-field";
import { FEELING_WORDS, INTENSITY_WORDS } from "@/lib/content/check-in";
import {
  BLANK_REFLECTION,
  canSaveReflection,
  hasCheckIn,
  type ReflectionForm,
  reflectionFormSchema,
  toggleSpot,
  USUAL_INTENSITY,
} from "@/lib/journal/reflection/form";
import { BODY_SPOTS } from "@/lib/journal/schema";
import { capitalised } from "@/lib/journal/wording";
import type { Outcome } from "@/lib/state/apply";
import {
  commitSlot,
  draftSlot,
  readSlot,
  type Slot,
  useDraft,
  useSlotPart,
} from "@/lib/state/drafts";

/** The draft of a new reflection on an area, or of changes to a saved one, by its id. */
export function reflectionDraft(id: string): Slot<ReflectionForm> {
  return draftSlot(`reflection:${id}`, reflectionFormSchema);
}

interface FormProps {
  slot: Slot<ReflectionForm>;
  initial?: ReflectionForm;
}

export function ReflectionFields({
  slot,
  initial = BLANK_REFLECTION,
  score,
}: FormProps & { score?: number }): ReactElement {
  const [form, setForm] = useDraft(slot, initial);
  const change = (patch: Partial<ReflectionForm>): void =>
    setForm({ ...(readSlot(slot) ?? initial), ...patch });
  const next = score === undefined || score >= 10 ? undefined : Math.floor(score) + 1;
  return (
    <Column gap="inset">
      <TextField
        label="Going well"
        placeholder="What would you like more of?"
        multiline
        lines={2}
        value={form.goingWell}
        onChangeText={(goingWell) => change({ goingWell })}
      />
      <TextField
        label="Want to change"
        placeholder={
          next
            ? `What would make this ${next === 8 ? "an" : "a"} ${next}?`
            : "Is there anything you would change?"
        }
        multiline
        lines={2}
        value={form.toChange}
        onChangeText={(toChange) => change({ toChange })}
      />
      <BodySpots spots={form.bodySpots} change={change} />
      <Feeling feeling={form.feeling} change={change} />
      <Intensity
        // The middle is shown as soon as it would be stored, so nothing is saved unseen.
        intensity={hasCheckIn(form) ? (form.intensity ?? USUAL_INTENSITY) : undefined}
        change={change}
      />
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

function Feeling({ feeling, change }: PartProps & { feeling: string }): ReactElement {
  return (
    <Column>
      <TextField
        label="Feeling word"
        placeholder="Your own word, or one of these"
        value={feeling}
        onChangeText={(text) => change({ feeling: text })}
      />
      <Row wrap>
        {FEELING_WORDS.map((word) => (
          <Pill
            key={word}
            role="button"
            label={word}
            chosen={word === feeling}
            onPress={() => change({ feeling: word === feeling ? "" : word })}
          />
        ))}
      </Row>
    </Column>
  );
}

function Intensity({ intensity, change }: PartProps & { intensity?: number }): ReactElement {
  return (
    <Section title="Intensity">
      <ScaleChoice
        label="Intensity"
        words={INTENSITY_WORDS}
        value={intensity}
        onChange={(picked) => change({ intensity: picked })}
      />
    </Section>
  );
}

interface SaveProps extends FormProps {
  save: (form: ReflectionForm) => Promise<Outcome>;
  onSaved: () => void;
}

/** The draft is cleared only once it is saved, and only if nothing was typed meanwhile. */
export function SaveReflection({
  slot,
  initial = BLANK_REFLECTION,
  save,
  onSaved,
}: SaveProps): ReactElement {
  const ready = useSlotPart(slot, (form) => canSaveReflection(form ?? initial));
  const press = async (): Promise<void> => {
    const form = readSlot(slot);
    if (!(await save(form ?? initial)).saved) return;
    if (readSlot(slot) === form) void commitSlot(slot, undefined);
    onSaved();
  };
  return <ActionButton label="Save" disabled={!ready} onPress={press} />;
}
