import { type ReactElement, useEffect } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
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
import { useCalmMotion } from "@/lib/state/surroundings";

/** Spread by irrational steps, which looks random and is the same every time. */
const PIECES = Array.from({ length: 36 }, (_, index) => ({
  across: ((index * 0.618) % 1) - 0.5,
  lift: 0.15 + ((index * 0.414) % 1) * 0.3,
  spin: 240 + ((index * 0.732) % 1) * 720,
  colour: AREA_COLOURS[index % 9]?.color,
}));

const FLIGHT = { duration: 1600, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

export function ConfettiPieces({ onEnd }: { onEnd: () => void }): ReactElement[] {
  const time = useSharedValue(0);
  useEffect(() => {
    time.set(
      withTiming(1, FLIGHT, (finished) => {
        if (finished) scheduleOnRN(onEnd);
      }),
    );
  }, [onEnd, time]);
  return PIECES.map((piece) => <Piece key={piece.across} time={time} {...piece} />);
}

type PieceProps = (typeof PIECES)[number] & { time: SharedValue<number> };

function Piece({ time, across, lift, spin, colour }: PieceProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const calm = useCalmMotion();
  const flight = useAnimatedStyle(() => {
    // With reduced motion the pieces stand still at the top of their arc and only fade.
    const at = calm ? 0.35 : time.get();
    const thrown = 1 - (1 - at) ** 4;
    return {
      opacity: Math.min(1, time.get() * 12, (1 - time.get()) * 4),
      transform: [
        { translateX: across * Math.min(width, 640) * thrown },
        { translateY: height * (0.55 * at * at - lift * thrown) },
        { rotate: `${spin * at}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor: colour }, flight]} />;
}

const styles = StyleSheet.create({
  piece: { position: "absolute", left: "50%", top: "45%", width: 8, height: 13, borderRadius: 2 },
});
