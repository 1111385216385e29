import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { DraftNotice } from "@/components/kit/draft-notice";
import { Column } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { TextField } from "@/components/kit/text-field";
import { yearOf } from "@/lib/journal/dates";
import { type AnswersState, CLOSING_PROMPTS } from "@/lib/journal/year/close-year";
import { promptHint, promptLabel } from "@/lib/language/reviews";
import { GAPS } from "@/lib/look/scales";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { useToday } from "@/lib/state/surroundings";

import { useClosing } from "./use-closing";

/** The closing questions as a card of the year's page. */
export function ClosingPrompts({ year }: { year: number }): ReactElement {
  const { review, state, save } = useClosing(year);
  return (
    <Panel style={styles.card}>
      <ClosingFields
        year={year}
        heading={(title) => (
          <AppText kind="heading" level={2}>
            {title}
          </AppText>
        )}
      />
      <Column>
        <ActionButton label={t`Save review`} disabled={state !== "changed"} onPress={save} />
        <ClosingHint year={year} />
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

export function ClosingFields({
  year,
  heading,
}: {
  year: number;
  heading: (title: string) => ReactElement;
}): ReactElement {
  const { answers, change } = useClosing(year);
  const nextYear = year + 1;
  return (
    <>
      <Column gap="tight">
        {heading(t`${year} in your own words`)}
        <AppText>{t`Answer any or all. They are kept with your reviews, and shown again when you look back on ${nextYear}.`}</AppText>
      </Column>
      <DraftNotice draft={DRAFTS.yearEnd(year)} />
      {CLOSING_PROMPTS.map((prompt) => (
        <TextField
          key={prompt}
          label={promptLabel(prompt)}
          placeholder={promptHint(prompt)}
          multiline
          lines={2}
          value={answers[prompt]}
          onChangeText={(text) => change(() => ({ [prompt]: text }))}
        />
      ))}
    </>
  );
}

/** Says whether the answers are saved, and what saving does. */
export function ClosingHint({ year }: { year: number }): ReactElement | null {
  const { review, state } = useClosing(year);
  const underWay = yearOf(useToday()) === year;
  const hint = review ? closedHint(state) : openHint(state, underWay);
  return hint ? (
    <AppText kind="hint" align="center">
      {hint}
    </AppText>
  ) : null;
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
    : t`Kept as a draft until you save it. The review's figures stay as they are.`;
}

const styles = StyleSheet.create({ card: { gap: GAPS.inset } });
