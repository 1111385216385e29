import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Column, SideBySide } from "@/components/kit/flow";
import { OwnWords } from "@/components/kit/own-words";
import { Panel } from "@/components/kit/panel";
import { ScaleChoice } from "@/components/kit/pills";
import { UserText } from "@/components/kit/user-text";
import { haptic } from "@/lib/device/haptics";
import { sayHowLived } from "@/lib/journal/check-in/edits";
import type { Assessment, Value } from "@/lib/journal/schema";
import { choiceOf, chosenInOrder } from "@/lib/journal/values/lookups";
import { closenessWords } from "@/lib/language/check-in";
import { valueWord } from "@/lib/language/value-words";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";

interface LivedValuesProps {
  assessment: Assessment;
  kind: "headline" | "subheading";
}

/** The chosen values, and any that was answered here before it was let go. */
export function LivedValues({ assessment, kind }: LivedValuesProps): ReactElement | null {
  const { id, lived = {} } = assessment;
  const chosen = useJournal(chosenInOrder).map(({ value }) => value);
  const answered = useJournal((journal) => journal.values).filter((value) => value.id in lived);
  const values = [...new Set([...chosen, ...answered])];
  if (values.length === 0) return null;
  return (
    <SideBySide
      first={
        <AppText
          kind={kind}
          level={2}
          maxFontSizeMultiplier={1.4}
        >{t`How closely did you live your values?`}</AppText>
      }
      second={
        <Column gap="loose">
          {values.map((value) => (
            <LivedValue key={value.id} id={id} value={value} closeness={lived[value.id]} />
          ))}
        </Column>
      }
    />
  );
}

function LivedValue(props: { id: string; value: Value; closeness?: number }): ReactElement {
  const { id, value, closeness } = props;
  const meaning = useJournal((journal) => choiceOf(journal, value.id)?.meaning)?.trim();
  const answer = (picked: number): void => {
    haptic("tick");
    void apply(sayHowLived, {
      id,
      valueId: value.id,
      closeness: picked === closeness ? undefined : picked,
    });
  };
  return (
    <Panel>
      <UserText kind="subheading" ink="accent" level={3}>
        {valueWord(value)}
      </UserText>
      {meaning ? <OwnWords text={meaning} /> : null}
      <ScaleChoice
        label={valueWord(value)}
        words={closenessWords()}
        value={closeness}
        onChange={answer}
      />
    </Panel>
  );
}
