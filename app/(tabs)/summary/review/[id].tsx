import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MissingPage } from "@/components/kit/missing-page";
import { ReviewPage } from "@/components/summary/review-page";
import { useJournal } from "@/lib/state/journal-store";

export default function ReviewRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const review = useJournal(({ reviews }) => reviews.find((other) => other.id === id));
  if (!review) return <MissingPage title={t`This review isn't here`} />;
  return <ReviewPage review={review} />;
}
