import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { ExportSummaryButton } from "@/components/pdf/export-summary-button";
import { JournalLink } from "@/components/summary/journal-link";
import { SaveReviewButton } from "@/components/summary/save-review-button";
import {
  ActiveGoals,
  CompletedGoals,
  Notes,
  RecentSteps,
  Reviews,
} from "@/components/summary/summary-lists";
import { YearAgo } from "@/components/summary/year-ago";
import { useAllows } from "@/lib/state/journal-store";

export default function SummaryRoute(): ReactElement {
  const yearIsOpen = useAllows("year");
  return (
    <Page>
      <PageHeading title={t`Summary`} />
      <Column>
        <JournalLink />
        <YearAgo />
      </Column>
      <Column>
        <SaveReviewButton />
        <Row wrap>
          <ActionButton
            label={t`Year in review`}
            tone="tinted"
            icon={yearIsOpen ? undefined : "lock"}
            fill
            onPress={() => router.navigate("/summary/year")}
          />
          <ExportSummaryButton />
        </Row>
      </Column>
      <ActiveGoals />
      <AfterFirstFrame>
        <CompletedGoals />
        <RecentSteps />
        <Notes />
        <Reviews />
      </AfterFirstFrame>
    </Page>
  );
}
