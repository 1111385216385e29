import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { MiniWheel } from "@/components/wheel/mini-wheel";
import { averageOf, type DatedAssessment, wheelAsRated } from "@/lib/journal/history/assessments";
import { methodOf } from "@/lib/journal/history/methods";
import { averageText } from "@/lib/language/figures";
import { assessmentDate, methodName } from "@/lib/language/history";
import { useJournal } from "@/lib/state/journal-store";
import { useAreas } from "@/lib/state/use-areas";

export function AssessmentWheel(props: {
  assessment: DatedAssessment;
  size: number;
}): ReactElement {
  return <MiniWheel slices={wheelAsRated(useAreas(), props.assessment)} size={props.size} />;
}

interface AssessmentLineProps {
  assessment: DatedAssessment;
  /** In place of its average and how it was rated. */
  hint?: string;
  /** For a row of fixed height. */
  oneLine?: boolean;
}

/** An assessment's small wheel, date and average, for a row to hold. */
export function AssessmentLine({ assessment, hint, oneLine }: AssessmentLineProps): ReactElement {
  const average = averageText(averageOf(useAreas(), assessment));
  const answers = useJournal((journal) => journal.questionAnswers);
  const lines = oneLine ? 1 : undefined;
  return (
    <>
      <AssessmentWheel assessment={assessment} size={40} />
      <Column gap="none" fill>
        <AppText kind="strong" numberOfLines={lines}>
          {assessmentDate(assessment)}
        </AppText>
        <AppText kind="hint" numberOfLines={lines}>
          {hint ?? `${t`Average ${average}`} · ${methodName(methodOf(answers, assessment))}`}
        </AppText>
      </Column>
    </>
  );
}
