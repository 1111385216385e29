import { type Href, router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/kit/list-row";
import { RowFigure } from "@/components/kit/record-list";
import { goalById } from "@/lib/journal/compass/goals";
import { doneDayOf, localDateAt } from "@/lib/journal/dates";
import { openingOf } from "@/lib/journal/notes/notes";
import { reviewTitle, reviewWords } from "@/lib/journal/reviews/reviews";
import type { Note, Review, Step } from "@/lib/journal/schema";
import { dateText } from "@/lib/language/dates";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

export function noteRow({ id, text, updatedAt }: Note): ReactElement {
  return writingRow(text, dateText(localDateAt(updatedAt)), `/summary/note/${id}`, "Empty note");
}

export function reviewRow(review: Review): ReactElement {
  return writingRow(reviewWords(review), reviewTitle(review), `/summary/review/${review.id}`);
}

/** The opening words over a caption. With no words, `blank` or else the caption takes their place. */
function writingRow(text: string, caption: string, href: Href, blank?: string): ReactElement {
  const words = openingOf(text) || blank;
  return (
    <ListRow
      title={words ?? caption}
      hint={words && caption}
      after={false}
      onPress={() => router.navigate(href)}
    />
  );
}

export function stepRow(step: Step): ReactElement {
  return <DoneStepRow step={step} />;
}

function DoneStepRow({ step }: { step: Step }): ReactElement {
  const goalTitle = useJournal((journal) => goalById(journal, step.goalId)?.title);
  const today = useToday();
  const day = doneDayOf(step);
  return (
    <ListRow
      title={step.text}
      hint={goalTitle}
      after={day ? <RowFigure text={dateText(day, today)} /> : undefined}
      onPress={() => router.navigate(`/summary/goal/${step.goalId}`)}
    />
  );
}
