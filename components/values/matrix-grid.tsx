import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { Dot } from "@/components/kit/marks";
import { PageFrame, usePageColumn } from "@/components/kit/page-frame";
import { Panel, Section } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { Scroller } from "@/components/kit/scroller";
import type { LifeArea, Value } from "@/lib/journal/schema";
import { conflictFindings, supportFinding } from "@/lib/journal/values/findings";
import { matrixAreas } from "@/lib/journal/values/matrix";
import { GAPS } from "@/lib/look/scales";
import { useAllows, useJournal } from "@/lib/state/journal-store";

import { MarkCell, MarkKey } from "./mark-cell";
import { MatrixHeadings } from "./matrix-headings";
import { type MatrixLayout, matrixLayout } from "./matrix-layout";
import { useJournalList } from "./use-values";

/** Areas down the page and values across it, under headings that stay in view. */
export function MatrixGrid({ title, values }: { title: string; values: Value[] }): ReactElement {
  const areas = useJournalList(matrixAreas);
  const open = useAllows("matrix");
  const column = usePageColumn(false);
  const { pageWidth, largeText } = useWindowShape();
  const [wanted, setWanted] = useState(0);
  const layout = matrixLayout(pageWidth, values.length, largeText);
  const { perPage } = layout;
  const pages = Array.from({ length: Math.ceil(values.length / perPage) }, (_, value) => ({
    value,
    label: `Values ${value * perPage + 1}–${Math.min(values.length, (value + 1) * perPage)}`,
  }));
  const page = Math.min(wanted, pages.length - 1);
  const shown = values.slice(page * perPage, (page + 1) * perPage);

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
          {areas.map((area) => (
            <AreaRow key={area.id} area={area} values={shown} layout={layout} />
          ))}
        </View>
        <Findings />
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
      <Row gap="none" style={[styles.name, nameWidth > 0 && { width: nameWidth }]}>
        <Dot colour={area.color} />
        <AppText kind="small" level={2}>
          {area.name}
        </AppText>
      </Row>
      <Row gap="none" align="stretch">
        {values.map((value) => (
          <MarkCell key={value.id} value={value} area={area} width={cellWidth} />
        ))}
      </Row>
    </View>
  );
}

function Findings(): ReactElement {
  const support = useJournal(supportFinding);
  const conflicts = useJournalList(conflictFindings);
  const { bottom } = useSafeAreaInsets();
  return (
    <Column
      gap="section"
      style={{ paddingTop: GAPS.section, paddingBottom: GAPS.section + bottom }}
    >
      <Finding title="Least support" lines={[support]} />
      <Finding title="Conflicts in low areas" lines={conflicts} />
    </Column>
  );
}

function Finding({ title, lines }: { title: string; lines: string[] }): ReactElement {
  return (
    <Section title={title}>
      <Panel featured>
        {lines.map((line, at) => (
          <AppText key={at} kind="words">
            {line}
          </AppText>
        ))}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: "row", alignItems: "center" },
  above: { gap: 2, paddingTop: GAPS.row },
  name: { gap: 6, paddingLeft: 2, paddingRight: GAPS.row },
});
