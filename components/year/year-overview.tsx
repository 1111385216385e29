import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EarlierWheelButton } from "@/components/history/earlier-wheel-button";
import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { NamedFigure } from "@/components/kit/marks";
import { EmptyState, Panel } from "@/components/kit/panel";
import { useWindowShape } from "@/components/kit/window-shape";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { monthNumber, yearOf } from "@/lib/journal/dates";
import { dayToAddIn } from "@/lib/journal/history/earlier-wheel";
import { averageWheel, type YearFigures } from "@/lib/journal/year/figures";
import { averageText } from "@/lib/language/figures";
import { coverageSentence, headlineFigures, bestAndWeakest } from "@/lib/language/year";
import { GAPS } from "@/lib/look/scales";
import { useToday } from "@/lib/state/surroundings";

const WHEEL_SIZE = 320;
/** The longest name that reads well on a card of half the width. */
const SHORT_NAME = 18;

/** The year's totals, and its best and weakest areas. A wide window has room for its average wheel. */
export function YearOverview({ figures }: { figures: YearFigures }): ReactElement {
  const { hasColumns } = useWindowShape();
  const rated = figures.areas.length > 0;
  return (
    <Column gap="loose">
      <Totals figures={figures} />
      {rated && <BestAndWeakest figures={figures} />}
      {rated && hasColumns && (
        <LifeWheel slices={averageWheel(figures)} size={WHEEL_SIZE} figures show={averageText} />
      )}
    </Column>
  );
}

export function UnratedYear({ figures }: { figures: YearFigures }): ReactElement {
  const today = useToday();
  return (
    <EmptyState
      title={coverageSentence(figures, today)}
      message={t`Two assessments are enough to see what a year changed.`}
    >
      {figures.year === yearOf(today) && (
        <ActionButton
          label={t`Rate my areas`}
          onPress={() => router.push("/wheel/assess", { withAnchor: true })}
        />
      )}
      {figures.year < yearOf(today) && (
        <EarlierWheelButton
          tab="summary"
          day={dayToAddIn(monthNumber(`${figures.year}-12-01`), today)}
        />
      )}
    </EmptyState>
  );
}

function Totals({ figures }: { figures: YearFigures }): ReactElement {
  const { columnWidth, largeText } = useWindowShape();
  const inPairs = largeText || columnWidth < 330;
  return (
    <Row spread wrap>
      {headlineFigures(figures).map((figure) => (
        <View key={figure.label} style={inPairs && styles.paired}>
          <NamedFigure {...figure} />
        </View>
      ))}
    </Row>
  );
}

function BestAndWeakest({ figures }: { figures: YearFigures }): ReactElement {
  const ends = bestAndWeakest(figures);
  const stacked = useWindowShape().largeText || ends.some(({ text }) => text.length > SHORT_NAME);
  return (
    <Row wrap align="stretch">
      {ends.map(({ label, text, spoken, caveats }) => (
        <Panel key={label} style={[styles.finding, stacked ? styles.whole : styles.half]}>
          <View accessible role="group" aria-label={`${label}: ${spoken}`}>
            <AppText kind="hint">{label}</AppText>
            <AppText kind="strong">{text}</AppText>
          </View>
          {caveats.length > 0 && <AppText kind="hint">{caveats.join("\n")}</AppText>}
        </Panel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  finding: { gap: 0, paddingVertical: GAPS.loose },
  half: { flexGrow: 1, flexBasis: "40%" },
  whole: { width: "100%" },
  paired: { minWidth: "47%" },
});
