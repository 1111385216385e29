import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { openCompare } from "@/components/history/check-in-actions";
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
import { missingMoveSentence, moveSentence, moveTitle, reflectionParts } from "@/lib/language/year";
import { GAPS } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";

import { CardGrid } from "./card-grid";

/** The areas that moved most from their first check-in to their last, in the user's own words. */
export function LargestMoves({ figures }: { figures: YearFigures }): ReactElement {
  const moves = largestMoves(figures);
  const missing = missingMoveSentence(moves);
  const request = { from: figures.checkIns[0]?.item.id, to: figures.checkIns.at(-1)?.item.id };
  return (
    <Section title="What moved most">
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
        label="Compare first and last check-in"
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
        <AppText kind="hint">{`Nothing written about ${moves.length > 1 ? "them" : "it"} in ${year}.`}</AppText>
      )}
    </Panel>
  );
}

function AreaMove(props: { title: string; move: Move; words: Reflection[] }): ReactElement {
  const { title, move, words } = props;
  const { area, change } = move;
  const label = `${title}: ${area.name}, ${changeWords(change)}. ${moveSentence(move)}`;
  return (
    <>
      <Column gap="none" accessible role="group" aria-label={label}>
        <Row>
          <Dot colour={area.color} />
          <AppText kind="heading" fill>
            {area.name}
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
