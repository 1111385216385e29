import { t } from "@lingui/core/macro";
import { Keyboard } from "react-native";

import type { Review } from "@/lib/journal/schema";
import {
  type AnswersState,
  answersState,
  closeYear,
  type ClosingAnswers,
  closingAnswers,
  closingReview,
} from "@/lib/journal/year/close-year";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { readDraft } from "@/lib/state/drafts/draft";
import { useDraft } from "@/lib/state/drafts/use-draft";
import { useJournal } from "@/lib/state/journal-store";
import { showMessage } from "@/lib/state/prompts";

interface Closing {
  review?: Review;
  answers: ClosingAnswers;
  state: AnswersState;
  /** Reads the draft afresh, since touches can come faster than renders. */
  change: (patch: (now: ClosingAnswers) => Partial<ClosingAnswers>) => void;
  save: () => Promise<void>;
}

/** A year's closing answers and hoped-for wheel. The page and the last chapter share one draft. */
export function useClosing(year: number): Closing {
  const review = useJournal((journal) => closingReview(journal.reviews, year));
  const draft = DRAFTS.yearEnd(year);
  const kept = closingAnswers(review);
  const { value: answers, change, save } = useDraft(draft, kept);
  return {
    review,
    answers,
    state: answersState(answers, kept),
    change: (patch) => {
      const now = readDraft(draft) ?? kept;
      change({ ...now, ...patch(now) });
    },
    save: async () => {
      Keyboard.dismiss();
      const { saved } = await save((typed) => apply(closeYear, { ...typed, year }));
      if (saved) showMessage(t`Your ${year} review is saved.`);
    },
  };
}
