import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { TextField } from "@/components/kit/text-field";
import { MEANING_FIELDS } from "@/lib/content/value-prompts";
import { announce } from "@/lib/device/announce";
import { hasText } from "@/lib/journal/schema/fields";
import { heldValue, type MeaningField, writeMeaning } from "@/lib/journal/values/meanings";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";
import { useAutosave } from "@/lib/state/use-autosave";

interface MeaningInputProps {
  valueId: string;
  field: MeaningField;
  /** Differs between values, so that five blank pages don't all ask the same question. */
  firstPrompt: number;
}

export function MeaningInput({ valueId, field, firstPrompt }: MeaningInputProps): ReactElement {
  const { label, placeholder } = MEANING_FIELDS[field];
  const saved = useJournal((journal) => heldValue(journal, valueId)?.[field] ?? "");
  const typing = useAutosave(`value:${valueId}:${field}`, saved, (text) =>
    apply(writeMeaning, { valueId, field, text }),
  );
  // The question stays while it is being answered.
  const [beganBlank] = useState(!hasText(typing.value));
  return (
    <Column gap="tight" testID={field}>
      <TextField label={label} placeholder={placeholder} multiline {...typing} />
      {(beganBlank || !hasText(typing.value)) && <Prompt field={field} first={firstPrompt} />}
    </Column>
  );
}

function Prompt({ field, first }: { field: MeaningField; first: number }): ReactElement {
  const { label, prompts } = MEANING_FIELDS[field];
  const { largeText } = useWindowShape();
  const [at, setAt] = useState(first % prompts.length);
  const showNext = (): void => {
    const next = (at + 1) % prompts.length;
    setAt(next);
    announce(prompts[next] ?? "");
  };
  return (
    <Row gap="tight" wrap={largeText}>
      <AppText fill={!largeText}>{prompts[at]}</AppText>
      <ActionButton
        label="Another"
        aria-label={`Another prompt: ${label}`}
        tone="plain"
        onPress={showNext}
      />
    </Row>
  );
}
