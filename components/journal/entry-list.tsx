import { type ReactElement, useLayoutEffect, useRef, useState } from "react";
import { FlatList, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/kit/app-text";
import { ListCell } from "@/components/kit/list-cell";
import { usePageColumn } from "@/components/kit/page-frame";
import type { Entry, Naming } from "@/lib/journal/timeline/entry";
import { monthHeading } from "@/lib/language/timeline";
import { GAPS } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";

import { EntryCard } from "./entry-card";

/** A keystroke draws only what fits above the keyboard. More follows as the end comes near. */
const FIRST_ROWS = 7;

interface EntryListProps {
  entries: readonly Entry[];
  terms: readonly string[];
  naming: Naming;
  /** Goes back to the top whenever this changes. An edit alone keeps the place. */
  topKey: string;
  header?: ReactElement;
  empty?: ReactElement;
}

/** By place, so that a keystroke rewords the rows that are there and makes no new ones. */
const keyOf = (_: Entry, index: number): string => String(index);
const monthOf = ({ day = "" }: Entry): string => day.slice(0, 7);

export function EntryList(props: EntryListProps): ReactElement {
  const { entries, terms, naming, topKey, header, empty } = props;
  const areas = useJournal((journal) => journal.lifeAreas);
  const column = usePageColumn(false);
  const paddingBottom = GAPS.section + useSafeAreaInsets().bottom;
  const [reach, setReach] = useState({ topKey, rows: FIRST_ROWS });
  if (reach.topKey !== topKey) setReach({ topKey, rows: FIRST_ROWS });
  const list = useRef<FlatList<Entry>>(null);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topKey]);

  return (
    <FlatList
      ref={list}
      data={entries.slice(0, reach.rows)}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => {
        const before = entries[index - 1];
        const colour = areas.find(({ id }) => id === item.areaId)?.color;
        return (
          <View style={styles.row}>
            {(!before || monthOf(before) !== monthOf(item)) && (
              <AppText kind="heading" level={2} style={styles.month}>
                {monthHeading(item)}
              </AppText>
            )}
            <EntryCard entry={item} terms={terms} naming={naming} colour={colour} />
          </View>
        );
      }}
      onEndReached={() => {
        if (reach.rows < entries.length) setReach({ topKey, rows: 2 * reach.rows });
      }}
      onEndReachedThreshold={reach.rows > FIRST_ROWS ? 1 : 0.3}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.row}
      ListEmptyComponent={empty}
      CellRendererComponent={ListCell}
      initialNumToRender={FIRST_ROWS}
      windowSize={5}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      // A browser takes any scrolling for a drag, and would drop the focus while the user types.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      contentContainerStyle={[column, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: GAPS.row },
  month: { paddingVertical: GAPS.row },
});
