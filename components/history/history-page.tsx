import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { ListPage } from "@/components/kit/page";
import { Section } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { checkInsOf } from "@/lib/journal/history/check-ins";
import { MOST_ON_ONE_CHART, openingRange, RANGES, withinRange } from "@/lib/journal/history/ranges";
import { useJournal } from "@/lib/state/journal-store";

import { CheckInRow } from "./check-in-row";
import { HistoryChart } from "./history-chart";
import { TooFewPage } from "./too-few-page";

const VIEWS = [
  { value: "together", label: "One chart" },
  { value: "apart", label: "Area by area" },
  { value: "list", label: "List" },
] as const;

export function HistoryPage(): ReactElement {
  const checkIns = useJournal(checkInsOf);
  const [months, setMonths] = useState(() => openingRange(checkIns));
  const [chosenView, setView] = useState<(typeof VIEWS)[number]["value"]>();
  const [picked, setPicked] = useState<readonly string[]>([]);
  const fill = !useWindowShape().hasRail;
  if (checkIns.length === 0) {
    return (
      <TooFewPage
        title="History"
        message="Each assessment adds a point to every area's line, so you can follow them month by month."
      />
    );
  }

  const inRange = withinRange(checkIns, months);
  const crowded = inRange.length > MOST_ON_ONE_CHART && picked.length === 0;
  const view = chosenView ?? (crowded ? "apart" : "together");
  const pick = (areaIds: readonly string[]): void => {
    // Clearing the last pick must not take away the chart that it was made on.
    if (inRange.length > MOST_ON_ONE_CHART) setView("together");
    setPicked(areaIds);
  };
  return (
    <ListPage
      title="History"
      data={checkIns.toReversed()}
      keyExtractor={({ id }) => id}
      initialNumToRender={4}
      renderItem={({ item }) => (
        <CheckInRow checkIn={item} withScores={view === "list"} canCompare={checkIns.length > 1} />
      )}
    >
      <Column>
        <Column style={!fill && styles.abreast}>
          <PillChoice label="View" options={VIEWS} value={view} onChange={setView} fill={fill} />
          {view !== "list" && (
            <PillChoice
              label="Range"
              options={RANGES}
              value={months}
              onChange={setMonths}
              fill={fill}
            />
          )}
        </Column>
        {view !== "list" && (
          <HistoryChart checkIns={inRange} apart={view === "apart"} picked={picked} onPick={pick} />
        )}
      </Column>
      <Section title="Assessments" aside={String(checkIns.length)} />
    </ListPage>
  );
}

const styles = StyleSheet.create({
  abreast: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
