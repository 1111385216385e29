import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { Dot } from "@/components/kit/marks";
import { useWindowShape } from "@/components/kit/window-shape";
import type { AreaYear, YearFigures } from "@/lib/journal/year/figures";
import { TREND_SIZE, trendPaths } from "@/lib/journal/year/trend-geometry";
import { averageText, figureOrDash } from "@/lib/language/figures";
import { areaName } from "@/lib/language/names";
import { areaSentence, timesRatedText } from "@/lib/language/year";
import { GAPS } from "@/lib/look/scales";

/**
 * Each area's trend through the months, and its average. The year before's stands beside it, since a
 * signed difference would seem to contradict a rise or dip within the year.
 */
export function AreaAverages({ figures }: { figures: YearFigures }): ReactElement {
  const styles = useStyles();
  const { year, areas } = figures;
  const compared = areas.some(({ before }) => before !== undefined);
  const column = useFigureColumn();
  return (
    <View>
      <Row style={styles.head}>
        <AppText kind="caps" level={2} fill>{t`Each area's average`}</AppText>
        {compared &&
          [year - 1, year].map((each) => (
            <AppText key={each} kind="hint" align="right" aria-hidden style={column}>
              {each}
            </AppText>
          ))}
      </Row>
      {areas.map((row) => (
        <AreaRow key={row.area.id} row={row} figures={figures} compared={compared} />
      ))}
    </View>
  );
}

function useFigureColumn(): { minWidth: number } {
  return { minWidth: 39 * Math.min(2, useWindowShape().textScale) };
}

function AreaRow(props: { row: AreaYear; figures: YearFigures; compared: boolean }): ReactElement {
  const { row, figures, compared } = props;
  const styles = useStyles();
  const { largeText } = useWindowShape();
  const column = useFigureColumn();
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
      {compared && (
        <AppText kind="figureSmall" ink="quiet" align="right" style={column}>
          {figureOrDash(row.before, averageText)}
        </AppText>
      )}
      <AppText kind="figure" align="right" style={column}>
        {averageText(row.average)}
      </AppText>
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
    justifyContent: "flex-end",
    paddingVertical: GAPS.tight,
    borderTopWidth: 1,
    borderColor: look.hairline,
  },
  name: { flex: 1 },
  ownLine: { width: "100%" },
  head: { paddingBottom: GAPS.row },
}));
