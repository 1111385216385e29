import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { Tap } from "@/components/kit/tap";
import { UserText } from "@/components/kit/user-text";
import { useWindowShape } from "@/components/kit/window-shape";
import { isAhead } from "@/lib/journal/assessment/lookups";
import { type DatedAssessment, wheelAsRated } from "@/lib/journal/history/assessments";
import { assessmentDate } from "@/lib/language/history";
import { GAPS } from "@/lib/look/scales";
import { useToday } from "@/lib/state/surroundings";
import { useAreas } from "@/lib/state/use-areas";

import { offerToDelete, openAssessment, openCompare } from "./assessment-actions";
import { AssessmentLine } from "./assessment-line";
import { ScoreList } from "./score-list";

interface AssessmentRowProps {
  assessment: DatedAssessment;
  withScores: boolean;
  canCompare: boolean;
}

export function AssessmentRow({
  assessment,
  withScores,
  canCompare,
}: AssessmentRowProps): ReactElement {
  const areas = useAreas();
  const { largeText } = useWindowShape();
  const ahead = isAhead(assessment, useToday());
  const date = assessmentDate(assessment);
  return (
    <Panel rows style={styles.card}>
      <Row gap="none" wrap style={styles.head}>
        <Tap
          onPress={() => openAssessment("wheel", assessment.id)}
          style={[styles.open, largeText && styles.alone]}
        >
          <AssessmentLine assessment={assessment} hint={ahead ? t`Dated ahead` : undefined} />
        </Tap>
        {canCompare && (
          <ActionButton
            label={t`Compare`}
            aria-label={t`Compare ${date}`}
            tone="plain"
            onPress={() => openCompare("wheel", { from: assessment.id })}
          />
        )}
        <IconAction
          label={t`Delete ${date}`}
          icon="bin"
          ink="quiet"
          onPress={() => offerToDelete(assessment.id)}
        />
      </Row>
      {assessment.line ? <UserText style={styles.line}>{assessment.line}</UserText> : null}
      {withScores && <ScoreList slices={wheelAsRated(areas, assessment)} />}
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
  line: { paddingBottom: GAPS.row },
  alone: { flexBasis: "100%" },
});
