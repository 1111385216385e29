import { router } from "expo-router";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { NoteList } from "@/components/notes/note-list";
import { ExportSummaryButton } from "@/components/pdf/export-summary-button";
import { ActiveGoals, CompletedGoals, RecentSteps } from "@/components/summary/progress-lists";
import { ReviewList } from "@/components/summary/review-list";
import { SaveReviewButton } from "@/components/summary/save-review-button";
import { useAllows } from "@/lib/state/journal-store";

export default function SummaryRoute(): ReactElement {
  const yearIsOpen = useAllows("year");
  return (
    <Page>
      <Column>
        <PageHeading title="Summary" />
        <SaveReviewButton />
        <Row wrap>
          <ActionButton
            label="Year in review"
            tone="tinted"
            icon={yearIsOpen ? undefined : "lock"}
            fill
            onPress={() => router.navigate("/summary/year")}
          />
          <ExportSummaryButton />
        </Row>
      </Column>
      <ActiveGoals />
      <CompletedGoals />
      <RecentSteps />
      <NoteList />
      <ReviewList />
    </Page>
  );
}
