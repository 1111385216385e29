import { type ReactElement, useLayoutEffect } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { create } from "zustand";

import { useSettling } from "./settling";

// When a tap opens or closes something, the second half of a double tap must not land on what
// has taken its place. Only that spot is covered, so the rest of the screen answers at once.

interface Spot {
  left: number;
  top: number;
}

const REACH = 60;

let lastTouch: Spot | undefined;
const useShield = create<{ turn: number; spot?: Spot }>(() => ({ turn: 0 }));

/** For `onStartShouldSetResponderCapture`. It only watches. */
export function noteTouch({ nativeEvent }: GestureResponderEvent): false {
  lastTouch = { left: nativeEvent.pageX - REACH, top: nativeEvent.pageY - REACH };
  return false;
}

export function shieldLastTouch(): void {
  if (lastTouch) useShield.setState(({ turn }) => ({ turn: turn + 1, spot: lastTouch }));
}

/** For a page or a dialog, which comes and goes under the finger. */
export function useShieldedShifts(shifts = true): void {
  useLayoutEffect(() => {
    if (!shifts) return;
    shieldLastTouch();
    return shieldLastTouch;
  }, [shifts]);
}

/** Lies over the app. A dialog's covers the `whole` of it, so that nothing is answered unread. */
export function TapShield({ whole }: { whole?: boolean }): ReactElement | null {
  const { turn, spot } = useShield();
  const settling = useSettling(turn);
  const place = whole ? styles.whole : spot && [styles.spot, spot];
  if (!settling || !place) return null;
  return <View testID="tap-shield" collapsable={false} style={[styles.shield, place]} />;
}

const styles = StyleSheet.create({
  shield: { position: "absolute", zIndex: 4 },
  whole: { inset: 0 },
  spot: { width: 2 * REACH, height: 2 * REACH },
});
