import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { Dot } from "@/components/kit/marks";
import { scoreBand, statementsFor } from "@/lib/content/statements";
import type { LifeArea } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import { ownTen, sliderStatus } from "@/lib/language/assessment";
import { GAPS } from "@/lib/look/scales";
import {
  rateArea,
  useAssessmentDraft,
  useDraftScore,
  usePreviousScores,
} from "@/lib/state/assessment";

import { ScoreTrack } from "./score-track";

export function AreaSliders(props: { areas: readonly LifeArea[]; width: number }): ReactElement {
  const { areas, width } = props;
  return (
    <Column style={styles.sliders}>
      <Row spread align="top" style={styles.ends}>
        <AppText kind="hint">{`0 · ${scoreBand(0)}`}</AppText>
        <AppText kind="hint" align="right">{`10 · ${scoreBand(10)}`}</AppText>
      </Row>
      {areas.map((area) => (
        <AreaSlider key={area.id} area={area} width={width} />
      ))}
    </Column>
  );
}

function AreaSlider({ area, width }: { area: LifeArea; width: number }): ReactElement {
  const previous = usePreviousScores()?.[area.id];
  const score = useDraftScore(area.id);
  const touched = useAssessmentDraft((draft) => area.id in draft.sliders);
  const status = sliderStatus(score, touched, previous);
  // What an area covers is said the first time only, which leaves room for more sliders.
  const guide = ownTen(area) ?? (previous === undefined && statementsFor(area.name).covers);

  return (
    <View>
      <Row aria-hidden>
        <Dot colour={area.color} />
        <Row fill wrap align="baseline" style={styles.name}>
          <AppText kind="strong">{area.name}</AppText>
          <AppText kind="hint">{status}</AppText>
        </Row>
        <AppText
          kind="figure"
          ink={touched ? "strong" : "quiet"}
          align="right"
          style={styles.score}
        >
          {score}
        </AppText>
      </Row>
      {guide ? (
        <AppText kind="hint" numberOfLines={3}>
          {guide}
        </AppText>
      ) : null}
      <ScoreTrack
        label={area.name}
        score={score}
        words={[scoreBand(score), status].filter(hasText).join(". ")}
        previous={previous}
        colour={area.color}
        width={width}
        onChange={(next) => rateArea(area.id, next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sliders: { paddingBottom: GAPS.inset },
  ends: { marginBottom: GAPS.tight },
  name: { rowGap: 0 },
  // Room for 10, so that reaching it does not wrap the name and move the track.
  score: { minWidth: 20, flexShrink: 0 },
});
