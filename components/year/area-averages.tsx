import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { themedStyles, useWindowShape } from "@/components/kit/look";
import { ChangePill, Dot } from "@/components/kit/marks";
import { Section } from "@/components/kit/panel";
import type { AreaYear, YearFigures } from "@/lib/journal/year/figures";
import { TREND_SIZE, trendPaths } from "@/lib/journal/year/trend-geometry";
import { averageText } from "@/lib/language/figures";
import { areaName } from "@/lib/language/names";
import { areaSentence, baselineText, timesRatedText } from "@/lib/language/year";
import { GAPS } from "@/lib/look/scales";
import { useToday } from "@/lib/state/surroundings";

/** Each area's trend through the months, its average, and its change from the year before. */
export function AreaAverages({ figures }: { figures: YearFigures }): ReactElement {
  const baseline = baselineText(figures, useToday());
  return (
    <Section
      title={t`Area by area`}
      aside={
        baseline && (
          <AppText kind="small" ink="soft">
            {baseline}
          </AppText>
        )
      }
    >
      <View>
        {figures.areas.map((row) => (
          <AreaRow
            key={row.area.id}
            row={row}
            figures={figures}
            compared={baseline !== undefined}
          />
        ))}
      </View>
    </Section>
  );
}

function AreaRow(props: { row: AreaYear; figures: YearFigures; compared: boolean }): ReactElement {
  const { row, figures, compared } = props;
  const styles = useStyles();
  const { largeText } = useWindowShape();
  const timesRated = timesRatedText(row, figures);
  return (
    <Row
      wrap
      accessible
      role="group"
      aria-label={areaSentence(row, figures.year)}
      style={styles.row}
    >
      <Row style={largeText ? styles.ownLine : styles.name}>
        <Dot colour={row.area.color} />
        <Column gap="none" fill>
          <AppText kind="strong">{areaName(row.area)}</AppText>
          {timesRated ? <AppText kind="hint">{timesRated}</AppText> : null}
        </Column>
      </Row>
      {figures.months > 1 && <TrendLine row={row} hasGaps={figures.months < 12} />}
      <AppText kind="figure" align="right" style={styles.average}>
        {averageText(row.average)}
      </AppText>
      {compared && (
        <View style={styles.change}>
          {row.change !== undefined && <ChangePill change={row.change} show={averageText} />}
        </View>
      )}
    </Row>
  );
}

/** In a year with gaps, a ghost of the twelve months shows where a short line stands. */
function TrendLine({
  row: { area, monthly },
  hasGaps,
}: {
  row: AreaYear;
  hasGaps: boolean;
}): ReactElement {
  const { width, height } = TREND_SIZE;
  const scale = useWindowShape().columnWidth < 320 ? 0.65 : 1;
  const { solid, faint } = trendPaths(monthly);
  const pen = {
    fill: "none",
    stroke: area.color,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  } as const;
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
      aria-hidden
    >
      {hasGaps && (
        <Rect width={width} height={height} rx={6} fill={area.color} fillOpacity={0.08} />
      )}
      {faint ? <Path {...pen} d={faint} strokeOpacity={0.45} /> : null}
      <Path {...pen} d={solid} strokeWidth={2.2} />
    </Svg>
  );
}

const useStyles = themedStyles((look) => ({
  row: {
    minHeight: 46,
    alignContent: "center",
    paddingVertical: GAPS.tight,
    borderTopWidth: 1,
    borderColor: look.hairline,
  },
  name: { flex: 1 },
  ownLine: { width: "100%" },
  average: { minWidth: 39 },
  change: { minWidth: 44, alignItems: "flex-end" },
}));
