import { t } from "@lingui/core/macro";
import { type Href, router } from "expo-router";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GAPS } from "@/lib/look/scales";

import { AppText } from "./app-text";
import { ActionButton } from "./buttons";
import { ListPage } from "./page";
import { Panel, Section } from "./panel";

interface RecordsProps<Item> {
  title: string;
  items: readonly Item[];
  row: (item: Item) => ReactElement;
  /** Says what belongs here while there is nothing. */
  empty: string;
}

interface FewRecordsProps<Item> extends RecordsProps<Item> {
  /** The page that has them all, and how many it has if that is more than `items`. */
  all: Href;
  total?: number;
  /** In place of "See all 9", where that page has more than this list. */
  allLabel?: string;
  /** The most rows to show. Keep it small, so that a tab opens as quickly in year ten as ever. */
  few?: number;
}

/** The first few rows in one panel, with a way to the rest. */
export function FewRecords<Item extends { id: string }>({
  title,
  items,
  row,
  empty,
  all,
  total = items.length,
  allLabel,
  few = 3,
}: FewRecordsProps<Item>): ReactElement {
  const shown = items.slice(0, few);
  const seeAll = allLabel ?? t`See all ${total}`;
  return (
    <Panel rows>
      {shown.length === 0 && <AppText style={styles.empty}>{empty}</AppText>}
      {shown.map((item) => (
        <Fragment key={item.id}>{row(item)}</Fragment>
      ))}
      {total > shown.length && (
        <ActionButton
          label={seeAll}
          aria-label={`${seeAll}: ${title}`}
          tone="plain"
          onPress={() => router.navigate(all)}
          style={styles.more}
        />
      )}
    </Panel>
  );
}

/** A page of every row. `children` stand above them. */
function AllRecords<Item extends { id: string }>({
  title,
  items,
  row,
  empty,
  children,
}: RecordsProps<Item> & { children?: ReactNode }): ReactElement {
  return (
    <ListPage
      title={title}
      data={items}
      initialNumToRender={12}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <Panel rows>{row(item)}</Panel>}
      empty={
        <Panel>
          <AppText>{empty}</AppText>
        </Panel>
      }
    >
      {children}
    </ListPage>
  );
}

export interface ListExtent {
  /** Fills a page of its own. Otherwise the list is a section that shows the first few. */
  whole?: boolean;
}

export interface Adding {
  /** The button that makes another record. */
  add?: { label: string; onPress: () => unknown };
}

export function RecordList<Item extends { id: string }>({
  whole,
  add,
  ...list
}: FewRecordsProps<Item> & ListExtent & Adding): ReactElement {
  if (whole)
    return <AllRecords {...list}>{add && <ActionButton tone="tinted" {...add} />}</AllRecords>;
  return (
    <Section
      title={list.title}
      aside={add && <ActionButton tone="plain" style={styles.add} {...add} />}
    >
      <FewRecords {...list} />
    </Section>
  );
}

/** A count at the end of a row. */
export function RowFigure({ text }: { text: string }): ReactElement {
  return (
    <AppText kind="figureSmall" ink="soft" align="right" style={styles.figure}>
      {text}
    </AppText>
  );
}

/** A date or a phrase at the end of a row. */
export function RowAside({ text }: { text: string }): ReactElement {
  return (
    <AppText kind="hint" ink="soft" align="right" style={styles.figure}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: GAPS.loose },
  add: { margin: -GAPS.row, marginLeft: 0 },
  more: { alignSelf: "flex-start", marginLeft: -GAPS.row },
  figure: { maxWidth: "35%" },
});
