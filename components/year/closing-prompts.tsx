import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import * as v from "valibot";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { OwnWords } from "@/components/kit/own-words";
import { Panel, Section } from "@/components/kit/panel";
import { TextField } from "@/components/kit/text-field";
import { YEAR_PROMPTS } from "@/lib/content/year-prompts";
import { fitsLimit, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import {
  answeredPrompts,
  closeYear,
  closingReview,
  type YearAnswers,
} from "@/lib/journal/year/close-year";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { draftSlot, readSlot, useDraft } from "@/lib/state/drafts";
import { useJournal } from "@/lib/state/journal-store";
import { showMessage } from "@/lib/state/prompts";

const ANSWERS = v.object({ keep: v.string(), letGo: v.string(), focus: v.string() });
const UNANSWERED: YearAnswers = { keep: "", letGo: "", focus: "" };

function useSavedAnswers(year: number): YearAnswers | undefined {
  return useJournal((journal) => closingReview(journal.reviews, year)?.yearEnd);
}

export function LastYearsAnswers({ year }: { year: number }): ReactElement | null {
  const answers = answeredPrompts(useSavedAnswers(year - 1));
  if (answers.length === 0) return null;
  return (
    <Section title={`Closing ${year - 1}, you wrote`}>
      <Panel featured style={styles.card}>
        {answers.map((answer) => (
          <OwnWords key={answer.label} {...answer} />
        ))}
      </Panel>
    </Section>
  );
}

export function ClosingPrompts({ year }: { year: number }): ReactElement {
  const saved = useSavedAnswers(year);
  const slot = draftSlot(`year-end:${year}`, ANSWERS);
  const [answers, change, clear] = useDraft(slot, saved ?? UNANSWERED);
  const changed = YEAR_PROMPTS.some(({ field }) => answers[field].trim() !== saved?.[field].trim());
  const fits = YEAR_PROMPTS.every(({ field }) => fitsLimit(answers[field], TEXT_LIMITS.prose));
  const answered = answeredPrompts(answers).length > 0;
  const save = async (): Promise<void> => {
    const outcome = await apply(closeYear, { ...answers, year });
    if (!outcome.saved) return;
    // Words typed while the save was under way stay as the draft.
    if (readSlot(slot) === answers) clear();
    showMessage(`Your ${year} review is saved.`);
  };
  return (
    <Panel style={styles.card}>
      <Column gap="tight">
        <AppText kind="heading" level={2}>{`${year} in your own words`}</AppText>
        <AppText>{`Answer any or all. They are kept with your reviews, and shown again when you look back on ${year + 1}.`}</AppText>
      </Column>
      {YEAR_PROMPTS.map(({ field, label, hint }) => (
        <TextField
          key={field}
          label={label}
          placeholder={hint}
          multiline
          lines={2}
          value={answers[field]}
          onChangeText={(text) => change({ ...answers, [field]: text })}
        />
      ))}
      <ActionButton label="Save review" disabled={!changed || !fits || !answered} onPress={save} />
      {(saved || answered) && (
        <AppText kind="hint" align="center">
          {!answered
            ? "A review needs one answer. To remove this one, delete it in Summary."
            : changed
              ? "Kept as a draft until you save it."
              : "Saved with your reviews in Summary."}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: GAPS.inset } });
