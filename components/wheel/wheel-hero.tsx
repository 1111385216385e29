import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { ChangePill, NamedFigure } from "@/components/kit/marks";
import { figuresOf } from "@/lib/journal/wheel/figures";
import { cornerDepth } from "@/lib/journal/wheel/geometry";
import type { Slice } from "@/lib/journal/wheel/slices";
import { averageText, changeWords, scoreText } from "@/lib/language/figures";

import { openArea } from "./area-rows";
import { LifeWheel } from "./life-wheel";

const LARGEST_WHEEL = 480;
/** A corner figure with its name, at the usual text size. */
const CORNER = { width: 56, height: 42 };

/** The wheel with a figure in each corner that the circle leaves empty. */
export function WheelHero({ slices }: { slices: readonly Slice[] }): ReactElement {
  const { columnWidth, height, textScale } = useWindowShape();
  const size = Math.min(columnWidth, LARGEST_WHEEL, Math.max(300, height - 340));
  const overlap = Math.min(CORNER.height, cornerDepth(size, CORNER.width * textScale));
  const figures = figuresOf(slices);
  const change = figures?.averageChange;
  return (
    <View aria-hidden={!figures} style={styles.hero}>
      {figures && (
        <Row spread align="top" style={[styles.corners, { marginBottom: -overlap }]}>
          <View style={styles.average}>
            <NamedFigure label={t`Average`} value={averageText(figures.average)} />
            {change !== undefined && <AverageChange change={change} />}
          </View>
          <NamedFigure label={t`Highest`} value={scoreText(figures.highest)} align="right" />
        </Row>
      )}
      <LifeWheel
        slices={slices.map((slice) => ({ ...slice, earlier: undefined }))}
        size={size}
        figures={figures !== undefined}
        onPressArea={openArea}
      />
      {figures && (
        <Row spread style={[styles.corners, { marginTop: -overlap }]}>
          <NamedFigure label={t`Lowest`} value={scoreText(figures.lowest)} />
          <NamedFigure
            label={t({ message: "Spread", comment: "The highest score minus the lowest" })}
            value={scoreText(figures.spread)}
            align="right"
          />
        </Row>
      )}
    </View>
  );
}

function AverageChange({ change }: { change: number }): ReactElement {
  const moved = changeWords(change, averageText);
  return (
    <View accessible role="group" aria-label={t`Average: ${moved}`}>
      <ChangePill change={change} show={averageText} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Capped, so that on a tablet the figures stay beside the wheel.
  hero: { width: "100%", maxWidth: LARGEST_WHEEL + CORNER.width, alignSelf: "center" },
  corners: { zIndex: 1, pointerEvents: "none" },
  average: { alignItems: "flex-start" },
});
