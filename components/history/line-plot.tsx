import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { useLook } from "@/components/kit/look";
import {
  type AreaLine,
  gridPaths,
  isHollow,
  linePaths,
  markerShape,
} from "@/lib/journal/history/lines";
import type { TimeAxis } from "@/lib/journal/history/time-axis";
import { describeChart } from "@/lib/language/history";

import { ScoreLabel } from "./chart-marks";

export const PLOT_MARGIN = { left: 24, right: 8 };

const FULL = { height: 240, inset: 10, rules: [0, 2, 4, 6, 8, 10] };
const STRIP = { height: 50, inset: 6, rules: [0, 10] };
/** Each line sits this much below the one before, or equal scores would hide one another. */
const NUDGE = 0.55;

interface LinePlotProps {
  lines: readonly AreaLine[];
  axis: TimeAxis;
  width: number;
  /** The areas that stand out. With none, all do. */
  picked?: readonly string[];
  /** Low, for one area alone. */
  strip?: boolean;
}

/** Memoised by hand: the compiler would redraw every line at each step of a drag. */
export const LinePlot = memo(function LinePlot(props: LinePlotProps): ReactElement {
  const { lines, axis, width, picked, strip } = props;
  const look = useLook();
  const { height, inset, rules } = strip ? STRIP : FULL;
  const yOf = (score: number): number => inset + (1 - score / 10) * (height - 2 * inset);
  const { grid, frame } = gridPaths(PLOT_MARGIN.left - 4, width, rules.map(yOf), axis.ticks);
  const chosen = lines.filter(({ area }) => picked?.includes(area.id));
  const shown = chosen.length > 0 ? chosen : lines;
  const roomy = width / axis.xs.length > 12;
  const radius = strip ? Math.min(2, width / axis.xs.length / 6) : roomy ? 3 : 0.5;
  const stroke = {
    strokeWidth: roomy && shown.length < 5 ? 2 : 1.4,
    strokeLinejoin: "round",
  } as const;
  const pathsOf = (line: AreaLine): ReturnType<typeof linePaths> => {
    const nudge = (lines.indexOf(line) - (lines.length - 1) / 2) * NUDGE;
    const shape = markerShape(strip ? 0 : line.marker, radius);
    return linePaths(line.scores, axis.xs, (score) => yOf(score) + nudge, shape);
  };
  const faded = lines.filter((line) => !shown.includes(line)).map((line) => pathsOf(line).line);
  return (
    <View accessible role="img" aria-label={describeChart(shown)}>
      <Svg width={width} height={height} aria-hidden>
        {strip && <Path d={frame} fill={lines[0]?.area.color} fillOpacity={0.08} />}
        <Path d={grid} stroke={look.hairline} />
        {faded.length > 0 && (
          <Path d={faded.join("")} fill="none" stroke={look.quiet} strokeOpacity={0.2} />
        )}
        {shown.map((line) => {
          const { id, color } = line.area;
          const paths = pathsOf(line);
          const hollow = roomy && !strip && isHollow(line.marker);
          return (
            <G key={id} stroke={color} {...stroke}>
              <Path d={paths.line} fill="none" />
              <Path testID="points" d={paths.points} fill={hollow ? look.card : color} />
            </G>
          );
        })}
      </Svg>
      {rules.map((score) => (
        <ScoreLabel key={score} score={score} y={yOf(score)} />
      ))}
    </View>
  );
});
