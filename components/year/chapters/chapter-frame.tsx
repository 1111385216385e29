import { t } from "@lingui/core/macro";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Animated, Platform, View, StyleSheet } from "react-native";

import { SegmentBar } from "@/components/kit/segment-bar";
import type { PageId } from "@/lib/journal/year/chapters";
import { GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { useCalmMotion } from "@/lib/state/surroundings";

/** A bar for each chapter, filled as far as its pages have been read. */
export function ChapterProgress(props: { chapters: PageId[][]; page: PageId }): ReactElement {
  const { chapters, page } = props;
  const count = chapters.length;
  const place = chapters.findIndex((pages) => pages.includes(page)) + 1;
  const chapter = chapters[place - 1] ?? [page];
  const read = (chapter.indexOf(page) + 1) / chapter.length;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t`Chapter ${place} of ${count}`}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={place}
      style={styles.bars}
    >
      <SegmentBar done={place - 1 + read} total={count} />
    </View>
  );
}

/** Brings a page in from the side that it was turned from, or with 0 shows it at once. */
export function Arriving({ from, children }: { from: number; children: ReactNode }): ReactElement {
  const distance = useCalmMotion() ? 0 : from * GAPS.section;
  const [opacity] = useState(() => new Animated.Value(from === 0 ? 1 : 0));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== "web";
    Animated.timing(opacity, { toValue: 1, duration: 220, useNativeDriver }).start();
  }, [opacity]);
  const translateX = opacity.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return (
    <Animated.View testID="chapter" style={[styles.page, { opacity, transform: [{ translateX }] }]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flex: 1,
    height: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    marginRight: GAPS.tight,
  },
  page: { gap: GAPS.section },
});
