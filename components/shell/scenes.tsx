import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Screen, ScreenContainer } from "react-native-screens";

export interface SceneProps {
  shown: boolean;
  children: ReactNode;
}

/** Holds screens of which one shows. The others keep their state, and leave the native view tree. */
export function Scenes({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScreenContainer enabled hasTwoStates style={styles.scenes}>
      {children}
    </ScreenContainer>
  );
}

export function Scene({ shown, children }: SceneProps): ReactElement {
  return (
    <Screen enabled activityState={shown ? 2 : 0} aria-hidden={!shown} style={styles.scene}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scenes: { flex: 1, overflow: "hidden" },
  scene: { position: "absolute", inset: 0 },
});
