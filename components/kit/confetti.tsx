import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { endConfetti } from "@/lib/state/prompts";

import { AfterFirstFrame } from "./after-first-frame";
import { ConfettiPieces } from "./confetti-pieces";

/** The pieces follow a frame later, so that loading Reanimated never holds back what was done. */
export function Confetti(): ReactElement {
  return (
    <View testID="confetti" aria-hidden style={styles.sky}>
      <AfterFirstFrame>
        <ConfettiPieces onEnd={endConfetti} />
      </AfterFirstFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: "absolute", inset: 0, zIndex: 3, overflow: "hidden", pointerEvents: "none" },
});
