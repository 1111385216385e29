import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { type TouchProps, TouchWheel } from "@/components/assessment/touch-wheel";
import { AppText } from "@/components/kit/app-text";
import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";
import type { Slice } from "@/lib/journal/wheel/slices";

const EXAMPLE = [8, 6, 7, 9, 8, 6, 4, 7];

/** The assessment's wheel, to play with. Its scores go nowhere. */
export function TrialWheel(touch: TouchProps): ReactElement {
  const [slices, setSlices] = useState((): Slice[] =>
    DEFAULT_AREAS.map((area, index) => ({ ...area, score: EXAMPLE[index] })),
  );
  const rate = (id: string, score: number): void =>
    setSlices((all) => all.map((slice) => (slice.id === id ? { ...slice, score } : slice)));
  return (
    <GestureHandlerRootView style={styles.root}>
      <TouchWheel slices={slices} onRate={rate} {...touch} />
      <AppText
        kind="hint"
        align="center"
      >{t`Touch the wheel to try it. Nothing is saved.`}</AppText>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { alignSelf: "stretch" } });
