import type { JSXElementConstructor, ReactElement } from "react";
import { View, type ViewStyle } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from "react-native-reanimated";

import { themedStyles } from "@/components/kit/look";
import { CORNERS } from "@/lib/look/scales";

export interface TrackLook {
  /** Without one there is no thumb. */
  score: number | undefined;
  previous?: number;
  colour: string;
  width: number;
}

/** The track that a finger is on, and once it drags, the exact score under it. */
export interface Finger {
  trackId?: string;
  score?: number;
}

const THUMB = 26;
const SETTLE = { duration: 110 };

export function scoreAlong(x: number, width: number): number {
  "worklet";
  return Math.min(10, Math.max(0, ((x - THUMB / 2) / (width - THUMB)) * 10));
}

/** A slider at rest. Animated views are slow to set up, so only the one in hand has them. */
export function StillTrack(look: TrackLook): ReactElement {
  const translateX = ((look.score ?? 0) / 10) * (look.width - THUMB);
  return <TrackParts<ViewStyle> {...look} Moving={View} slid={{ transform: [{ translateX }] }} />;
}

/** Follows `finger` on the UI thread, and settles on the score once that lifts. */
export function LiveTrack({
  id,
  finger,
  ...look
}: TrackLook & { id: string; finger: SharedValue<Finger> }): ReactElement {
  const { score = 0, width } = look;
  const step = (width - THUMB) / 10;
  const slid = useAnimatedStyle(() => {
    const { trackId, score: dragged } = finger.get();
    const follows = trackId === id && dragged !== undefined;
    return {
      transform: [{ translateX: follows ? dragged * step : withTiming(score * step, SETTLE) }],
    };
  });
  return <TrackParts {...look} Moving={Animated.View} slid={slid} />;
}

interface PartsProps<Style> extends TrackLook {
  Moving: JSXElementConstructor<{ style: (Style | ViewStyle)[] }>;
  slid: Style;
}

function TrackParts<Style>({
  score,
  previous,
  colour,
  width,
  Moving,
  slid,
}: PartsProps<Style>): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.track}>
        <Moving style={[styles.fill, { backgroundColor: colour }, slid]} />
      </View>
      {previous !== undefined && (
        <View style={[styles.mark, { left: THUMB / 2 + (previous / 10) * (width - THUMB) - 1 }]} />
      )}
      {score !== undefined && <Moving style={[styles.thumb, { borderColor: colour }, slid]} />}
    </>
  );
}

const useStyles = themedStyles((look) => ({
  track: {
    height: 8,
    marginHorizontal: THUMB / 2,
    overflow: "hidden",
    borderRadius: CORNERS.pill,
    backgroundColor: look.hairline,
  },
  // Slides in from the left, so that a drag needs no layout.
  fill: { flex: 1, left: "-100%" },
  mark: {
    position: "absolute",
    width: 2,
    height: 18,
    borderRadius: 1,
    backgroundColor: look.strong,
  },
  thumb: {
    position: "absolute",
    width: THUMB,
    height: THUMB,
    borderRadius: CORNERS.pill,
    borderWidth: 3,
    backgroundColor: "#FFFFFF",
  },
}));
