import type { ReactElement } from "react";
import { StyleSheet, type ViewProps } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Row } from "@/components/kit/flow";
import { Dot } from "@/components/kit/marks";
import { useWindowShape } from "@/components/kit/window-shape";
import type { Slice } from "@/lib/journal/wheel/slices";
import { figureOrDash, scoreText } from "@/lib/language/figures";
import { areaName } from "@/lib/language/names";
import { GAPS } from "@/lib/look/scales";

/** Whether a grid of areas has room for two to a line. */
export function useTwoAbreast(): boolean {
  const { largeText, pageWidth } = useWindowShape();
  return !largeText && pageWidth >= 330;
}

/** Always as wide as "8.3", so that a drag never moves the name beside it. */
export function ScoreFigure({ score }: { score?: number }): ReactElement {
  return (
    <AppText kind="figureSmall" style={styles.score}>
      {figureOrDash(score).padStart(3, "\u00A0")}
    </AppText>
  );
}

interface NamedScoreProps extends Pick<ViewProps, "style"> {
  area: Pick<Slice, "id" | "name" | "color">;
  score?: number;
}

export function NamedScore({ area, score, style }: NamedScoreProps): ReactElement {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${areaName(area)}: ${scoreText(score)}`}
      style={style}
    >
      <Dot colour={area.color} />
      <AppText kind="small" ink="soft" fill>
        {areaName(area)}
      </AppText>
      <ScoreFigure score={score} />
    </Row>
  );
}

export function ScoreList({ slices }: { slices: readonly Slice[] }): ReactElement {
  const cell = useTwoAbreast() ? styles.half : styles.whole;
  return (
    <Row wrap spread align="top" style={styles.list}>
      {slices.map((slice) => (
        <NamedScore key={slice.id} area={slice} score={slice.score} style={cell} />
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
