import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { Dot } from "@/components/kit/marks";
import type { Assessment, LifeArea } from "@/lib/journal/schema";
import { scoreText } from "@/lib/journal/scores";
import { GAPS } from "@/lib/look/scales";

/** The width of one cell in a grid of areas: two to a line when there is room. */
export function useCellWidth(): { width: `${number}%` } {
  const { largeText, pageWidth } = useWindowShape();
  return largeText || pageWidth < 330 ? styles.whole : styles.half;
}

export function AreaScore({ area, score }: { area: LifeArea; score?: number }): ReactElement {
  return (
    <Row accessible role="group" aria-label={`${area.name}: ${scoreText(score)}`}>
      <Dot colour={area.color} />
      <AppText kind="small" ink="soft" fill>
        {area.name}
      </AppText>
      <AppText kind="figureSmall" style={styles.score}>
        {scoreText(score)}
      </AppText>
    </Row>
  );
}

export function ScoreList(
  props: { areas: readonly LifeArea[] } & Pick<Assessment, "scores">,
): ReactElement {
  const cell = useCellWidth();
  return (
    <Row wrap spread align="top" style={styles.list}>
      {props.areas.map((area) => (
        <View key={area.id} style={cell}>
          <AreaScore area={area} score={props.scores[area.id]} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { columnGap: 0, paddingVertical: GAPS.row },
  score: { flexShrink: 0 },
  whole: { width: "100%" },
  half: { width: "48%" },
});
