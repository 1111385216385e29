import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { themedStyles } from "@/components/kit/look";
import type { Value } from "@/lib/journal/schema";
import { GAPS } from "@/lib/look/scales";
import { TYPE } from "@/lib/look/type";

import { CELL_GAP, type MatrixLayout } from "./matrix-layout";

/** A generous letter, as a share of the type size. */
const LETTER_WIDTH = 0.58;
const TALLEST = 132;

/** The values over their columns, turned on end when they don't fit. Each cell names its own. */
export function MatrixHeadings(props: { values: Value[]; layout: MatrixLayout }): ReactElement {
  const styles = useStyles();
  const { cellWidth, nameWidth } = props.layout;
  const size = (TYPE.small.fontSize ?? 0) * Math.min(2, useWindowDimensions().fontScale);
  const longest = Math.max(...props.values.map(({ word }) => word.length));
  const length = Math.min(TALLEST, longest * size * LETTER_WIDTH + GAPS.tight);
  const turned = length > cellWidth;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.words, { paddingLeft: nameWidth }]}>
        {props.values.map(({ id, word }) => (
          <View key={id} style={[styles.place, { width: cellWidth }, turned && { height: length }]}>
            <View style={turned && [styles.turned, { width: length }]}>
              <AppText kind="small" ink="accent" numberOfLines={1}>
                {word}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((look) => ({
  bar: { paddingVertical: GAPS.row, backgroundColor: look.ground },
  words: { flexDirection: "row", gap: CELL_GAP },
  place: { alignItems: "center", justifyContent: "center" },
  turned: { alignItems: "flex-start", transform: [{ rotate: "-90deg" }] },
}));
