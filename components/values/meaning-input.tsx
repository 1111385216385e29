import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { DraftNotice } from "@/components/kit/draft-notice";
import { Column, Row } from "@/components/kit/flow";
import { TextField } from "@/components/kit/text-field";
import { useWindowShape } from "@/components/kit/window-shape";
import { MEANING_FIELDS } from "@/lib/content/value-prompts";
import { announce } from "@/lib/device/announce";
import { hasText } from "@/lib/journal/schema/fields";
import { type MeaningField, writeMeaning } from "@/lib/journal/values/meanings";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { useAutosave } from "@/lib/state/drafts/use-draft";

interface MeaningInputProps {
  valueId: string;
  field: MeaningField;
  /** Differs between values, so that five blank pages don't all ask the same question. */
  firstPrompt: number;
  autoFocus: boolean;
}

export function MeaningInput({
  valueId,
  field,
  firstPrompt,
  autoFocus,
}: MeaningInputProps): ReactElement {
  const { label, placeholder } = MEANING_FIELDS[field];
  const draft = DRAFTS.value(valueId, field);
  const typing = useAutosave(draft, (text) => apply(writeMeaning, { valueId, field, text }));
  // The question stays while it is being answered.
  const [beganBlank] = useState(!hasText(typing.value));
  return (
    <Column gap="tight" testID={field}>
      <TextField
        label={i18n._(label)}
        placeholder={i18n._(placeholder)}
        autoFocus={autoFocus}
        multiline
        {...typing}
      />
      <DraftNotice draft={draft} />
      {(beganBlank || !hasText(typing.value)) && <Prompt field={field} first={firstPrompt} />}
    </Column>
  );
}

function Prompt({ field, first }: { field: MeaningField; first: number }): ReactElement {
  const label = i18n._(MEANING_FIELDS[field].label);
  const prompts = MEANING_FIELDS[field].prompts.map((prompt) => i18n._(prompt));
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
        label={t({ message: "Another", context: "another prompt" })}
        aria-label={t`Another prompt: ${label}`}
        tone="plain"
        onPress={showNext}
      />
    </Row>
  );
}
