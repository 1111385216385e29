import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { Panel } from "@/components/kit/panel";
import { Tap } from "@/components/kit/tap";
import { areasRatedIn, type CheckIn } from "@/lib/journal/history/check-ins";
import { assessmentDate } from "@/lib/language/history";
import { GAPS } from "@/lib/look/scales";

import { offerToDelete, openCheckIn, openCompare } from "./check-in-actions";
import { CheckInLine } from "./check-in-line";
import { ScoreList } from "./score-list";
import { useAreas } from "./use-areas";

interface CheckInRowProps {
  checkIn: CheckIn;
  withScores: boolean;
  canCompare: boolean;
}

export function CheckInRow({ checkIn, withScores, canCompare }: CheckInRowProps): ReactElement {
  const areas = useAreas();
  const { largeText } = useWindowShape();
  return (
    <Panel rows style={styles.card}>
      <Row gap="none" wrap style={styles.head}>
        <Tap
          onPress={() => openCheckIn("wheel", checkIn.id)}
          style={[styles.open, largeText && styles.alone]}
        >
          <CheckInLine checkIn={checkIn} />
        </Tap>
        {canCompare && (
          <ActionButton
            label="Compare"
            aria-label={`Compare ${assessmentDate(checkIn)}`}
            tone="plain"
            onPress={() => openCompare("wheel", { from: checkIn.id })}
          />
        )}
        <IconAction
          label={`Delete ${assessmentDate(checkIn)}`}
          icon="bin"
          ink="quiet"
          onPress={() => offerToDelete(checkIn)}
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
