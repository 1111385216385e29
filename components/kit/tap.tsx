import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { keyHandlers } from "./keys";

export interface TapProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed. A button unless it is given another role. */
export function Tap({ onPress, style, role = "button", ...rest }: TapProps): ReactElement {
  const press = (): void => void onPress();
  return (
    <Pressable
      role={role}
      onPress={press}
      // A browser gives the space bar to buttons only.
      {...(role !== "button" && !rest.disabled && keyHandlers({ " ": press }))}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
