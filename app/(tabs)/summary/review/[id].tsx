import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MissingPage } from "@/components/kit/missing-page";
import { ReviewPage } from "@/components/summary/review-page";
import { useJournal } from "@/lib/state/journal-store";

export default function ReviewRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const review = useJournal(({ reviews }) => reviews.find((other) => other.id === id));
  if (!review) return <MissingPage what="review" home="/summary" homeLabel="Go to Summary" />;
  return <ReviewPage review={review} />;
}
