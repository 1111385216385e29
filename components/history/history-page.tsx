import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { ListPage } from "@/components/kit/page";
import { Panel, Section } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { Tap } from "@/components/kit/tap";
import { areasRatedIn, type CheckIn, checkInsOf } from "@/lib/journal/history/check-ins";
import { MOST_ON_ONE_CHART, openingRange, RANGES, withinRange } from "@/lib/journal/history/ranges";
import { GAPS } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";

import { askToDelete, compareCheckIn, openCheckIn } from "./check-in-actions";
import { CheckInLine } from "./check-in-line";
import { HistoryChart } from "./history-chart";
import { ScoreList } from "./score-list";
import { TooFewPage } from "./too-few-page";
import { useAreas } from "./use-areas";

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
        <PillChoice label="View" options={VIEWS} value={view} onChange={setView} />
        {view !== "list" && (
          <>
            <PillChoice label="Range" options={RANGES} value={months} onChange={setMonths} />
            <HistoryChart
              checkIns={inRange}
              apart={view === "apart"}
              picked={picked}
              onPick={pick}
            />
          </>
        )}
      </Column>
      <Section title="Assessments" aside={String(checkIns.length)} />
    </ListPage>
  );
}

interface CheckInRowProps {
  checkIn: CheckIn;
  withScores: boolean;
  canCompare: boolean;
}

function CheckInRow({ checkIn, withScores, canCompare }: CheckInRowProps): ReactElement {
  const areas = useAreas();
  const { largeText } = useWindowShape();
  return (
    <Panel rows style={styles.card}>
      <Row gap="none" wrap style={styles.head}>
        <Tap onPress={() => openCheckIn(checkIn)} style={[styles.open, largeText && styles.alone]}>
          <CheckInLine checkIn={checkIn} />
        </Tap>
        {canCompare && (
          <ActionButton
            label="Compare"
            aria-label={`Compare ${checkIn.label}`}
            tone="plain"
            onPress={() => compareCheckIn(checkIn)}
          />
        )}
        <IconAction
          label={`Delete ${checkIn.label}`}
          icon="bin"
          ink="quiet"
          onPress={() => askToDelete(checkIn)}
        />
      </Row>
      {withScores && <ScoreList areas={areasRatedIn(areas, checkIn)} scores={checkIn.scores} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: GAPS.loose },
  head: { justifyContent: "flex-end", marginRight: -GAPS.row },
  open: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.loose,
    paddingVertical: GAPS.row,
  },
  alone: { flexBasis: "100%" },
});
