import { t } from "@lingui/core/macro";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { Dot } from "@/components/kit/marks";
import { usePageColumn } from "@/components/kit/page-frame";
import { PillChoice } from "@/components/kit/pills";
import { Scroller } from "@/components/kit/scroller";
import { useWindowShape } from "@/components/kit/window-shape";
import type { LifeArea, Value } from "@/lib/journal/schema";
import { matrixAreas } from "@/lib/journal/values/matrix";
import { areaName } from "@/lib/language/names";
import { valueWord } from "@/lib/language/value-words";
import { GAPS } from "@/lib/look/scales";

import { MarkCell } from "./mark-cell";
import { MatrixFindings } from "./matrix-findings";
import { LongHeadings, MatrixHeadings } from "./matrix-headings";
import { CELL_GAP, type MatrixLayout, matrixLayout } from "./matrix-layout";
import { useJournalList } from "./use-values";

/** A row, and its share of the bars and headings round the grid. */
const HEIGHT_PER_FIRST_ROW = 130;

/** Areas down the page and values across it, under headings that stay in view. */
export function MatrixGrid({ values, intro }: { values: Value[]; intro: ReactNode }): ReactElement {
  const areas = useJournalList(matrixAreas);
  const column = usePageColumn(false);
  const { pageWidth, height, largeText } = useWindowShape();
  const [wanted, setWanted] = useState(0);
  const layout = matrixLayout(pageWidth, values.length, largeText);
  const { perPage } = layout;
  const pages = Array.from({ length: Math.ceil(values.length / perPage) }, (_, value) => {
    const first = value * perPage + 1;
    const last = Math.min(values.length, first + perPage - 1);
    return { value, label: t`Values ${first}–${last}` };
  });
  const page = Math.min(wanted, pages.length - 1);
  const shown = values.slice(page * perPage, (page + 1) * perPage);
  const headings = { words: shown.map(valueWord), firstRank: page * perPage + 1, layout };
  const firstRows = Math.ceil(height / HEIGHT_PER_FIRST_ROW);
  const rows = areas.map((area) => (
    <AreaRow key={area.id} area={area} values={shown} layout={layout} />
  ));

  return (
    <Scroller contentContainerStyle={column} stickyHeaderIndices={[1]}>
      <Column gap="loose">
        {intro}
        {pages.length > 1 && (
          <PillChoice label={t`Values to show`} options={pages} value={page} onChange={setWanted} />
        )}
        <LongHeadings {...headings} />
      </Column>
      <MatrixHeadings {...headings} />
      <View>
        {rows.slice(0, firstRows)}
        <AfterFirstFrame>{rows.slice(firstRows)}</AfterFirstFrame>
      </View>
      <AfterFirstFrame>
        <MatrixFindings />
      </AfterFirstFrame>
    </Scroller>
  );
}

interface AreaRowProps {
  area: LifeArea;
  values: Value[];
  layout: MatrixLayout;
}

function AreaRow({ area, values, layout: { nameWidth, cellWidth } }: AreaRowProps): ReactElement {
  return (
    <View style={nameWidth > 0 ? styles.beside : styles.above}>
      <View style={[styles.name, nameWidth > 0 && { width: nameWidth }]}>
        <Dot colour={area.color} />
        <AppText kind="small" level={2}>
          {areaName(area)}
        </AppText>
      </View>
      <View style={styles.cells}>
        {values.map((value) => (
          <MarkCell key={value.id} value={value} area={area} width={cellWidth} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: "row", alignItems: "center", paddingBottom: CELL_GAP },
  above: { gap: GAPS.tight, paddingTop: GAPS.loose },
  name: { flexDirection: "row", alignItems: "center", gap: 6, paddingRight: GAPS.row },
  cells: { flexDirection: "row", gap: CELL_GAP },
});
