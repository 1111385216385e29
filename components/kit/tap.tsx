import { type ReactElement, useLayoutEffect, useRef } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { isLocked } from "@/lib/device/lock-status";
import { readClock } from "@/lib/state/surroundings";

import { keyHandlers } from "./keys";
import { shieldLastTouch } from "./tap-shield";

export interface TapProps extends Omit<PressableProps, "style" | "onPress"> {
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress: () => unknown;
  /**
   * For a press that changes or moves what is under the finger: a double tap then runs `onPress`
   * once, or twice, and never reaches anything else.
   */
  doubleTap?: "once" | "twice";
  /** Works while the app is locked. Others must not, since an attached keyboard can reach them. */
  overLock?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Guards an action as `Tap` does, for one that a field's Enter key runs too. */
export function usePress(
  action: TapProps["onPress"],
  doubleTap?: TapProps["doubleTap"],
): () => void {
  const state = useRef({ action, working: false });
  useLayoutEffect(() => {
    state.current.action = action;
  }, [action]);
  return () => press(state.current, doubleTap);
}

function press(
  state: { action: TapProps["onPress"]; working: boolean },
  doubleTap: TapProps["doubleTap"],
): void {
  if (state.working) return;
  readClock();
  if (doubleTap) shieldLastTouch(doubleTap === "twice" ? () => press(state, doubleTap) : undefined);
  const result = state.action();
  if (!(result instanceof Promise) || doubleTap === "twice") return;
  state.working = true;
  void result.finally(() => {
    state.working = false;
    // A save may change the screen only as it ends.
    if (doubleTap) shieldLastTouch();
  });
}

/** Anything that can be pressed. A button unless it is given another role. */
export function Tap({
  onPress,
  doubleTap,
  overLock,
  style,
  role = "button",
  ...rest
}: TapProps): ReactElement {
  const guarded = usePress(
    () => rest.disabled || (isLocked() && !overLock) || onPress(),
    doubleTap,
  );
  return (
    <Pressable
      role={role}
      onPress={guarded}
      // A browser gives the space bar to buttons only.
      {...(role !== "button" && !rest.disabled && keyHandlers({ " ": guarded }))}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
