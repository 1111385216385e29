import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { FirstFew } from "@/components/kit/first-few";
import { Column, Row } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { OwnWords } from "@/components/kit/own-words";
import { Quotation } from "@/components/kit/quotation";
import { UserText } from "@/components/kit/user-text";
import { useWindowShape } from "@/components/kit/window-shape";
import { type Pair, SIDES } from "@/lib/journal/compare/pairs";
import {
  type ChangeStory,
  type DoneStep,
  excerptOf,
  passagesOf,
} from "@/lib/journal/compare/stories";
import { dayOf } from "@/lib/journal/dates";
import type { Reflection } from "@/lib/journal/schema";
import { openingOf } from "@/lib/journal/text/opening";
import { passageName, passageText, sideName } from "@/lib/language/compare";
import { dateText } from "@/lib/language/dates";
import { assessmentDate } from "@/lib/language/history";
import { isolated } from "@/lib/language/names";

import { SideName } from "./side-name";

/** Longer passages read badly in half of a phone's width. */
const SHORT_PASSAGE = 90;
/** The narrowest column in which two short passages, or two long ones, read well side by side. */
const ROOM_FOR_TWO = { short: 330, long: 520 };

export function StoryExcerpt(props: { story: ChangeStory; change?: number }): ReactElement {
  return (
    <TwoSides room={ROOM_FOR_TWO.short}>
      {excerptOf(props.story, props.change).map(({ side, field, text }) => (
        <Quotation key={side} label={`${sideName(side)} · ${passageName(field)}`} numberOfLines={3}>
          {openingOf(passageText({ field, text }))}
        </Quotation>
      ))}
    </TwoSides>
  );
}

export function WholeStory({ pair, story }: { pair: Pair; story: ChangeStory }): ReactElement {
  const passages = [...story.earlier, ...story.later].flatMap(passagesOf);
  const wordy = passages.some(({ text }) => text.length > SHORT_PASSAGE);
  const silent = SIDES.filter((side) => story[side].length === 0 && !story.wants[side]);
  return (
    <>
      {silent.length === SIDES.length ? (
        <AppText>{t`Nothing written about it at either date.`}</AppText>
      ) : (
        <TwoSides room={silent.length > 0 ? Infinity : ROOM_FOR_TWO[wordy ? "long" : "short"]}>
          {SIDES.map((side) => (
            <Column key={side}>
              <SideName side={side} date={assessmentDate(pair[side])} />
              {silent.includes(side) && <AppText>{t`Nothing written about this area.`}</AppText>}
              <FirstFew items={story[side]}>
                {(reflection) => (
                  <Words key={reflection.id} reflection={reflection} assessedOn={pair[side].day} />
                )}
              </FirstFew>
              {story.wants[side] ? (
                <OwnWords label={t`Your focus`} text={story.wants[side]} />
              ) : null}
            </Column>
          ))}
        </TwoSides>
      )}
      <StepsBetween steps={story.steps} />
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
    <OwnWords key={field} label={passageName(field) + when} text={passageText({ field, text })} />
  ));
}

function StepsBetween({ steps }: { steps: readonly DoneStep[] }): ReactElement {
  if (steps.length === 0)
    return <AppText kind="hint">{t`No steps done for it in between.`}</AppText>;
  return (
    <Column>
      <AppText kind="small" ink="soft">
        {t`Steps done in between`}
      </AppText>
      <FirstFew items={steps} few={5}>
        {({ id, text, goalTitle, day }) => (
          <Row key={id}>
            <Icon name="check" ink="gain" size={16} />
            <Column gap="none" fill>
              <UserText kind="body" ink="strong">
                {text}
              </UserText>
              <AppText kind="hint">{`${dateText(day)} · ${isolated(goalTitle)}`}</AppText>
            </Column>
          </Row>
        )}
      </FirstFew>
    </Column>
  );
}
