import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { useWindowShape } from "@/components/kit/look";
import type { Pair } from "@/lib/journal/compare/pairs";
import { type AreaStory, type DoneStep, passagesOf } from "@/lib/journal/compare/stories";
import { dateText, dayOf } from "@/lib/journal/dates";
import type { Reflection } from "@/lib/journal/schema";

import { SIDE_NAMES, SideName } from "./side-name";

const FIELD_NAMES = { goingWell: "Going well", toChange: "Want to change", feeling: "Feeling" };
const SIDES = [
  { side: "earlier", words: "before", leadsWith: "toChange" },
  { side: "later", words: "after", leadsWith: "goingWell" },
] as const;
/** Longer passages read badly in half of a phone's width. */
const SHORT_PASSAGE = 90;
const STEPS_AT_FIRST = 5;
const MORE_STEPS = 20;

/** What the user wanted to change then, beside what is going well now. */
export function StoryExcerpt({ story }: { story: AreaStory }): ReactElement {
  const { largeText } = useWindowShape();
  const sides = SIDES.map(({ side, words, leadsWith }) => {
    const passages = story[words].flatMap(passagesOf);
    const passage = passages.find(({ field }) => field === leadsWith) ?? passages[0];
    return (
      passage && (
        <Column key={side} gap="none" fill={!largeText}>
          <AppText kind="hint">{`${SIDE_NAMES[side]} · ${FIELD_NAMES[passage.field].toLowerCase()}`}</AppText>
          <AppText kind="words" numberOfLines={3}>
            {passage.text}
          </AppText>
        </Column>
      )
    );
  });
  return <TwoSides stacked={largeText} sides={sides} />;
}

export function WholeStory({ pair, story }: { pair: Pair; story: AreaStory }): ReactElement {
  const { largeText, columnWidth } = useWindowShape();
  const passages = [...story.before, ...story.after].flatMap(passagesOf);
  const wordy = passages.some(({ text }) => text.length > SHORT_PASSAGE);
  const lopsided = story.before.length === 0 || story.after.length === 0;
  const stacked = largeText || lopsided || columnWidth < (wordy ? 520 : 320);
  const sides = SIDES.map(({ side, words }) => (
    <Column key={side} fill={!stacked}>
      <SideName side={side} date={pair[side].label} />
      {story[words].length === 0 && <AppText>Nothing written about this area.</AppText>}
      {story[words].map((reflection) => (
        <Words key={reflection.id} reflection={reflection} assessedOn={pair[side].day} />
      ))}
    </Column>
  ));
  return (
    <>
      <TwoSides stacked={stacked} sides={sides} />
      <StepsBetween key={pair.earlier.id + pair.later.id} steps={story.steps} />
    </>
  );
}

function TwoSides(props: { stacked: boolean; sides: (ReactElement | undefined)[] }): ReactElement {
  return props.stacked ? (
    <Column gap="inset">{props.sides}</Column>
  ) : (
    <Row gap="inset" align="top">
      {props.sides}
    </Row>
  );
}

function Words(props: { reflection: Reflection; assessedOn: string }): ReactElement[] {
  const day = dayOf(props.reflection);
  const when = day === props.assessedOn ? "" : ` · ${dateText(day, props.assessedOn)}`;
  return passagesOf(props.reflection).map(({ field, text }) => (
    <Column key={field} gap="none">
      <AppText kind="hint">{FIELD_NAMES[field] + when}</AppText>
      <AppText kind="words">{text}</AppText>
    </Column>
  ));
}

function StepsBetween({ steps }: { steps: readonly DoneStep[] }): ReactElement {
  const [shown, setShown] = useState(STEPS_AT_FIRST);
  if (steps.length === 0) return <AppText kind="hint">No steps done for it in between.</AppText>;
  return (
    <Column>
      <AppText kind="small" ink="soft">
        Steps done in between
      </AppText>
      {steps.slice(0, shown).map(({ id, text, goalTitle, day }) => (
        <Row key={id}>
          <Icon name="check" ink="gain" size={16} />
          <Column gap="none" fill>
            <AppText ink="strong">{text}</AppText>
            <AppText kind="hint">{`${dateText(day)} · ${goalTitle}`}</AppText>
          </Column>
        </Row>
      ))}
      {steps.length > shown && (
        <ActionButton
          label={`Show more steps (${steps.length - shown} left)`}
          tone="tinted"
          onPress={() => setShown(shown + MORE_STEPS)}
        />
      )}
    </Column>
  );
}
