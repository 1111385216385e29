import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import type { CheckInTab } from "@/components/check-in/check-in-tab";
import { ActionButton } from "@/components/kit/buttons";
import { MissingPage } from "@/components/kit/missing-page";
import { Page } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import { EmptyState } from "@/components/kit/panel";
import { isAhead, mayOpenAssessment } from "@/lib/journal/assessment/lookups";
import { type DatedAssessment, datedAssessments } from "@/lib/journal/history/assessments";
import { assessmentDate } from "@/lib/language/history";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { offerToDelete } from "./assessment-actions";
import { SavedAssessmentPage, WordsOnlyPage } from "./saved-assessment-page";

/** The assessment that the link names. Only the latest's scores are free. */
export function LinkedAssessment({ tab }: { tab: CheckInTab }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const today = useToday();
  const stored = {
    assessment: useJournal(datedAssessments).find((each) => each.id === id),
    mayOpen: useJournal((journal) => mayOpenAssessment(journal, id, today)),
  };
  // Stays on show while the page slides away.
  const [deleted, setDeleted] = useState<typeof stored>();
  const { assessment, mayOpen } = deleted ?? stored;
  if (!assessment) return <MissingPage title={t`This assessment isn't here`} />;

  const remove = (): Promise<void> =>
    offerToDelete(id, () => {
      setDeleted(stored);
      goBack();
    });
  if (mayOpen) return <SavedAssessmentPage assessment={assessment} tab={tab} onDelete={remove} />;
  if (isAhead(assessment, today)) return <DateOnlyPage assessment={assessment} onDelete={remove} />;
  return <WordsOnlyPage assessment={assessment} tab={tab} />;
}

function DateOnlyPage(props: {
  assessment: DatedAssessment;
  onDelete: () => unknown;
}): ReactElement {
  return (
    <Page title={assessmentDate(props.assessment)}>
      <EmptyState
        title={t`Dated ahead`}
        message={t`This assessment is dated after today. Check the date on this device.`}
      >
        <ActionButton
          label={t`Delete assessment`}
          icon="bin"
          tone="destructive"
          onPress={props.onDelete}
        />
      </EmptyState>
    </Page>
  );
}
