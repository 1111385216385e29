import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";
import { type CellRendererProps, type LayoutChangeEvent, View } from "react-native";

/**
 * A browser reports a row that changes size, but not one that moves. After an insertion the list
 * would lose its place among the stale positions, and draw every row to its end.
 */
export function ListCell({
  index,
  onLayout,
  onFocusCapture,
  style,
  children,
}: CellRendererProps<unknown>): ReactElement {
  const cell = useRef<View>(null);
  const measuredAt = useRef(index);
  const report = useEffectEvent(() =>
    cell.current?.measure((x, y, width, height) =>
      onLayout?.({ nativeEvent: { layout: { x, y, width, height } } } as LayoutChangeEvent),
    ),
  );
  useEffect(() => {
    if (index !== measuredAt.current) report();
    measuredAt.current = index;
  }, [index]);
  return (
    <View ref={cell} {...{ onLayout, onFocusCapture, style }}>
      {children}
    </View>
  );
}
