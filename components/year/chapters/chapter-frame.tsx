import { t } from "@lingui/core/macro";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Animated, Platform, View } from "react-native";

import { themedStyles } from "@/components/kit/look";
import type { PageId } from "@/lib/journal/year/chapters";
import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { useCalmMotion } from "@/lib/state/surroundings";

/** A bar for each chapter, filled as far as its pages have been read. */
export function ChapterProgress(props: { chapters: PageId[][]; page: PageId }): ReactElement {
  const { chapters, page } = props;
  const styles = useStyles();
  const count = chapters.length;
  const place = chapters.findIndex((pages) => pages.includes(page)) + 1;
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
      {chapters.map((pages, at) => {
        const read = at + 1 < place ? 1 : (pages.indexOf(page) + 1) / pages.length;
        return (
          <View key={pages[0]} style={styles.bar}>
            <View style={[styles.read, { width: `${100 * read}%` }]} />
          </View>
        );
      })}
    </View>
  );
}

/** Brings a page in from the side that it was turned from, or with 0 shows it at once. */
export function Arriving({ from, children }: { from: number; children: ReactNode }): ReactElement {
  const styles = useStyles();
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

const useStyles = themedStyles((look) => ({
  bars: {
    flex: 1,
    height: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.tight,
    marginRight: GAPS.tight,
  },
  bar: { flex: 1, borderRadius: CORNERS.pill, backgroundColor: look.hairline },
  read: { height: 4, borderRadius: CORNERS.pill, backgroundColor: look.accent },
  page: { gap: GAPS.section },
}));
