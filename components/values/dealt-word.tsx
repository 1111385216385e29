import { type ReactElement, useEffect, useState } from "react";
import { Animated, Platform, StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Panel } from "@/components/kit/panel";
import { Tap } from "@/components/kit/tap";
import { useWindowShape } from "@/components/kit/window-shape";
import { glossText } from "@/lib/language/value-glosses";
import { wordText } from "@/lib/language/value-words";
import { useCalmMotion } from "@/lib/state/surroundings";

interface DealtWordProps {
  word: string;
  /** The card lands afresh whenever this changes, even if its word stays. */
  turn: number;
  height: number;
  onPress?: () => void;
}

/** A word and its gloss on a large card. Its height holds steady, so buttons below stay put. */
export function DealtWord({ word, turn, height, onPress }: DealtWordProps): ReactElement {
  const calm = useCalmMotion();
  const { largeText, pageWidth } = useWindowShape();
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (calm) return;
    scale.setValue(0.95);
    const useNativeDriver = Platform.OS !== "web";
    Animated.spring(scale, { toValue: 1, speed: 30, useNativeDriver }).start();
  }, [calm, scale, turn]);

  const card = (
    <Panel featured style={[styles.card, { minHeight: height }]}>
      <AppText
        kind={largeText ? "subheading" : pageWidth < 320 ? "headline" : "display"}
        ink="accent"
        align="center"
      >
        {wordText(word)}
      </AppText>
      <AppText kind="words" ink="soft" align="center">
        {glossText(word)}
      </AppText>
    </Panel>
  );
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      {onPress ? (
        <Tap doubleTap="once" onPress={onPress}>
          {card}
        </Tap>
      ) : (
        card
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ card: { justifyContent: "center" } });
