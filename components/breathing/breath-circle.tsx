import { type ReactElement, type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { themedStyles, useWindowShape } from "@/components/kit/look";
import { CYCLE_MS, PHASE_ENDS_MS } from "@/lib/journal/breathing/pacing";
import { tinted } from "@/lib/look/colour";
import { CORNERS } from "@/lib/look/scales";
import { useCalmMotion } from "@/lib/state/surroundings";

interface BreathCircleProps {
  /** The session clock's origin. Without one the circle stands still. */
  origin?: number;
  totalMs?: number;
  children: ReactNode;
}

/** The share of the circle that stays still behind the words. */
const CORE = 0.6;
const TURNS_MS = [0, ...Object.values(PHASE_ENDS_MS)];

/** Fills a ghost of the full breath, and empties again. With reduced motion it only fades. */
export function BreathCircle({ origin, totalMs = 0, children }: BreathCircleProps): ReactElement {
  const styles = useStyles();
  const calm = useCalmMotion();
  const { pageWidth, height, largeText } = useWindowShape();
  const size = Math.min(pageWidth, largeText ? 320 : Math.max(180, height * 0.33));
  const elapsed = useSharedValue(0);

  useEffect(() => {
    if (origin === undefined) return;
    const from = performance.now() - origin;
    const steady = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    elapsed.set(from);
    elapsed.set(withTiming(totalMs, { duration: totalMs - from, ...steady }));
    return () => cancelAnimation(elapsed);
  }, [elapsed, origin, totalMs]);

  const breath = useAnimatedStyle(() => {
    const along = interpolate(elapsed.get() % CYCLE_MS, TURNS_MS, [0, 1, 1, 0]);
    const full = (1 - Math.cos(along * Math.PI)) / 2;
    return {
      opacity: calm ? full : 1,
      transform: [{ scale: calm ? 1 : CORE + (1 - CORE) * full }],
    };
  });

  return (
    <View style={[styles.round, styles.ghost, { width: size, height: size }]}>
      <Animated.View testID="breath" style={[styles.round, styles.breath, breath]} />
      <View style={[styles.round, styles.core]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((look) => ({
  round: { alignItems: "center", justifyContent: "center", borderRadius: CORNERS.pill },
  ghost: { alignSelf: "center", backgroundColor: look.tint },
  breath: {
    position: "absolute",
    inset: 0,
    borderWidth: 2,
    borderColor: look.accent,
    backgroundColor: tinted(look.ground, look.accent, 0.42),
  },
  core: { width: `${CORE * 96}%`, height: `${CORE * 96}%`, backgroundColor: look.card },
}));
