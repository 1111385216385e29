import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { useWindowShape } from "@/components/kit/look";
import { OwnWords } from "@/components/kit/own-words";
import { type Pair, SIDES } from "@/lib/journal/compare/pairs";
import {
  type AreaStory,
  type DoneStep,
  excerptOf,
  passagesOf,
} from "@/lib/journal/compare/stories";
import { dayOf } from "@/lib/journal/dates";
import type { Reflection } from "@/lib/journal/schema";
import { openingOf } from "@/lib/journal/text/opening";
import { dateText } from "@/lib/language/dates";
import { assessmentDate } from "@/lib/language/history";

import { SIDE_NAMES, SideName } from "./side-name";

const FIELD_NAMES = { goingWell: "Going well", toChange: "Want to change", feeling: "Feeling" };
/** Longer passages read badly in half of a phone's width. */
const SHORT_PASSAGE = 90;
const STEPS_AT_FIRST = 5;
const MORE_STEPS = 20;
/** The narrowest column in which two short passages, or two long ones, read well side by side. */
const ROOM_FOR_TWO = { short: 330, long: 520 };

export function StoryExcerpt(props: { story: AreaStory; change?: number }): ReactElement {
  return (
    <TwoSides room={ROOM_FOR_TWO.short}>
      {excerptOf(props.story, props.change).map(({ side, field, text }) => (
        <Column key={side} gap="none">
          <AppText kind="hint">{`${SIDE_NAMES[side]} · ${FIELD_NAMES[field].toLowerCase()}`}</AppText>
          <AppText kind="words" numberOfLines={3}>
            {openingOf(text)}
          </AppText>
        </Column>
      ))}
    </TwoSides>
  );
}

export function WholeStory({ pair, story }: { pair: Pair; story: AreaStory }): ReactElement {
  const passages = [...story.earlier, ...story.later].flatMap(passagesOf);
  const wordy = passages.some(({ text }) => text.length > SHORT_PASSAGE);
  const lopsided = SIDES.some((side) => story[side].length === 0);
  return (
    <>
      {passages.length === 0 ? (
        <AppText>Nothing written about it at either date.</AppText>
      ) : (
        <TwoSides room={lopsided ? Infinity : ROOM_FOR_TWO[wordy ? "long" : "short"]}>
          {SIDES.map((side) => (
            <Column key={side}>
              <SideName side={side} date={assessmentDate(pair[side])} />
              {story[side].length === 0 && <AppText>Nothing written about this area.</AppText>}
              {story[side].map((reflection) => (
                <Words key={reflection.id} reflection={reflection} assessedOn={pair[side].day} />
              ))}
            </Column>
          ))}
        </TwoSides>
      )}
      <StepsBetween key={pair.earlier.id + pair.later.id} steps={story.steps} />
    </>
  );
}

/** Side by side in a column at least as wide as `room`, and otherwise one under the other. */
function TwoSides({ room, children }: { room: number; children: ReactElement[] }): ReactElement {
  const { largeText, columnWidth } = useWindowShape();
  if (largeText || columnWidth < room) return <Column gap="inset">{children}</Column>;
  return (
    <Row gap="inset" align="top">
      {children.map((side) => (
        <Column key={side.key} fill>
          {side}
        </Column>
      ))}
    </Row>
  );
}

function Words(props: { reflection: Reflection; assessedOn: string }): ReactElement[] {
  const day = dayOf(props.reflection);
  const when = day === props.assessedOn ? "" : ` · ${dateText(day, props.assessedOn)}`;
  return passagesOf(props.reflection).map(({ field, text }) => (
    <OwnWords key={field} label={FIELD_NAMES[field] + when} text={text} />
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
