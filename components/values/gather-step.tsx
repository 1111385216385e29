import { plural, t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Section } from "@/components/kit/panel";
import { Pill, PillChoice } from "@/components/kit/pills";
import { type Gathering, USUAL_PLACES } from "@/lib/journal/values/card-sort";
import { mostChoices } from "@/lib/journal/values/ranking";
import { wordText } from "@/lib/language/value-words";

import { StepHeading } from "./step-heading";
import { makeMove } from "./use-moves";

const LARGE_PILE = 15;

/** A last look at the top pile, to fill one that is thin or thin one that is very full. */
export function GatherStep({
  top,
  others,
  finalists,
  places,
  placeOptions,
}: Gathering): ReactElement {
  // With enough essentials, the middle pile would only push the button off the screen.
  const [widened, setWidened] = useState(
    top.length < USUAL_PLACES || others.some((word) => finalists.includes(word)),
  );
  const count = finalists.length;
  const otherCount = others.length;
  const choices = mostChoices(count, places);

  return (
    <>
      <Column>
        <StepHeading
          step={2}
          question={t`Which words go through?`}
          count={plural(count, { one: "# ticked", other: "# ticked" })}
        />
        <AppText>{adviceFor(top.length)}</AppText>
      </Column>
      <Ticks
        title={t({ message: "Essential", context: "how much a value matters" })}
        words={top}
        ticked={finalists}
      />
      {widened && <Ticks title={t`Others to consider`} words={others} ticked={finalists} />}
      {!widened && otherCount > 0 && (
        <ActionButton
          label={plural(otherCount, {
            one: "Show # other to consider",
            other: "Show # others to consider",
          })}
          tone="outline"
          doubleTap="once"
          onPress={() => setWidened(true)}
        />
      )}
      {placeOptions.length > 1 && (
        <Section title={t`How many to keep`}>
          <PillChoice
            label={t`How many to keep`}
            options={placeOptions.map((value) => ({ value, label: String(value) }))}
            value={places}
            onChange={(wanted) => makeMove({ did: "keep", places: wanted })}
          />
        </Section>
      )}
      <Column>
        <ActionButton
          label={
            count > 0
              ? plural(count, { one: "Rank # word", other: "Rank # words" })
              : t`Tick a word to go on`
          }
          disabled={count === 0}
          doubleTap="once"
          onPress={() => makeMove({ did: "rank", words: finalists, places })}
        />
        {choices > 0 && (
          <AppText kind="hint" align="center">
            {plural(choices, {
              one: `At most # quick choice to find your top ${places}`,
              other: `At most # quick choices to find your top ${places}`,
            })}
          </AppText>
        )}
      </Column>
    </>
  );
}

function adviceFor(essentials: number): string {
  if (essentials === 0) return t`Nothing felt essential yet. Tick the words that come closest.`;
  if (essentials < USUAL_PLACES) {
    return t`You found fewer than five. Tick a few more, or go on with just these.`;
  }
  return essentials > LARGE_PILE
    ? t`A lot matters to you. Untick the words that you could live without, and the next step gets shorter.`
    : t`These are your essentials. Untick any that don't belong.`;
}

function Ticks(props: { title: string; words: string[]; ticked: string[] }): ReactElement | null {
  if (props.words.length === 0) return null;
  return (
    <Section title={props.title}>
      <Row wrap>
        {props.words.map((word) => (
          <Pill
            key={word}
            doubleTap="once"
            label={wordText(word)}
            chosen={props.ticked.includes(word)}
            onPress={() => makeMove({ did: "toggle", word })}
          />
        ))}
      </Row>
    </Section>
  );
}
