import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { openCompare } from "@/components/history/assessment-actions";
import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { ChangePill, Dot } from "@/components/kit/marks";
import { OwnWords } from "@/components/kit/own-words";
import { Panel, Section } from "@/components/kit/panel";
import { groupedBy } from "@/lib/journal/collections";
import type { Reflection } from "@/lib/journal/schema";
import type { YearFigures } from "@/lib/journal/year/figures";
import { largestMoves, type Move, wordsAbout } from "@/lib/journal/year/moves";
import { changeWords } from "@/lib/language/figures";
import { areaName } from "@/lib/language/names";
import {
  missingMoveSentence,
  moveSentence,
  moveTitle,
  reflectionParts,
} from "@/lib/language/year-story";
import { GAPS } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";

import { CardGrid } from "./card-grid";

/** The areas that moved most from their first assessment to their last, in the user's own words. */
export function LargestMoves({ figures }: { figures: YearFigures }): ReactElement {
  const moves = largestMoves(
    figures,
    useJournal((journal) => journal.questionAnswers),
  );
  const missing = missingMoveSentence(moves);
  const request = {
    from: figures.assessments[0]?.item.id,
    to: figures.assessments.at(-1)?.item.id,
  };
  return (
    <Section title={t`What moved most`}>
      {moves.length > 0 && (
        <CardGrid>
          {[...groupedBy(moves, (move) => moveTitle(move, moves))].map(([title, tied]) => (
            <MovesCard key={title} title={title} moves={tied} year={figures.year} />
          ))}
        </CardGrid>
      )}
      {missing ? <AppText>{missing}</AppText> : null}
      <ActionButton
        tone="outline"
        label={t`Compare first and last assessment`}
        onPress={() => openCompare("summary", request)}
      />
    </Section>
  );
}

/** The rise or the dip. Areas that tie share its card. */
function MovesCard(props: { title: string; moves: Move[]; year: number }): ReactElement {
  const { title, moves, year } = props;
  const reflections = useJournal((journal) => journal.reflections);
  const told = moves.map((move) => ({ move, words: wordsAbout(reflections, move.area.id, year) }));
  return (
    <Panel featured>
      <AppText kind="caps" aria-hidden>
        {title}
      </AppText>
      <Column gap="inset">
        {told.map((each) => (
          <AreaMove key={each.move.area.id} title={title} {...each} />
        ))}
      </Column>
      {told.every(({ words }) => words.length === 0) && (
        <AppText kind="hint">
          {moves.length > 1
            ? t`Nothing written about these areas in ${year}.`
            : t`Nothing written about this area in ${year}.`}
        </AppText>
      )}
    </Panel>
  );
}

function AreaMove(props: { title: string; move: Move; words: Reflection[] }): ReactElement {
  const { title, move, words } = props;
  const { area, change } = move;
  const label = `${title}: ${areaName(area)}, ${changeWords(change)}. ${moveSentence(move)}`;
  return (
    <>
      <Column gap="none" accessible role="group" aria-label={label}>
        <Row>
          <Dot colour={area.color} />
          <AppText kind="heading" fill>
            {areaName(area)}
          </AppText>
          <ChangePill change={change} />
        </Row>
        <AppText>{moveSentence(move)}</AppText>
      </Column>
      {words.map((reflection) => (
        <Column key={reflection.id} style={[styles.quote, { borderColor: area.color }]}>
          {reflectionParts(reflection).map((part) => (
            <OwnWords key={part.label} {...part} />
          ))}
        </Column>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 2, paddingLeft: GAPS.loose },
});
