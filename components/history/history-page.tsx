import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/kit/flow";
import { ListPage } from "@/components/kit/page";
import { Section } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { useWindowShape } from "@/components/kit/window-shape";
import { canCompare } from "@/lib/journal/compare/pairs";
import { datedAssessments, upToLatest } from "@/lib/journal/history/assessments";
import { earlierWheelDay } from "@/lib/journal/history/earlier-wheel";
import { openingRange, RANGES, withinRange } from "@/lib/journal/history/ranges";
import { rangeName } from "@/lib/language/history";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { AssessmentRow } from "./assessment-row";
import { EarlierWheelButton } from "./earlier-wheel-button";
import { HistoryChart } from "./history-chart";
import { TooFewPage } from "./too-few-page";

export function HistoryPage(): ReactElement {
  const today = useToday();
  const stored = { assessments: useJournal((journal) => journal.assessments) };
  const assessments = datedAssessments(stored);
  const charted = upToLatest(stored, today);
  const [months, setMonths] = useState(() => openingRange(charted));
  const [view, setView] = useState<"apart" | "together" | "list">("apart");
  const [picked, setPicked] = useState<readonly string[]>([]);
  const fill = !useWindowShape().hasRail;
  if (assessments.length === 0) {
    return (
      <TooFewPage
        tab="wheel"
        title={t`History`}
        message={t`Each assessment adds a point to every area's line, so you can follow them month by month.`}
      />
    );
  }

  const inRange = withinRange(charted, months);
  const views = [
    { value: "apart", label: t`Area by area` },
    { value: "together", label: t`One chart` },
    { value: "list", label: t`List` },
  ] as const;
  return (
    <ListPage
      title={t`History`}
      data={assessments.toReversed()}
      keyExtractor={({ id }) => id}
      initialNumToRender={4}
      renderItem={({ item }) => (
        <AssessmentRow
          assessment={item}
          withScores={view === "list"}
          canCompare={canCompare(charted, item)}
        />
      )}
    >
      <Column>
        <Column style={!fill && styles.abreast}>
          <PillChoice
            label={t({ message: "View", context: "how History is shown" })}
            options={views}
            value={view}
            onChange={setView}
            fill={fill}
          />
          {view !== "list" && (
            <PillChoice
              label={t({ message: "Range", context: "range of time" })}
              options={RANGES.map((value) => ({ value, label: rangeName(value) }))}
              value={months}
              onChange={setMonths}
              fill={fill}
            />
          )}
        </Column>
        {view !== "list" && (
          <HistoryChart
            assessments={inRange}
            apart={view === "apart"}
            picked={picked}
            onPick={setPicked}
          />
        )}
      </Column>
      <Section title={t`Assessments`} aside={String(assessments.length)}>
        <EarlierWheelButton tab="wheel" day={earlierWheelDay(assessments, today)} />
      </Section>
    </ListPage>
  );
}

const styles = StyleSheet.create({
  abreast: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
