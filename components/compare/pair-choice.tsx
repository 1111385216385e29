import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AssessmentWheel } from "@/components/history/assessment-line";
import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { useWindowShape } from "@/components/kit/window-shape";
import {
  otherSide,
  type Pair,
  type PairRequest,
  pairWith,
  SIDES,
} from "@/lib/journal/compare/pairs";
import type { DatedAssessment } from "@/lib/journal/history/assessments";
import { sideName } from "@/lib/language/compare";
import { assessmentDate } from "@/lib/language/history";
import { GAPS } from "@/lib/look/scales";

import { AssessmentPicker } from "./assessment-picker";
import { Presets } from "./presets";
import { SideName } from "./side-name";

interface PairChoiceProps {
  assessments: readonly DatedAssessment[];
  pair: Pair;
  onRequest: (request: PairRequest) => void;
}

/** The presets and the two pickers. */
export function PairChoice({ assessments, pair, onRequest }: PairChoiceProps): ReactElement {
  const { largeText, columnWidth } = useWindowShape();
  const [picking, setPicking] = useState<keyof Pair>();
  // The side that the last pick pushed along.
  const [pushed, setPushed] = useState<keyof Pair>();
  const narrow = columnWidth < 320 && !largeText;
  const Sides = largeText ? Column : Row;
  const pick = (side: keyof Pair, picked: DatedAssessment): void => {
    const next = pairWith(assessments, pair, side, picked) ?? pair;
    const other = otherSide(side);
    setPicking(undefined);
    setPushed(next[other] === pair[other] ? undefined : other);
    onRequest({ from: next.earlier.id, to: next.later.id });
  };
  return (
    <>
      <Presets assessments={assessments} pair={pair} onPick={(picked) => pick("earlier", picked)} />
      <Sides style={styles.sides}>
        {SIDES.map((side) => (
          <Panel
            key={side}
            aria-label={`${sideName(side)}: ${assessmentDate(pair[side])}`}
            accessibilityHint={t`Chooses another assessment`}
            onPress={() => setPicking(side)}
            style={[styles.side, !largeText && styles.half]}
          >
            <Column gap="none" fill>
              <SideName side={side} />
              <AppText kind={narrow ? "small" : "strong"}>{assessmentDate(pair[side])}</AppText>
            </Column>
            <AssessmentWheel assessment={pair[side]} size={narrow ? 26 : 38} />
          </Panel>
        ))}
      </Sides>
      {pushed && (
        <AppText role="alert">
          {pushed === "later"
            ? t`The later one has moved too, to stay after the one you chose.`
            : t`The earlier one has moved too, to stay before the one you chose.`}
        </AppText>
      )}
      {picking && (
        <AssessmentPicker
          assessments={assessments}
          pair={pair}
          side={picking}
          onPick={(picked) => pick(picking, picked)}
          onClose={() => setPicking(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: "stretch" },
  side: { flexDirection: "row", alignItems: "center", gap: GAPS.tight, padding: GAPS.loose },
  half: { flex: 1 },
});
