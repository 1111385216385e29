import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** In a browser a covered tab stays in the page, where the keyboard would still reach it. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <View style={useIsFocused() ? styles.shown : styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: "none" } });
