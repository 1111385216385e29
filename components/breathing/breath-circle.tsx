import { type ReactElement, useEffect, useId } from "react";
import { View } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { AppText } from "@/components/kit/app-text";
import { themedStyles, useLook } from "@/components/kit/look";
import { CYCLE_MS, PHASE_ENDS_MS } from "@/lib/journal/breathing/pacing";
import { tinted } from "@/lib/look/colour";
import { CORNERS } from "@/lib/look/scales";
import { useCalmMotion } from "@/lib/state/surroundings";

interface BreathCircleProps {
  size: number;
  word: string;
  /** The session clock's origin. Without one the rings stand still. */
  origin?: number;
  totalMs?: number;
}

/** The share of the circle that stays still behind the word. */
const CORE = 0.5;
const TURNS_MS = [0, ...Object.values(PHASE_ENDS_MS)];

/** Two soft rings that swell and settle with the breath. With reduced motion they only fade. */
export function BreathCircle({ size, word, origin, totalMs = 0 }: BreathCircleProps): ReactElement {
  const styles = useStyles();
  const elapsed = useSharedValue(0);

  useEffect(() => {
    if (origin === undefined) return;
    const from = performance.now() - origin;
    const steady = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    elapsed.set(from);
    elapsed.set(withTiming(totalMs, { duration: totalMs - from, ...steady }));
    return () => cancelAnimation(elapsed);
  }, [elapsed, origin, totalMs]);

  return (
    <View style={[styles.whole, { width: size, height: size }]}>
      <Ring elapsed={elapsed} empty={0.72} full={1} testID="breath" />
      <Ring elapsed={elapsed} empty={0.61} full={0.75} />
      <View style={styles.core} />
      <AppText
        kind={size < 240 ? "subheading" : "heading"}
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.word}
      >
        {word}
      </AppText>
    </View>
  );
}

interface RingProps {
  elapsed: SharedValue<number>;
  /** Its share of the circle at each end of a breath. */
  empty: number;
  full: number;
  testID?: string;
}

function Ring({ elapsed, empty, full, testID }: RingProps): ReactElement {
  const styles = useStyles();
  const { accent } = useLook();
  const still = useCalmMotion();
  const glow = `glow${useId().replace(/\W/g, "")}`;
  const swell = useAnimatedStyle(() => {
    const along = interpolate(elapsed.get() % CYCLE_MS, TURNS_MS, [0, 1, 1, 0]);
    const breath = (1 - Math.cos(along * Math.PI)) / 2;
    return {
      opacity: still ? 0.25 + 0.75 * breath : 1,
      transform: [{ scale: still ? full : empty + (full - empty) * breath }],
    };
  });
  return (
    <Animated.View testID={testID} style={[styles.ring, swell]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" aria-hidden>
        <Defs>
          <RadialGradient id={glow}>
            <Stop offset={0.55} stopColor={accent} stopOpacity={0.02} />
            <Stop offset={1} stopColor={accent} stopOpacity={0.22} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${glow})`} />
      </Svg>
    </Animated.View>
  );
}

const useStyles = themedStyles((look) => ({
  whole: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNERS.pill,
    backgroundColor: tinted(look.ground, look.accent, 0.04),
  },
  ring: { position: "absolute", inset: 0 },
  core: {
    position: "absolute",
    width: `${CORE * 100}%`,
    height: `${CORE * 100}%`,
    borderRadius: CORNERS.pill,
    backgroundColor: tinted(look.ground, look.accent, look.mode === "dark" ? 0.36 : 0.28),
  },
  // In a small circle a long word runs over the rings, and is not broken.
  word: { maxWidth: "70%" },
}));
