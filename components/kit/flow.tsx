import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { GAPS } from "@/lib/look/scales";

import { useWindowShape } from "./window-shape";

interface FlowProps extends ViewProps {
  gap?: keyof typeof GAPS | "none";
  /** Takes the rest of the parent. */
  fill?: boolean;
}

export function Column({ gap = "row", fill, style, ...rest }: FlowProps): ReactElement {
  return <View style={[gaps[gap], fill && styles.fill, style]} {...rest} />;
}

interface RowProps extends FlowProps {
  wrap?: boolean;
  /** Pushes the children to both ends. */
  spread?: boolean;
  align?: "top" | "stretch" | "baseline";
}

export function Row({ wrap, spread, align, style, ...rest }: RowProps): ReactElement {
  const shape = [styles.row, wrap && styles.wrap, spread && styles.spread, align && styles[align]];
  return <Column style={[shape, style]} {...rest} />;
}

/** Side by side on a wide window, inside a `wide` page; one under the other elsewhere. */
export function SideBySide({ first, second }: Record<"first" | "second", ReactNode>): ReactElement {
  const { hasColumns, gutter } = useWindowShape();
  return (
    <View style={hasColumns ? [styles.row, styles.top, { gap: gutter }] : gaps.section}>
      <Column gap="inset" fill={hasColumns}>
        {first}
      </Column>
      <Column gap="section" fill={hasColumns}>
        {second}
      </Column>
    </View>
  );
}

const gaps = StyleSheet.create({
  none: {},
  tight: { gap: GAPS.tight },
  row: { gap: GAPS.row },
  loose: { gap: GAPS.loose },
  inset: { gap: GAPS.inset },
  section: { gap: GAPS.section },
});

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  top: { alignItems: "flex-start" },
  stretch: { alignItems: "stretch" },
  baseline: { alignItems: "baseline" },
});
