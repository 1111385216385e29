import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { tinted } from "@/lib/look/colour";
import { CORNERS, GAPS } from "@/lib/look/scales";

import { themedStyles, useLook } from "./look";

interface SegmentBarProps extends ViewProps {
  done: number;
  total: number;
  /** The accent, if left out. */
  colour?: string;
}

/** More would be too short to tell apart. */
const MOST_SEGMENTS = 12;

/** Progress that fills the rest of a `Row`, with a segment for each part while they are few. */
export function SegmentBar({ done, total, colour, ...rest }: SegmentBarProps): ReactElement {
  const styles = useStyles();
  const { accent } = useLook();
  const filled = { backgroundColor: colour ?? accent };
  const parts =
    total <= MOST_SEGMENTS
      ? Array.from({ length: total }, (_, at) => ({ flex: 1, isDone: at < done }))
      : [
          { flex: done, isDone: true },
          { flex: total - done, isDone: false },
        ].filter(({ flex }) => flex > 0);
  return (
    <View style={styles.bar} {...rest}>
      {parts.map(({ flex, isDone }, at) => (
        <View key={at} style={[styles.segment, { flex }, isDone && filled]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((look) => ({
  bar: { flex: 1, flexDirection: "row", gap: GAPS.tight },
  segment: {
    height: 4,
    borderRadius: CORNERS.pill,
    backgroundColor: tinted(look.card, look.strong, 0.13),
  },
}));
