import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { themedStyles } from "@/components/kit/look";
import type { Tick } from "@/lib/journal/history/time-axis";
import { tickLabel } from "@/lib/language/history";
import { FACES } from "@/lib/look/type";

const LABEL = { width: 42, height: 16 };

/** The line through the date being read. */
export function Cursor({ x }: { x: number }): ReactElement {
  return <View style={[useStyles().cursor, { transform: [{ translateX: x }] }]} />;
}

export function TickLabels({ ticks, width }: { ticks: Tick[]; width: number }): ReactElement {
  const styles = useStyles();
  const gaps = ticks.map(({ x }, at) => (ticks[at + 1]?.x ?? Infinity) - x);
  const room = Math.min(LABEL.width, ...gaps.filter((_, at) => ticks[at]?.marks === "initial"));
  return (
    <View aria-hidden style={styles.ticks}>
      {ticks.map((tick) => (
        <Text
          key={tick.day}
          allowFontScaling={false}
          style={[
            styles.label,
            { width: room, left: Math.min(tick.x - room / 2, width - room + 8) },
          ]}
        >
          {tickLabel(tick)}
        </Text>
      ))}
    </View>
  );
}

export function ScoreLabel({ score, y }: { score: number; y: number }): ReactElement {
  const styles = useStyles();
  return (
    <Text
      allowFontScaling={false}
      style={[styles.label, styles.score, { top: y - LABEL.height / 2 }]}
    >
      {score}
    </Text>
  );
}

const useStyles = themedStyles((look) => ({
  cursor: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -0.75,
    width: 1.5,
    backgroundColor: look.soft,
  },
  ticks: { height: LABEL.height },
  label: {
    position: "absolute",
    fontFamily: FACES.strong,
    fontSize: 11,
    lineHeight: LABEL.height,
    textAlign: "center",
    color: look.quiet,
  },
  score: { width: 15, fontFamily: FACES.figure, textAlign: "right" },
}));
