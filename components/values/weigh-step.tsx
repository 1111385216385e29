import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { Section } from "@/components/kit/panel";
import { useWindowShape } from "@/components/kit/window-shape";
import type { Weighing } from "@/lib/journal/values/card-sort";
import { isolated } from "@/lib/language/names";
import { wordText } from "@/lib/language/value-words";

import { DealtWord } from "./dealt-word";
import { StepHeading } from "./step-heading";
import { makeMove } from "./use-moves";

export function WeighStep({ pair, ranked, made, most }: Weighing): ReactElement {
  const [first, second] = pair;
  const [firstWord, secondWord] = [wordText(first), wordText(second)];
  const number = made + 1;
  const height = Math.min(170, useWindowShape().height * 0.19);
  const card = (winner: string, loser: string): ReactElement => (
    <DealtWord
      word={winner}
      turn={made}
      height={height}
      onPress={() => makeMove({ did: "prefer", winner, loser })}
    />
  );
  return (
    <>
      <Column gap="inset">
        <StepHeading
          step={3}
          question={t`If you could keep only one?`}
          count={t`Choice ${number} of at most ${most}`}
          done={made / most}
          spoken={t`${firstWord} or ${secondWord}?`}
        />
        <Column role="group" aria-label={t`This or that`}>
          {card(first, second)}
          <AppText kind="caps" align="center">
            {t({ message: "or", comment: "Between two values to choose from" })}
          </AppText>
          {card(second, first)}
        </Column>
      </Column>
      {ranked.length > 0 && (
        <Section title={t`Settled so far`}>
          <AppText kind="words">
            {ranked.map((word, at) => `${at + 1}.\u00A0${isolated(wordText(word))}`).join("   ")}
          </AppText>
        </Section>
      )}
    </>
  );
}
