import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MissingPage } from "@/components/kit/missing-page";
import {
  ActiveGoals,
  CompletedGoals,
  Notes,
  RecentSteps,
  Reviews,
} from "@/components/summary/summary-lists";

export default function WholeListRoute(): ReactElement {
  const { list } = useLocalSearchParams<{ list: string }>();
  if (list === "goals") return <ActiveGoals whole />;
  if (list === "completed") return <CompletedGoals whole />;
  if (list === "steps") return <RecentSteps whole />;
  if (list === "notes") return <Notes whole />;
  if (list === "reviews") return <Reviews whole />;
  return <MissingPage title={t`This list isn't here`} />;
}
