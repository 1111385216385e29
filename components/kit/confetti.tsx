import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { usePrompts } from "@/lib/state/prompts";

import { ConfettiPieces } from "./confetti-pieces";

const DURATION_MS = 1600;

/** The pieces follow a frame later, so that loading Reanimated never holds back what was done. */
export function Confetti(): ReactElement {
  const [thrown, setThrown] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = thrown
        ? setTimeout(() => usePrompts.setState({ confetti: 0 }), DURATION_MS)
        : setTimeout(() => setThrown(true));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [thrown]);

  return (
    <View testID="confetti" aria-hidden style={styles.sky}>
      {thrown && <ConfettiPieces duration={DURATION_MS} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: "absolute", inset: 0, zIndex: 3, overflow: "hidden", pointerEvents: "none" },
});
