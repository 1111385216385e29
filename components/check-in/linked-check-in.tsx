import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactElement } from "react";

import { MissingPage } from "@/components/kit/missing-page";
import { assessmentById } from "@/lib/journal/assessment/lookups";
import type { Assessment } from "@/lib/journal/schema";
import { useJournal } from "@/lib/state/journal-store";

import type { CheckInTab } from "./check-in-tab";

export interface CheckInPageProps {
  assessment: Assessment;
  tab: CheckInTab;
}

interface LinkedCheckInProps {
  page: ComponentType<CheckInPageProps>;
  tab: CheckInTab;
}

/** Opens a page on the assessment that the link names. */
export function LinkedCheckIn({ page: Shown, tab }: LinkedCheckInProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const assessment = useJournal((journal) => assessmentById(journal, id));
  if (!assessment) return <MissingPage title={t`This assessment isn't here`} />;
  return <Shown key={id} assessment={assessment} tab={tab} />;
}
