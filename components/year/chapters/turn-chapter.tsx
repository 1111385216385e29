import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { OwnWords } from "@/components/kit/own-words";
import { UserText } from "@/components/kit/user-text";
import { useWindowShape } from "@/components/kit/window-shape";
import type { YearStory } from "@/lib/journal/year/story";
import type { TurnStory } from "@/lib/journal/year/turn-stories";
import type { TurnKind } from "@/lib/journal/year/turning-points";
import {
  steadySentence,
  turnDays,
  turnHeadline,
  turnLabel,
  turnPassages,
  turnTitle,
} from "@/lib/language/turning-points";

import { ChapterHeading } from "./chapter-heading";
import { TiedTurns, TurnChart, TurnNotes } from "../turn-parts";

/** The way back, the rise or the dip. */
export function TurnChapter({ story, kind }: { story: YearStory; kind: TurnKind }): ReactElement {
  const steady = steadySentence(story);
  return (
    <>
      <TiedTurns tied={story.turns.get(kind) ?? []}>
        {(told) => <AreaTurn key={told.lead.row.area.id} told={told} />}
      </TiedTurns>
      {steady ? (
        <AppText kind="words" ink="soft">
          {steady}
        </AppText>
      ) : null}
    </>
  );
}

function AreaTurn({ told }: { told: TurnStory }): ReactElement {
  const { pageWidth } = useWindowShape();
  const { lead } = told;
  return (
    <Column gap="inset">
      <Column>
        <ChapterHeading above={turnTitle(lead)} title={turnHeadline(lead)} />
        <Column accessible role="group" aria-label={turnLabel(lead)}>
          <AppText kind="hint">{turnDays(lead)}</AppText>
        </Column>
        <TurnChart told={told} width={pageWidth} height={180} />
        <TurnNotes told={told} />
      </Column>
      {turnPassages(told).map(({ id, ...passage }) => (
        <Passage key={id} {...passage} />
      ))}
    </Column>
  );
}

/** About three lines of large type on a phone. */
const SHORT_PASSAGE = 100;

function Passage({ label, text }: { label: string; text: string }): ReactElement {
  const { largeText } = useWindowShape();
  if (largeText || text.length > SHORT_PASSAGE) return <OwnWords label={label} text={text} />;
  return (
    <Column gap="tight">
      <AppText kind="hint">{label}</AppText>
      <UserText kind="heading">{text.trim()}</UserText>
    </Column>
  );
}
