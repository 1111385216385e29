import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator, ProgressBar } from "react-native-paper";

import { CORNERS } from "@/lib/look/scales";

import { AppText } from "./app-text";
import { Row } from "./flow";
import { usePaperTheme } from "./paper-theme";

/** How far along something is, from 0 to 1. */
export function Progress({ label, done }: { label: string; done: number }): ReactElement {
  const theme = usePaperTheme();
  return (
    <View style={styles.bar}>
      {/* `animatedValue` draws it with no motion, and `progress` is what is read out. */}
      <ProgressBar
        theme={theme}
        aria-label={label}
        animatedValue={done}
        progress={done}
        style={styles.bar}
      />
    </View>
  );
}

/** Says that something is under way. Show it only for as long as that is true. */
export function Busy({ label }: { label: string }): ReactElement {
  const theme = usePaperTheme();
  return (
    <Row role="status">
      <ActivityIndicator theme={theme} size={18} aria-label={label} />
      <AppText>{label}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: CORNERS.pill } });
