import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { DraftNotice } from "@/components/kit/draft-notice";
import { Column } from "@/components/kit/flow";
import { OwnWords } from "@/components/kit/own-words";
import { Panel, Section } from "@/components/kit/panel";
import { TextField } from "@/components/kit/text-field";
import { yearOf } from "@/lib/journal/dates";
import type { Review } from "@/lib/journal/schema";
import {
  type AnswersState,
  answersState,
  CLOSING_PROMPTS,
  closeYear,
  closingAnswers,
  closingReview,
} from "@/lib/journal/year/close-year";
import { answersHeading, labelledAnswers, promptHint, promptLabel } from "@/lib/language/reviews";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { useDraft } from "@/lib/state/drafts/use-draft";
import { useJournal } from "@/lib/state/journal-store";
import { showMessage } from "@/lib/state/prompts";
import { useToday } from "@/lib/state/surroundings";

function useClosingReview(year: number): Review | undefined {
  return useJournal((journal) => closingReview(journal.reviews, year));
}

export function LastYearsAnswers({ year }: { year: number }): ReactElement | null {
  const answers = labelledAnswers(useClosingReview(year - 1));
  if (answers.length === 0) return null;
  return (
    <Section title={answersHeading(year - 1)}>
      <Panel featured style={styles.card}>
        {answers.map((answer) => (
          <OwnWords key={answer.label} {...answer} />
        ))}
      </Panel>
    </Section>
  );
}

export function ClosingPrompts({ year }: { year: number }): ReactElement {
  const review = useClosingReview(year);
  const underWay = yearOf(useToday()) === year;
  const draft = DRAFTS.yearEnd(year);
  const { value: answers, change, save } = useDraft(draft, closingAnswers(review));
  const state = answersState(answers, closingAnswers(review));
  const hint = review ? closedHint(state) : openHint(state, underWay);
  const nextYear = year + 1;
  const saveAnswers = async (): Promise<void> => {
    const { saved } = await save((typed) => apply(closeYear, { ...typed, year }));
    if (saved) showMessage(t`Your ${year} review is saved.`);
  };
  return (
    <Panel style={styles.card}>
      <Column gap="tight">
        <AppText kind="heading" level={2}>{t`${year} in your own words`}</AppText>
        <AppText>{t`Answer any or all. They are kept with your reviews, and shown again when you look back on ${nextYear}.`}</AppText>
      </Column>
      <DraftNotice draft={draft} />
      {CLOSING_PROMPTS.map((prompt) => (
        <TextField
          key={prompt}
          label={promptLabel(prompt)}
          placeholder={promptHint(prompt)}
          multiline
          lines={2}
          value={answers[prompt]}
          onChangeText={(text) => change({ ...answers, [prompt]: text })}
        />
      ))}
      <Column>
        <ActionButton label={t`Save review`} disabled={state !== "changed"} onPress={saveAnswers} />
        {hint ? (
          <AppText kind="hint" align="center">
            {hint}
          </AppText>
        ) : null}
        {review && (
          <ActionButton
            label={t`Open this review`}
            tone="plain"
            onPress={() => router.navigate(`/summary/review/${review.id}`)}
          />
        )}
      </Column>
    </Panel>
  );
}

function openHint(state: AnswersState, underWay: boolean): string | undefined {
  if (underWay) {
    return t`The year isn't over. Saving keeps its figures as they are today. Until you save, your words are kept as a draft.`;
  }
  return state === "empty" ? undefined : t`Kept as a draft until you save it.`;
}

function closedHint(state: AnswersState): string {
  if (state === "empty")
    return t`A review needs one answer. To remove this one, open it and delete it.`;
  return state === "saved"
    ? t`Saved with your reviews in Summary.`
    : t`Kept as a draft until you save it. Only the review's words will change.`;
}

const styles = StyleSheet.create({ card: { gap: GAPS.inset } });
