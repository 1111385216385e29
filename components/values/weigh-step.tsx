import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { Section } from "@/components/kit/panel";
import type { Weighing } from "@/lib/journal/values/card-sort";

import { DealtWord } from "./dealt-word";
import { StepHeading } from "./step-heading";
import { makeMove } from "./use-moves";

export function WeighStep({ pair, ranked, made, most }: Weighing): ReactElement {
  const [first, second] = pair;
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
          question="If you could keep only one?"
          count={`Choice ${made + 1} of at most ${most}`}
          done={made / most}
          spoken={`${first} or ${second}?`}
        />
        <Column role="group" aria-label="This or that">
          {card(first, second)}
          <AppText kind="caps" align="center">
            or
          </AppText>
          {card(second, first)}
        </Column>
      </Column>
      {ranked.length > 0 && (
        <Section title="Settled so far">
          <AppText kind="words">
            {ranked.map((word, at) => `${at + 1}.\u00A0${word}`).join("   ")}
          </AppText>
        </Section>
      )}
    </>
  );
}
