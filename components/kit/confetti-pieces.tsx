import { type ReactElement, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AREA_COLOURS } from "@/lib/look/palettes";
import { usePrompts } from "@/lib/state/prompts";
import { useCalmMotion } from "@/lib/state/surroundings";

/** A handful flies as one view, since an animated style for each piece costs more than the save. */
const HANDFULS = [
  { lift: 0.34, fall: 0.5, spin: 50 },
  { lift: 0.26, fall: 0.62, spin: -70 },
  { lift: 0.22, fall: 0.56, spin: 95 },
].map((flight, handful) => ({
  ...flight,
  brightness: 1,
  // Spread by irrational steps, which looks random and is the same every time.
  pieces: AREA_COLOURS.slice(0, 12).map(({ color }, at) => {
    const index = at * 3 + handful;
    const reach = 50 * Math.sqrt((index * 0.414) % 1);
    return {
      backgroundColor: color,
      left: `${50 + reach * Math.cos(index * 2.4)}%`,
      top: `${50 + reach * Math.sin(index * 2.4)}%`,
      transform: [{ rotate: `${index * 67}deg` }],
    } as const;
  }),
}));

/** One pale handful that drifts where the others are thrown. */
const QUIET_HANDFULS = HANDFULS.slice(0, 1).map((handful) => ({
  ...handful,
  lift: 0.16,
  fall: 0.1,
  spin: 15,
  brightness: 0.55,
}));

const FLIGHT = { duration: 1600, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

export function ConfettiPieces({ onEnd }: { onEnd: () => void }): ReactElement[] {
  const handfuls = usePrompts(({ confettiIsQuiet }) =>
    confettiIsQuiet ? QUIET_HANDFULS : HANDFULS,
  );
  const time = useSharedValue(0);
  useEffect(() => {
    time.set(
      withTiming(1, FLIGHT, (finished) => {
        if (finished) scheduleOnRN(onEnd);
      }),
    );
  }, [onEnd, time]);
  return handfuls.map((handful) => <Handful key={handful.spin} time={time} {...handful} />);
}

type HandfulProps = (typeof HANDFULS)[number] & { time: SharedValue<number> };

function Handful({ time, lift, fall, spin, brightness, pieces }: HandfulProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const calm = useCalmMotion();
  const side = Math.min(width, 560);
  const flight = useAnimatedStyle(() => {
    // With reduced motion the pieces stand still at the top of their arc and only fade.
    const at = calm ? 0.35 : time.get();
    const thrown = 1 - (1 - at) ** 4;
    return {
      opacity: Math.min(brightness, time.get() * 12, (1 - time.get()) * 4),
      transform: [
        { translateY: height * (fall * at * at - lift * thrown) },
        { rotate: `${spin * at}deg` },
        { scale: 0.1 + thrown },
      ],
    };
  });
  const box = { width: side, height: side, margin: -side / 2 };
  return (
    <Animated.View style={[styles.handful, box, flight]}>
      {pieces.map((piece) => (
        <View key={piece.backgroundColor} style={[styles.piece, piece]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handful: { position: "absolute", left: "50%", top: "45%" },
  piece: { position: "absolute", width: 8, height: 13, borderRadius: 2 },
});
