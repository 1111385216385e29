import { type ReactElement, type ReactNode, useRef, useState } from "react";
import {
  FlatList,
  type FlatListProps,
  type LayoutChangeEvent,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAPS } from "@/lib/look/scales";

import { Column } from "./flow";
import { RevealField, useFieldReveal } from "./keyboard";
import { ListCell } from "./list-cell";
import { type FrameProps, PageFrame, usePageColumn } from "./page-frame";
import { Scroller, type ScrollerProps } from "./scroller";

function useContentStyle({ title, wide }: FrameProps): ViewStyle {
  const paddingBottom = GAPS.section + useSafeAreaInsets().bottom;
  const paddingTop = title === undefined ? GAPS.section : GAPS.tight;
  return { ...usePageColumn(wide), paddingTop, paddingBottom };
}

/** A scrolling screen whose children are its sections. */
export function Page({
  children,
  topKey,
  ...frame
}: FrameProps & Pick<ScrollerProps, "children" | "topKey">): ReactElement {
  const content = useContentStyle(frame);
  return (
    <PageFrame {...frame}>
      <Scroller topKey={topKey} contentContainerStyle={[content, styles.sections]}>
        {children}
      </Scroller>
    </PageFrame>
  );
}

type ListPageProps<Item> = FrameProps &
  Pick<FlatListProps<Item>, "data" | "keyExtractor" | "renderItem" | "initialNumToRender"> & {
    /** The sections above the list. */
    children?: ReactNode;
    /** Shown in place of an empty list. */
    empty?: ReactElement;
    footer?: ReactElement;
  };

/** A `Page` that ends in a list which grows with the journal, so it draws only the rows near view. */
export function ListPage<Item>({
  title,
  action,
  onBack,
  wide,
  buttons,
  children,
  empty,
  footer,
  ...rows
}: ListPageProps<Item>): ReactElement {
  const content = useContentStyle({ title, wide });
  const frame = useRef<View>(null);
  const [windowSize, noteHeight] = useWindowSize();
  const list = useRef<FlatList<Item>>(null);
  const { reveal, scrollProps } = useFieldReveal(frame, (offset) =>
    list.current?.scrollToOffset({ offset }),
  );
  return (
    <PageFrame title={title} action={action} onBack={onBack} wide={wide} buttons={buttons}>
      <View
        ref={frame}
        collapsable={false}
        style={styles.fill}
        onLayout={(event) => noteHeight("list", event)}
      >
        <RevealField value={reveal}>
          <FlatList
            ref={list}
            contentContainerStyle={content}
            CellRendererComponent={ListCell}
            ItemSeparatorComponent={RowGap}
            ListHeaderComponent={
              children ? (
                <View onLayout={(event) => noteHeight("header", event)}>
                  <Column gap="section">{children}</Column>
                </View>
              ) : null
            }
            ListHeaderComponentStyle={styles.header}
            ListEmptyComponent={empty}
            ListFooterComponent={footer}
            ListFooterComponentStyle={styles.footer}
            initialNumToRender={8}
            windowSize={windowSize}
            removeClippedSubviews={false}
            {...scrollProps}
            {...rows}
          />
        </RevealField>
      </View>
    </PageFrame>
  );
}

const LEAST_WINDOW = 5;

/**
 * How many screenfuls a list draws. One whose window ends within its header draws every row, so the
 * window widens to reach past a tall header, as it must when the keyboard shortens the list.
 */
function useWindowSize(): [number, (part: "header" | "list", event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(LEAST_WINDOW);
  const heights = useRef({ header: 0, list: 0 });
  return [
    size,
    (part, { nativeEvent }) => {
      heights.current[part] = nativeEvent.layout.height;
      const { header, list } = heights.current;
      if (list > 0) setSize(Math.max(LEAST_WINDOW, Math.ceil((2 * header) / list)));
    },
  ];
}

/** Not a `gap`: a list whose window ends between two cells draws every row to its end. */
function RowGap(): ReactElement {
  return <View style={styles.rowGap} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sections: { gap: GAPS.section },
  header: { paddingBottom: GAPS.row },
  rowGap: { height: GAPS.row },
  footer: { paddingTop: GAPS.row },
});
