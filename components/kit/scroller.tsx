import { type ReactElement, useRef } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet, View } from "react-native";

import { RevealField, useFieldReveal } from "./keyboard";

interface ScrollerProps extends ScrollViewProps {
  /** As tall as its content, up to the room that there is. Otherwise it takes all the room. */
  hug?: boolean;
}

/** A scroll view whose focused field stays above the keyboard. */
export function Scroller({ hug, ...rest }: ScrollerProps): ReactElement {
  const frame = useRef<View>(null);
  const view = useRef<ScrollView>(null);
  const { reveal, scrollProps } = useFieldReveal(frame, (y) => view.current?.scrollTo({ y }));
  return (
    <View ref={frame} collapsable={false} style={hug ? styles.hug : styles.fill}>
      <RevealField value={reveal}>
        <ScrollView ref={view} {...scrollProps} {...rest} />
      </RevealField>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hug: { flexShrink: 1 } });
