import { type ReactElement, useLayoutEffect, useRef } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet, View } from "react-native";

import { RevealField, useFieldReveal } from "./keyboard";

export interface ScrollerProps extends ScrollViewProps {
  /** As tall as its content, up to the room that there is. Otherwise it takes all the room. */
  hug?: boolean;
  /** Goes back to the top whenever this changes. */
  topKey?: unknown;
}

/** A scroll view whose focused field stays above the keyboard. */
export function Scroller({ hug, topKey, ...rest }: ScrollerProps): ReactElement {
  const frame = useRef<View>(null);
  const view = useRef<ScrollView>(null);
  const { reveal, scrollProps } = useFieldReveal(frame, (y) => view.current?.scrollTo({ y }));
  const shownFor = useRef(topKey);
  useLayoutEffect(() => {
    if (shownFor.current !== topKey) view.current?.scrollTo({ y: 0, animated: false });
    shownFor.current = topKey;
  }, [topKey]);
  return (
    <View ref={frame} collapsable={false} style={hug ? styles.hug : styles.fill}>
      <RevealField value={reveal}>
        <ScrollView ref={view} {...scrollProps} {...rest} />
      </RevealField>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hug: { flexShrink: 1 } });
