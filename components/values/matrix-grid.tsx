import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { Dot } from "@/components/kit/marks";
import { PageFrame, usePageColumn } from "@/components/kit/page-frame";
import { PillChoice } from "@/components/kit/pills";
import { Scroller } from "@/components/kit/scroller";
import type { LifeArea, Value } from "@/lib/journal/schema";
import { matrixAreas } from "@/lib/journal/values/matrix";
import { GAPS } from "@/lib/look/scales";
import { useAllows } from "@/lib/state/journal-store";

import { MarkCell, MarkKey } from "./mark-cell";
import { MatrixFindings } from "./matrix-findings";
import { MatrixHeadings } from "./matrix-headings";
import { CELL_GAP, type MatrixLayout, matrixLayout } from "./matrix-layout";
import { useJournalList } from "./use-values";

/** A row, and its share of the bars and headings round the grid. */
const HEIGHT_PER_FIRST_ROW = 130;

/** Areas down the page and values across it, under headings that stay in view. */
export function MatrixGrid({ title, values }: { title: string; values: Value[] }): ReactElement {
  const areas = useJournalList(matrixAreas);
  const open = useAllows("matrix");
  const column = usePageColumn(false);
  const { pageWidth, height, largeText } = useWindowShape();
  const [wanted, setWanted] = useState(0);
  const layout = matrixLayout(pageWidth, values.length, largeText);
  const { perPage } = layout;
  const pages = Array.from({ length: Math.ceil(values.length / perPage) }, (_, value) => ({
    value,
    label: `Values ${value * perPage + 1}–${Math.min(values.length, (value + 1) * perPage)}`,
  }));
  const page = Math.min(wanted, pages.length - 1);
  const shown = values.slice(page * perPage, (page + 1) * perPage);
  // The rows below the first screenful follow without holding up the first frame.
  const whole = useDeferredValue(true, false);
  const firstRows = Math.ceil(height / HEIGHT_PER_FIRST_ROW);

  return (
    <PageFrame title={title}>
      <Scroller contentContainerStyle={column} stickyHeaderIndices={[1]}>
        <Column gap="loose">
          <AppText>
            {open
              ? "Does each area support a value, or pull against it? Tap a cell to change its mark."
              : "Your marks are kept for you to read. Changing them is part of Pro."}
          </AppText>
          <MarkKey />
          {pages.length > 1 && (
            <PillChoice label="Values to show" options={pages} value={page} onChange={setWanted} />
          )}
        </Column>
        <MatrixHeadings values={shown} layout={layout} />
        <View>
          {areas.slice(0, whole ? undefined : firstRows).map((area) => (
            <AreaRow key={area.id} area={area} values={shown} layout={layout} />
          ))}
        </View>
        {whole && <MatrixFindings />}
      </Scroller>
    </PageFrame>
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
          {area.name}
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
