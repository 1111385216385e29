import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { ChangePill, NamedFigure } from "@/components/kit/marks";
import { figuresOf } from "@/lib/journal/assessment/standing";
import { averageText, changeWords, scoreText } from "@/lib/journal/scores";
import type { Slice } from "@/lib/journal/wheel-slices";

import { openArea } from "./area-rows";
import { LifeWheel } from "./life-wheel";

const LARGEST_WHEEL = 480;

/** The wheel with a figure in each corner that the circle leaves empty. */
export function WheelHero({ slices }: { slices: readonly Slice[] }): ReactElement {
  const { columnWidth, largeText, height } = useWindowShape();
  const size = Math.min(columnWidth, LARGEST_WHEEL, Math.max(300, height - 340));
  const figures = figuresOf(slices);
  const change = figures?.averageChange;
  return (
    <Column gap="none" aria-hidden={!figures}>
      {figures && (
        <Row spread wrap align="top" style={!largeText && styles.above}>
          <Column gap="none" style={styles.average}>
            <NamedFigure label="Average" value={averageText(figures.average)} />
            {change !== undefined && (
              <View
                accessible
                role="group"
                aria-label={`Average ${changeWords(change, averageText)}`}
              >
                <ChangePill change={change} show={averageText} />
              </View>
            )}
          </Column>
          <NamedFigure label="Highest" value={scoreText(figures.highest)} align="right" />
        </Row>
      )}
      <LifeWheel
        slices={slices.map((slice) => ({ ...slice, earlier: undefined }))}
        size={size}
        figures={figures !== undefined}
        onPressArea={openArea}
      />
      {figures && (
        <Row spread wrap style={!largeText && styles.below}>
          <NamedFigure label="Lowest" value={scoreText(figures.lowest)} />
          <NamedFigure label="Spread" value={scoreText(figures.spread)} align="right" />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  above: { height: 62, marginBottom: -42, zIndex: 1, pointerEvents: "none" },
  below: { marginTop: -26, pointerEvents: "none" },
  average: { alignItems: "flex-start" },
});
