import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/window-shape";
import { moveFocusTo } from "@/lib/device/focus";

interface ChapterHeadingProps {
  above?: string;
  title: string;
  /** At the end of the title's line. */
  children?: ReactNode;
}

/** Past this, a title in the largest type would fill a small screen. */
const SHORT_TITLE = 64;

/** Takes the focus as its page opens, or the page would lie behind a screen reader on Next. */
export function ChapterHeading({ above, title, children }: ChapterHeadingProps): ReactElement {
  const heading = useRef<View>(null);
  useEffect(() => {
    const frame = requestAnimationFrame(() => heading.current && moveFocusTo(heading.current));
    return () => cancelAnimationFrame(frame);
  }, []);
  const { pageWidth, textScale } = useWindowShape();
  const hasRoom = pageWidth / textScale >= 320 && title.length <= SHORT_TITLE;
  return (
    <Column>
      {above ? <AppText kind="caps">{above}</AppText> : null}
      <Row>
        <View
          ref={heading}
          accessible
          role="heading"
          aria-level={1}
          tabIndex={-1}
          style={styles.title}
        >
          <AppText
            kind={hasRoom ? "display" : "headline"}
            ink="accent"
            maxFontSizeMultiplier={1.5}
            style={hasRoom && textScale <= 1 && styles.sentence}
          >
            {title}
          </AppText>
        </View>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Display type is sized for one or two words.
  sentence: { maxWidth: 520, fontSize: 34, lineHeight: 40 },
  title: { flex: 1, minWidth: 0, outlineWidth: 0, outlineStyle: "solid" },
});
