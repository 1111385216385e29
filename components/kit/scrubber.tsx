import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import type { Point } from "@/lib/journal/wheel/geometry";

import { scrollSafe } from "./scroll-safe-gesture";

interface ScrubberProps {
  onScrub: (x: number) => void;
  children: ReactNode;
}

/** Reports how far across a tap or a sideways drag is. An upright drag scrolls the page. */
export function Scrubber({ onScrub, children }: ScrubberProps): ReactElement {
  const report = ({ x }: Point): void => {
    "worklet";
    scheduleOnRN(onScrub, x);
  };
  const drag = Gesture.Pan().onStart(report).onUpdate(report);
  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={scrollSafe(drag, report)} touchAction="pan-y">
        <View testID="scrubber" collapsable={false}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

// With no style of its own, the root would take `flex: 1`.
const styles = StyleSheet.create({ root: { flexGrow: 0 } });
