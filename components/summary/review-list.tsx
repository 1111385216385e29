import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/kit/list-row";
import { type ListExtent, RecordList } from "@/components/kit/record-list";
import { dateText, dayOf } from "@/lib/journal/dates";
import { openingOf } from "@/lib/journal/notes/notes";
import { reviewsInOrder } from "@/lib/journal/reviews/reviews";
import type { Review } from "@/lib/journal/schema";
import { useJournal } from "@/lib/state/journal-store";

export function reviewTitle(review: Review): string {
  return review.yearEnd ? `Closing ${review.yearEnd.year}` : `Review of ${dateText(dayOf(review))}`;
}

export function ReviewList({ whole }: ListExtent): ReactElement {
  return (
    <RecordList
      whole={whole}
      title="Reviews"
      items={useJournal((journal) => reviewsInOrder(journal.reviews))}
      row={reviewRow}
      all="/summary/all/reviews"
      empty="A review keeps your wheel, goals and values as they are today."
    />
  );
}

function reviewRow(review: Review): ReactElement {
  const words = openingOf(review.comment);
  return (
    <ListRow
      title={words || reviewTitle(review)}
      hint={words && reviewTitle(review)}
      after={false}
      onPress={() => router.navigate(`/summary/review/${review.id}`)}
    />
  );
}
