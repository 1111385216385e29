import { type ReactElement, useEffect, useLayoutEffect, useState } from "react";
import { type GestureResponderEvent, Pressable, StyleSheet } from "react-native";
import { create } from "zustand";

// When a tap changes what is under the finger, the second half of a double tap must not land on
// what has taken its place. Only that spot is covered, so the rest of the screen answers at once.

/** Longer than the gap in a double tap, and shorter than it takes to read a word. */
const DOUBLE_TAP_MS = 300;
/** Taps that are meant as several come more slowly. */
const TAP_AGAIN_MS = 500;
/** Further than a finger strays in a double tap, and short of the middle of the next control. */
const REACH = 32;

interface Shield {
  spot?: { left: number; top: number };
  onTap?: () => void;
}

let lastTouch: Shield["spot"];
const useShield = create<Shield>(() => ({}));

/** For `onStartShouldSetResponderCapture`. It only watches. */
export function noteTouch({ nativeEvent }: GestureResponderEvent): false {
  lastTouch = { left: nativeEvent.pageX - REACH, top: nativeEvent.pageY - REACH };
  return false;
}

export function shieldLastTouch(onTap?: () => void): void {
  if (lastTouch) useShield.setState({ spot: lastTouch, onTap });
}

/** For a page or a dialog, which comes and goes under the finger. */
export function useShieldOnOpenAndClose(enabled = true): void {
  useLayoutEffect(() => {
    if (!enabled) return;
    shieldLastTouch();
    return () => shieldLastTouch();
  }, [enabled]);
}

/** Lies over a window. A dialog's `startsWhole`, so that nothing in it is answered unread. */
export function TapShield({ startsWhole }: { startsWhole?: boolean }): ReactElement | null {
  const shield = useShield();
  const [lifted, setLifted] = useState<Shield>();
  useEffect(() => {
    const wait = setTimeout(() => setLifted(shield), shield.onTap ? TAP_AGAIN_MS : DOUBLE_TAP_MS);
    return () => clearTimeout(wait);
  }, [shield]);

  const place = startsWhole && !lifted ? styles.whole : shield.spot && [styles.spot, shield.spot];
  if (lifted === shield || !place) return null;
  return (
    <Pressable
      testID="tap-shield"
      aria-hidden
      tabIndex={-1}
      android_disableSound
      onPress={shield.onTap}
      style={[styles.shield, place]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: "absolute", zIndex: 4 },
  whole: { inset: 0 },
  spot: { width: 2 * REACH, height: 2 * REACH },
});
