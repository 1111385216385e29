import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { ListPage } from "@/components/kit/page";
import { Section } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { canCompare } from "@/lib/journal/compare/pairs";
import { datedAssessments, upToLatest } from "@/lib/journal/history/assessments";
import { earlierWheelDay } from "@/lib/journal/history/earlier-wheel";
import { MOST_ON_ONE_CHART, openingRange, RANGES, withinRange } from "@/lib/journal/history/ranges";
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
  const [chosenView, setView] = useState<"together" | "apart" | "list">();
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
  const crowded = inRange.length > MOST_ON_ONE_CHART && picked.length === 0;
  const view = chosenView ?? (crowded ? "apart" : "together");
  const pick = (areaIds: readonly string[]): void => {
    // Clearing the last pick must not take away the chart that it was made on.
    if (inRange.length > MOST_ON_ONE_CHART) setView("together");
    setPicked(areaIds);
  };
  const views = [
    { value: "together", label: t`One chart` },
    { value: "apart", label: t`Area by area` },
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
            onPick={pick}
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
