import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Section } from "@/components/kit/panel";
import { Pill, PillChoice } from "@/components/kit/pills";
import { PLANS } from "@/lib/journal/pro/plans";
import type { Gathering } from "@/lib/journal/values/card-sort";
import { mostChoices } from "@/lib/journal/values/ranking";
import { countOf } from "@/lib/journal/wording";

import { StepHeading } from "./step-heading";
import { makeMove } from "./use-moves";
import { useChosenWords, useValueLimit } from "./use-values";

const USUAL_PLACES = PLANS.free.maxValues;
const LARGE_PILE = 15;

/** A last look at the top pile, to fill one that is thin or thin one that is very full. */
export function GatherStep({ top, others, finalists }: Gathering): ReactElement {
  const [wanted, setWanted] = useState(Math.max(USUAL_PLACES, useChosenWords().length));
  // With enough essentials, the middle pile would only push the button off the screen.
  const [widened, setWidened] = useState(
    top.length < USUAL_PLACES || others.some((word) => finalists.includes(word)),
  );
  const count = finalists.length;
  const most = Math.min(count, useValueLimit());
  const places = Math.min(wanted, most);
  const sizes = Array.from({ length: most - USUAL_PLACES + 1 }, (_, at) => USUAL_PLACES + at);
  const choices = mostChoices(count, places);

  return (
    <>
      <Column>
        <StepHeading step={2} question="Which words go through?" count={`${count} ticked`} />
        <AppText>{adviceFor(top.length)}</AppText>
      </Column>
      <Ticks title="Essential" words={top} ticked={finalists} />
      {widened && <Ticks title="Others to consider" words={others} ticked={finalists} />}
      {!widened && others.length > 0 && (
        <ActionButton
          label={`Show ${countOf(others.length, "other")} to consider`}
          tone="outline"
          onPress={() => setWidened(true)}
        />
      )}
      {sizes.length > 1 && (
        <Section title="How many to keep">
          <PillChoice
            label="How many to keep"
            options={sizes.map((value) => ({ value, label: String(value) }))}
            value={places}
            onChange={setWanted}
          />
        </Section>
      )}
      <Column>
        <ActionButton
          label={count > 0 ? `Rank ${countOf(count, "word")}` : "Tick a word to go on"}
          disabled={count === 0}
          onPress={() => makeMove({ did: "rank", words: finalists, places })}
        />
        {choices > 0 && (
          <AppText kind="hint" align="center">
            {`At most ${countOf(choices, "quick choice")} to find your top ${places}`}
          </AppText>
        )}
      </Column>
    </>
  );
}

function adviceFor(essentials: number): string {
  if (essentials === 0) return "Nothing felt essential yet. Tick the words that come closest.";
  if (essentials < USUAL_PLACES) {
    return "You found fewer than five. Tick a few more, or go on with just these.";
  }
  return essentials > LARGE_PILE
    ? "A lot matters to you. Untick the words that you could live without, and the next step gets shorter."
    : "These are your essentials. Untick any that don't belong.";
}

function Ticks(props: { title: string; words: string[]; ticked: string[] }): ReactElement | null {
  if (props.words.length === 0) return null;
  return (
    <Section title={props.title}>
      <Row wrap>
        {props.words.map((word) => (
          <Pill
            key={word}
            label={word}
            chosen={props.ticked.includes(word)}
            onPress={() => makeMove({ did: "toggle", word })}
          />
        ))}
      </Row>
    </Section>
  );
}
