import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { TickLabels } from "@/components/history/chart-marks";
import { useLook } from "@/components/kit/look";
import { BADGE_RADIUS, type Trend, trendLayout } from "@/lib/journal/history/trend";
import { scoreText } from "@/lib/language/figures";
import { inkOn } from "@/lib/look/colour";
import { FACES } from "@/lib/look/type";

interface TrendChartProps extends Trend {
  colour: string;
  /** What a screen reader says. Without it the chart is decoration. */
  label?: string;
}

/** One area's scores over time, from 0 to 10, with the score written on each marked point. */
export function TrendChart({ colour, label, ...trend }: TrendChartProps): ReactElement {
  const look = useLook();
  const { width, height } = trend;
  const { rules, wash, line, dots, rings, badges, ticks } = trendLayout(trend);
  return (
    <View
      {...(label
        ? { accessible: true, role: "img", "aria-label": label }
        : { "aria-hidden": true })}
      style={[styles.chart, { width }]}
    >
      <Svg width={width} height={height} aria-hidden>
        <Path d={rules} stroke={look.hairline} />
        <Path d={wash} fill={colour} fillOpacity={0.14} />
        <Path d={line} fill="none" stroke={colour} strokeWidth={2.2} strokeLinejoin="round" />
        <Path d={dots} fill={colour} />
        <Path d={rings} fill={look.ground} stroke={colour} strokeWidth={2} />
      </Svg>
      {badges.map(({ day, score, x, y }) => (
        <ScoreBadge key={day} score={score} colour={colour} at={{ left: x, top: y }} />
      ))}
      <TickLabels ticks={ticks} width={width} />
    </View>
  );
}

interface ScoreBadgeProps {
  score: number;
  colour: string;
  /** Its centre, on a chart. */
  at?: { left: number; top: number };
}

export function ScoreBadge({ score, colour, at }: ScoreBadgeProps): ReactElement {
  const text = scoreText(score);
  return (
    <View style={[styles.badge, { backgroundColor: colour }, at && [styles.pinned, at]]}>
      <Text
        allowFontScaling={false}
        style={[styles.score, text.length > 2 && styles.long, { color: inkOn(colour) }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { userSelect: "none" },
  badge: {
    width: 2 * BADGE_RADIUS,
    height: 2 * BADGE_RADIUS,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: BADGE_RADIUS,
  },
  pinned: { position: "absolute", margin: -BADGE_RADIUS },
  score: { fontFamily: FACES.figure, fontSize: 13, lineHeight: 18 },
  long: { fontSize: 11.5, letterSpacing: -0.8 },
});
