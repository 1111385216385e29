import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { ChangePill, Dot } from "@/components/kit/marks";
import { Panel, Section } from "@/components/kit/panel";
import { changeWords } from "@/lib/journal/scores";
import type { YearFigures } from "@/lib/journal/year/figures";
import { largestMoves, type Move, wordsAbout } from "@/lib/journal/year/moves";
import {
  missingMoveSentence,
  moveSentence,
  moveTitle,
  reflectionParts,
} from "@/lib/journal/year/sentences";
import { GAPS } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";

import { CardGrid } from "./card-grid";
import { OwnWords } from "./own-words";

/** The areas that moved most from their first check-in to their last, in the user's own words. */
export function LargestMoves({ figures }: { figures: YearFigures }): ReactElement {
  const moves = largestMoves(figures);
  const missing = missingMoveSentence(moves);
  const params = { from: figures.checkIns[0]?.item.id, to: figures.checkIns.at(-1)?.item.id };
  return (
    <Section title="What moved most">
      {moves.length > 0 && (
        <CardGrid>
          {moves.map((move) => (
            <MoveCard
              key={move.area.id}
              move={move}
              title={moveTitle(move, moves)}
              year={figures.year}
            />
          ))}
        </CardGrid>
      )}
      {missing ? <AppText>{missing}</AppText> : null}
      <ActionButton
        tone="outline"
        label="Compare first and last check-in"
        onPress={() => router.push({ pathname: "/wheel/compare", params }, { withAnchor: true })}
      />
    </Section>
  );
}

function MoveCard({
  move,
  title,
  year,
}: {
  move: Move;
  title: string;
  year: number;
}): ReactElement {
  const { area, change } = move;
  const reflections = useJournal((journal) => journal.reflections);
  const words = wordsAbout(reflections, area.id, year);
  const label = `${title}: ${area.name}, ${changeWords(change)}. ${moveSentence(move)}`;
  return (
    <Panel featured style={styles.card}>
      <Column gap="tight" accessible role="group" aria-label={label}>
        <AppText kind="caps">{title}</AppText>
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
      {words.length === 0 && (
        <AppText kind="hint">{`Nothing written about it in ${year}.`}</AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: GAPS.inset },
  quote: { borderLeftWidth: 2, paddingLeft: GAPS.loose },
});
