import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { themedStyles } from "@/components/kit/look";
import { useWindowShape } from "@/components/kit/window-shape";
import { isolated } from "@/lib/language/names";
import { GAPS } from "@/lib/look/scales";
import { TYPE } from "@/lib/look/type";

import { CELL_GAP, type MatrixLayout } from "./matrix-layout";

/** A generous letter, as a share of the type size. */
const LETTER_WIDTH = 0.58;
/** Capitals and the scripts whose letters are about square. */
const WIDE_LETTER = /(?!^)[A-Z]|[\u2e80-\ud7ff\uff00-\uff60]/g;

function useTallest(): number {
  return useWindowShape().largeText ? 176 : 132;
}

interface HeadingsProps {
  words: string[];
  firstRank: number;
  layout: MatrixLayout;
}

interface Heading {
  text: string;
  length: number;
  /** Too long to show whole, so it starts with its rank, which tells it from others like it. */
  cut: boolean;
}

function useHeadings({ words, firstRank, layout }: HeadingsProps): Heading[] {
  const size = (TYPE.small.fontSize ?? 0) * Math.min(2, useWindowDimensions().fontScale);
  const room = Math.max(useTallest(), layout.cellWidth);
  return words.map((word, at) => {
    const wide = word.match(WIDE_LETTER)?.length ?? 0;
    const length = ((word.length - wide) * LETTER_WIDTH + wide) * size + GAPS.tight;
    const cut = length > room;
    return { text: cut ? `${firstRank + at}. ${isolated(word)}` : word, length, cut };
  });
}

/** The values over their columns, turned on end when they don't fit. Each cell names its own. */
export function MatrixHeadings(props: HeadingsProps): ReactElement {
  const styles = useStyles();
  const headings = useHeadings(props);
  const { cellWidth, nameWidth } = props.layout;
  const longest = Math.max(...headings.map(({ length }) => length));
  const length = Math.min(useTallest(), longest);
  const turned = length > cellWidth;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.words, { paddingLeft: nameWidth }]}>
        {headings.map(({ text }, at) => (
          <View key={at} style={[styles.place, { width: cellWidth }, turned && { height: length }]}>
            <View style={turned ? [styles.turned, { width: length }] : { maxWidth: cellWidth }}>
              <AppText kind="small" ink="accent" numberOfLines={1}>
                {text}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

/** The headings that are cut short over their columns, in full. */
export function LongHeadings(props: HeadingsProps): ReactElement | null {
  const lines = useHeadings(props).flatMap(({ text, cut }) => (cut ? text : []));
  if (lines.length === 0) return null;
  return (
    <AppText kind="small" ink="accent">
      {lines.join("\n")}
    </AppText>
  );
}

const useStyles = themedStyles((look) => ({
  bar: { paddingVertical: GAPS.row, backgroundColor: look.ground },
  words: { flexDirection: "row", gap: CELL_GAP },
  place: { alignItems: "center", justifyContent: "center" },
  turned: { alignItems: "flex-start", transform: [{ rotate: "-90deg" }] },
}));
