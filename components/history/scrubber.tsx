import { type ReactElement, type ReactNode, useRef } from "react";
import { type GestureResponderEvent, Platform, StyleSheet, View } from "react-native";

/** How far a finger moves before its direction is known. */
const SLOP = 6;

interface ScrubberProps {
  onScrub: (x: number) => void;
  children: ReactNode;
}

/**
 * Reports a touch or a sideways drag, and leaves an upright drag to scroll the page. The inner view
 * holds a touch loosely. The outer takes it over once it goes sideways, and its `true` stops
 * Android's scroll view from ending the drag as soon as the finger drifts.
 */
export function Scrubber({ onScrub, children }: ScrubberProps): ReactElement {
  const touch = useRef({ left: 0, x: 0, y: 0, settled: true });
  const begin = ({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): void => {
    touch.current = { left: pageX - locationX, x: pageX, y: pageY, settled: false };
  };
  const setsOffSideways = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean => {
    const { x, y, settled } = touch.current;
    const [across, upright] = [Math.abs(pageX - x), Math.abs(pageY - y)];
    if (settled || Math.max(across, upright) <= SLOP) return false;
    touch.current.settled = true;
    return across > upright;
  };
  const read = ({ nativeEvent }: GestureResponderEvent): void =>
    onScrub(nativeEvent.pageX - touch.current.left);
  const end = (event: GestureResponderEvent): void => {
    if (!touch.current.settled) read(event);
    touch.current.settled = true;
  };
  return (
    <View
      onMoveShouldSetResponder={setsOffSideways}
      onResponderGrant={() => true}
      onResponderMove={read}
      onResponderTerminationRequest={() => false}
    >
      <View
        testID="scrubber"
        style={styles.surface}
        onStartShouldSetResponder={() => true}
        onResponderGrant={begin}
        onResponderRelease={end}
      >
        {children}
      </View>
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
