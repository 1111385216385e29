import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { Panel } from "@/components/kit/panel";
import { Scrubber } from "@/components/kit/scrubber";
import { useWindowShape } from "@/components/kit/window-shape";
import { announce } from "@/lib/device/announce";
import { haptic } from "@/lib/device/haptics";
import type { DatedAssessment } from "@/lib/journal/history/assessments";
import { type AreaLine, areaLines } from "@/lib/journal/history/lines";
import { nearestIndex, type TimeAxis, timeAxis } from "@/lib/journal/history/time-axis";
import { slicesOf } from "@/lib/journal/wheel/slices";
import { describeWheel } from "@/lib/language/figures";
import { assessmentDate } from "@/lib/language/history";
import { GAPS } from "@/lib/look/scales";
import { useAreas } from "@/lib/state/use-areas";

import { AreaLegend, type PickProps } from "./area-legend";
import { Cursor, TickLabels } from "./chart-marks";
import { LinePlot, PLOT_MARGIN } from "./line-plot";
import { NamedScore } from "./score-list";

/** With more, the date above is out of view while the last are read, so it is repeated below. */
const STRIPS_IN_VIEW = 8;

interface HistoryChartProps extends PickProps {
  assessments: readonly DatedAssessment[];
  /** Gives each area a strip of its own, which stays clear however many years it holds. */
  apart: boolean;
}

interface PlotPlace {
  axis: TimeAxis;
  width: number;
}

export function HistoryChart(props: HistoryChartProps): ReactElement {
  const { assessments } = props;
  const width = useWindowShape().pageWidth - 2 * (GAPS.loose + 1);
  const lines = areaLines(useAreas(), assessments);
  const days = assessments.map(({ day }) => day);
  const axis = timeAxis(days, PLOT_MARGIN.left, width - PLOT_MARGIN.right);
  return (
    <>
      <ReadableChart {...props} lines={lines} axis={axis} width={width} />
      <AppText kind="hint">
        {assessments.length > 1
          ? t`Touch or drag to read a date. Lines run from 0 to 10, and break where an area wasn't rated.`
          : t`One assessment in this range gives each area one point. A second draws the lines.`}
      </AppText>
    </>
  );
}

/** Holds the date being read, so that a drag redraws the figures and not the lines. */
function ReadableChart(
  props: HistoryChartProps & PlotPlace & { lines: AreaLine[] },
): ReactElement | null {
  const { assessments, apart, picked, onPick, lines, axis, width } = props;
  const styles = useStyles();
  const [readId, setReadId] = useState<string>();
  const found = assessments.findIndex(({ id }) => id === readId);
  const at = found < 0 ? assessments.length - 1 : found;
  const reading = assessments[at];
  if (!reading) return null;

  const scrub = (x: number): void => {
    const id = assessments[nearestIndex(axis.xs, x)]?.id;
    if (id !== reading.id) haptic("tick");
    setReadId(id);
  };
  const step = (by: number): void => {
    const next = assessments[at + by];
    if (!next) return;
    setReadId(next.id);
    const areas = lines.map(({ area }) => area);
    announce(`${assessmentDate(next)}. ${describeWheel(slicesOf(areas, next.scores))}`);
  };
  const labels = <TickLabels ticks={axis.ticks} width={width} />;
  return (
    <Panel style={styles.panel}>
      <Row>
        <IconAction
          label={t`Earlier date`}
          icon="left"
          disabled={at === 0}
          onPress={() => step(-1)}
        />
        <AppText kind="subheading" level={2} align="center" fill>
          {assessmentDate(reading)}
        </AppText>
        <IconAction
          label={t`Later date`}
          icon="right"
          disabled={at === assessments.length - 1}
          onPress={() => step(1)}
        />
      </Row>
      <Scrubber onScrub={scrub}>
        {apart && labels}
        <View>
          <Cursor x={axis.xs[at] ?? 0} />
          {apart ? (
            lines.map((line) => (
              <Strip
                key={line.area.id}
                line={line}
                score={line.scores[at]}
                axis={axis}
                width={width}
              />
            ))
          ) : (
            <LinePlot lines={lines} picked={picked} axis={axis} width={width} />
          )}
        </View>
        {labels}
      </Scrubber>
      {apart && lines.length > STRIPS_IN_VIEW && (
        <AppText kind="subheading" align="center" aria-hidden>
          {assessmentDate(reading)}
        </AppText>
      )}
      {!apart && <AreaLegend lines={lines} at={at} picked={picked} onPick={onPick} />}
    </Panel>
  );
}

function Strip(props: PlotPlace & { line: AreaLine; score?: number }): ReactElement {
  const { line, score, axis, width } = props;
  return (
    <>
      <NamedScore area={line.area} score={score} style={useStyles().stripName} />
      <LinePlot lines={[line]} axis={axis} width={width} strip />
    </>
  );
}

const useStyles = themedStyles((look) => ({
  panel: { gap: GAPS.tight, padding: GAPS.loose, paddingTop: GAPS.tight },
  // The cursor passes behind it.
  stripName: { paddingTop: 6, paddingBottom: 2, backgroundColor: look.card },
}));
