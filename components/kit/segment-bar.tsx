import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { tinted } from "@/lib/look/colour";
import { CORNERS, GAPS } from "@/lib/look/scales";

import { themedStyles, useLook } from "./look";

interface SegmentBarProps extends ViewProps {
  /** A fraction fills part of a segment. */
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
      ? Array.from({ length: total }, (_, at) => ({ flex: 1, share: done - at }))
      : [
          { flex: done, share: 1 },
          { flex: total - done, share: 0 },
        ].filter(({ flex }) => flex > 0);
  return (
    <View style={styles.bar} {...rest}>
      {parts.map(({ flex, share }, at) => (
        <View key={at} style={[styles.segment, { flex }, share >= 1 && filled]}>
          {share > 0 && share < 1 && (
            <View style={[styles.segment, filled, { width: `${100 * share}%` }]} />
          )}
        </View>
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
