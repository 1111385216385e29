import { t } from "@lingui/core/macro";
import { type Href, router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/kit/list-row";
import { RowAside } from "@/components/kit/record-list";
import { useMomentWord } from "@/components/notes/use-moment-word";
import { goalById } from "@/lib/journal/compass/lookups";
import { dayOf, doneDayOf } from "@/lib/journal/dates";
import { wasEditedLater } from "@/lib/journal/notes/notes";
import { reviewWords } from "@/lib/journal/reviews/reviews";
import type { Note, Review, Step } from "@/lib/journal/schema";
import { dateText } from "@/lib/language/dates";
import { isolated } from "@/lib/language/names";
import { reviewTitle } from "@/lib/language/reviews";
import { previewOf } from "@/lib/language/summary";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

export function NoteRow({ note }: { note: Note }): ReactElement {
  const word = useMomentWord(note);
  const date = dateText(dayOf(note));
  const when = wasEditedLater(note) ? t`${date}, edited later` : date;
  return (
    <WritingRow
      text={note.text.trim() || t`Empty note`}
      caption={word ? `${word} · ${when}` : when}
      href={`/summary/note/${note.id}`}
    />
  );
}

export function ReviewRow({ review }: { review: Review }): ReactElement {
  const reviews = useJournal((journal) => journal.reviews);
  return (
    <WritingRow
      text={reviewWords(review)}
      caption={reviewTitle(review, reviews)}
      href={`/summary/review/${review.id}`}
    />
  );
}

/** The opening words over a caption. With no words, the caption takes their place. */
function WritingRow(props: { text: string; caption: string; href: Href }): ReactElement {
  const { text, caption, href } = props;
  const words = previewOf(text);
  return (
    <ListRow
      title={words || caption}
      hint={words && caption}
      after={false}
      onPress={() => router.navigate(href)}
    />
  );
}

export function DoneStepRow({ step }: { step: Step }): ReactElement {
  const goals = useJournal((journal) => journal.goals);
  const today = useToday();
  const day = doneDayOf(step);
  return (
    <ListRow
      title={step.text}
      hint={isolated(goalById({ goals }, step.goalId)?.title ?? "")}
      after={day ? <RowAside text={dateText(day, today)} /> : undefined}
      onPress={() => router.navigate(`/summary/goal/${step.goalId}`)}
    />
  );
}
