import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import type { CheckInTab } from "@/components/check-in/check-in-tab";
import { ActionButton } from "@/components/kit/buttons";
import { Page } from "@/components/kit/page";
import { EmptyState } from "@/components/kit/panel";
import type { DatedAssessment } from "@/lib/journal/history/assessments";
import { earlierWheelDay } from "@/lib/journal/history/earlier-wheel";
import { useToday } from "@/lib/state/surroundings";

import { EarlierWheelButton } from "./earlier-wheel-button";

interface TooFewPageProps {
  tab: CheckInTab;
  title: string;
  message: string;
  only?: DatedAssessment;
}

/** For a journal with no assessment, or with only one. */
export function TooFewPage({ tab, title, message, only }: TooFewPageProps): ReactElement {
  const today = useToday();
  // A second one today would only replace the first.
  const ratedToday = only !== undefined && only.day >= today;
  return (
    <Page title={title}>
      <EmptyState title={only ? t`One assessment so far` : t`No assessments yet`} message={message}>
        {!ratedToday && (
          <ActionButton
            label={only ? t`New assessment` : t`Rate my areas`}
            onPress={() => router.push("/wheel/assess", { withAnchor: true })}
          />
        )}
        <EarlierWheelButton tab={tab} day={earlierWheelDay(only ? [only] : [], today)} />
      </EmptyState>
    </Page>
  );
}
