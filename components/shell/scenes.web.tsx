import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { SceneProps } from "./scenes";

export function Scenes({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.scenes}>{children}</View>;
}

export function Scene({ shown, children }: SceneProps): ReactElement {
  return (
    <View aria-hidden={!shown} style={[styles.scene, !shown && PUT_AWAY]}>
      {children}
    </View>
  );
}

/** Out of sight and of the keyboard's reach. Unlike `display: none`, it keeps the layout. */
const PUT_AWAY: object = { contentVisibility: "hidden", zIndex: -1 };

const styles = StyleSheet.create({
  scenes: { flex: 1, minWidth: 0, overflow: "hidden" },
  scene: { position: "absolute", inset: 0 },
});
