import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAPS } from "@/lib/look/scales";

import { AppText } from "./app-text";
import { Column } from "./flow";
import { Icon } from "./icon";
import { Tap, type TapProps } from "./tap";

interface ListRowProps {
  title: string;
  hint?: string;
  before?: ReactNode;
  /** Defaults to a chevron on a row that can be pressed. Put a control here only if it cannot. */
  after?: ReactNode;
  onPress?: () => unknown;
  doubleTap?: TapProps["doubleTap"];
  "aria-label"?: string;
}

/** A title and a hint, for a `Panel` with `rows`. */
export function ListRow({
  title,
  hint,
  before,
  after,
  onPress,
  ...named
}: ListRowProps): ReactElement {
  const content = (
    <>
      {before}
      <Column gap="none" fill>
        <AppText kind="strong">{title}</AppText>
        {hint ? <AppText kind="hint">{hint}</AppText> : null}
      </Column>
      {after ?? (onPress && <Icon name="right" ink="quiet" size={16} />)}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={styles.row} {...named}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.loose,
    paddingVertical: GAPS.row,
  },
});
