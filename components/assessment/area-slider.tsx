import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { Dot } from "@/components/kit/marks";
import { scoreBand, statementsFor } from "@/lib/content/statements";
import { sliderScore } from "@/lib/journal/assessment/draft";
import { hasText } from "@/lib/journal/fields";
import type { LifeArea } from "@/lib/journal/schema";
import { scoreText } from "@/lib/journal/scores";
import { useAssessmentDraft, usePreviousScores, useRecentScores } from "@/lib/state/assessment";

import { rateArea } from "./rate-area";
import { ScoreTrack } from "./score-track";

/** The user's own picture of a 10 if there is one, or else what the area covers. */
export function areaGuide({ name, vision }: LifeArea): string {
  return hasText(vision) ? `Your 10: ${vision.trim()}` : statementsFor(name).covers;
}

/** Reads only its own score from the draft, so that rating one area re-renders no other. */
export function AreaSlider({ area, width }: { area: LifeArea; width: number }): ReactElement {
  const recent = useRecentScores();
  const previous = usePreviousScores()?.[area.id];
  const score = useAssessmentDraft((draft) => sliderScore(draft, area.id, recent));
  const touched = useAssessmentDraft((draft) => area.id in draft.sliders);
  const was = previous === undefined ? "" : `Was ${scoreText(previous)}`;
  const untouched =
    previous === undefined
      ? "Not touched yet"
      : previous === score
        ? "Unchanged"
        : `Not touched · ${was}`;
  const status = touched ? was : untouched;

  return (
    <Column gap="none">
      <Row aria-hidden>
        <Dot colour={area.color} />
        <Row fill wrap align="baseline" style={styles.name}>
          <AppText kind="strong">{area.name}</AppText>
          <AppText kind="hint">{status}</AppText>
        </Row>
        <AppText kind="figure" ink={touched ? "strong" : "quiet"}>
          {score}
        </AppText>
      </Row>
      <AppText kind="hint" numberOfLines={3}>
        {areaGuide(area)}
      </AppText>
      <ScoreTrack
        label={area.name}
        score={score}
        words={[scoreBand(score), status].filter(hasText).join(". ")}
        previous={previous}
        colour={area.color}
        width={width}
        onChange={(next) => rateArea(area.id, next)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ name: { rowGap: 0 } });
