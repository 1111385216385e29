import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { openCompare } from "@/components/history/assessment-actions";
import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { OwnWords } from "@/components/kit/own-words";
import { Panel } from "@/components/kit/panel";
import { useWindowShape } from "@/components/kit/window-shape";
import type { YearStory } from "@/lib/journal/year/story";
import type { TurnStory } from "@/lib/journal/year/turn-stories";
import {
  steadySentence,
  turnDays,
  turnHeadline,
  turnLabel,
  turnPassages,
  turnTitle,
} from "@/lib/language/turning-points";
import { GAPS } from "@/lib/look/scales";

import { TiedTurns, TurnChart, TurnNotes } from "./turn-parts";

/** The way back, the rise and the dip, each on a card. Areas that tie share one. */
export function TurningPoints({ story }: { story: YearStory }): ReactElement | null {
  const { assessments } = story.figures;
  if (assessments.length < 2) return null;
  const steady = steadySentence(story);
  const ends = { from: assessments[0]?.item.id, to: assessments.at(-1)?.item.id };
  return (
    <Column>
      {[...story.turns].map(([kind, tied], at) => (
        <Panel key={`${story.year} ${kind}`} featured={at === 0} style={styles.card}>
          <TiedTurns tied={tied}>{(told) => <AreaTurns told={told} />}</TiedTurns>
        </Panel>
      ))}
      {steady ? (
        <Panel>
          <AppText kind="subheading">{steady}</AppText>
        </Panel>
      ) : null}
      <ActionButton
        tone="outline"
        label={t`Compare first and last assessment`}
        onPress={() => openCompare("summary", ends)}
      />
    </Column>
  );
}

function AreaTurns({ told }: { told: TurnStory }): ReactElement {
  const { columnWidth, hasColumns } = useWindowShape();
  const width = columnWidth - 2 * (GAPS.inset + 1);
  const { lead } = told;
  const passages = turnPassages(told);
  return (
    <Column gap="loose" style={hasColumns && styles.abreast}>
      <Column style={{ width }}>
        <Column gap="tight" accessible role="group" aria-label={turnLabel(lead)}>
          <Row spread wrap gap="none">
            <AppText kind="caps">{turnTitle(lead)}</AppText>
            <AppText kind="hint">{turnDays(lead)}</AppText>
          </Row>
          <AppText kind="heading">{turnHeadline(lead)}</AppText>
        </Column>
        <TurnChart told={told} width={width} height={hasColumns ? 130 : 104} />
        <TurnNotes told={told} />
      </Column>
      {passages.length > 0 && (
        <Column fill={hasColumns}>
          {passages.map(({ id, ...passage }) => (
            <OwnWords key={id} {...passage} />
          ))}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAPS.loose },
  abreast: { flexDirection: "row", alignItems: "center", gap: 2 * GAPS.section },
});
