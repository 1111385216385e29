import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { Column, Row } from "@/components/kit/flow";
import { Section } from "@/components/kit/panel";
import { Pill } from "@/components/kit/pills";
import { Sheet } from "@/components/kit/sheet";
import { TextField } from "@/components/kit/text-field";
import { feelingFamilies, feelingWord, FIRST_FEELINGS } from "@/lib/language/feelings";

interface FeelingChoiceProps {
  feeling: string;
  onChange: (feeling: string) => void;
}

export function FeelingChoice({ feeling, onChange }: FeelingChoiceProps): ReactElement {
  // Typing may pass through a built-in word's English spelling, and must not be translated.
  const [typed, setTyped] = useState<string>();
  const [browsing, setBrowsing] = useState(false);
  const pill = (word: string): ReactElement => (
    <Pill
      key={word}
      role="radio"
      label={feelingWord(word)}
      chosen={word === feeling}
      onPress={() => {
        setBrowsing(false);
        onChange(word === feeling ? "" : word);
      }}
    />
  );
  return (
    <Column>
      <TextField
        label={t`Feeling word`}
        placeholder={t`Your own word, or one of these`}
        returnKeyType="done"
        value={feeling === typed ? feeling : feelingWord(feeling)}
        onChangeText={(text) => {
          setTyped(text);
          onChange(text);
        }}
      />
      <Row role="radiogroup" aria-label={t`Suggested words`} wrap>
        {FIRST_FEELINGS.map(pill)}
        <Pill role="button" label={t`More words`} icon="down" onPress={() => setBrowsing(true)} />
      </Row>
      {browsing && (
        <Sheet title={t`More words`} onClose={() => setBrowsing(false)}>
          {feelingFamilies().map(({ name, feelings }) => (
            <Section key={name} title={name}>
              <Row role="radiogroup" aria-label={name} wrap>
                {feelings.map(pill)}
              </Row>
            </Section>
          ))}
        </Sheet>
      )}
    </Column>
  );
}
