import { type ReactElement, type ReactNode, useRef } from "react";
import { type GestureResponderEvent, Platform, StyleSheet, View } from "react-native";

/** How far a finger moves before its direction is known. */
const SLOP = 6;

interface ScrubberProps {
  onScrub: (x: number) => void;
  children: ReactNode;
}

/** Reports a touch or a sideways drag, and leaves an upright drag to scroll the page. */
export function Scrubber({ onScrub, children }: ScrubberProps): ReactElement {
  const touch = useRef({ left: 0, x: 0, y: 0, way: "unknown" as "unknown" | "across" | "upright" });
  const begin = ({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): void => {
    touch.current = { left: pageX - locationX, x: pageX, y: pageY, way: "unknown" };
  };
  const move = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    const { left, x, y, way } = touch.current;
    const [across, upright] = [Math.abs(pageX - x), Math.abs(pageY - y)];
    if (way === "unknown" && Math.max(across, upright) > SLOP) {
      touch.current.way = across > upright ? "across" : "upright";
    }
    if (touch.current.way === "across") onScrub(pageX - left);
  };
  const end = (): void => {
    const { left, x, way } = touch.current;
    if (way === "unknown") onScrub(x - left);
  };
  return (
    <View
      testID="scrubber"
      style={styles.surface}
      onStartShouldSetResponder={() => true}
      onResponderGrant={begin}
      onResponderMove={move}
      onResponderRelease={end}
      onResponderTerminationRequest={() => touch.current.way !== "across"}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // With no child as its target, a touch's place is measured from this view.
  surface: {
    pointerEvents: "box-only",
    userSelect: "none",
    ...(Platform.OS === "web" && { touchAction: "pan-y pinch-zoom" }),
  },
});
