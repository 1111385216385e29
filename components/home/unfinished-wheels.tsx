import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { type ReactElement, useSyncExternalStore } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { BLANK_DRAFT, isUnderWay } from "@/lib/journal/assessment/draft";
import { dateText } from "@/lib/language/dates";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { readDraft } from "@/lib/state/drafts/draft";
import { watchJournalAndDrafts } from "@/lib/state/drafts/side-store";
import { useDraftPart } from "@/lib/state/drafts/use-draft";
import { draftKeyOf, openVersion, storedDraftKeys } from "@/lib/state/drafts/versions";
import { useToday } from "@/lib/state/surroundings";

/** The day on which an unfinished new assessment was begun, if there is one. */
export function useBegunOn(): string | undefined {
  const today = useToday();
  const draft = DRAFTS.assessment();
  return useDraftPart(draft, (value) =>
    value && isUnderWay(value) ? (openVersion(draft)?.begunOn ?? today) : undefined,
  );
}

export function UnderWay(): ReactElement | null {
  const today = useToday();
  const begunOn = useBegunOn();
  if (!begunOn) return null;
  const date = dateText(begunOn, today);
  return (
    <AppText kind="hint" align="center">
      {begunOn < today
        ? t`You began one on ${date}. It opens where you left it.`
        : t`You have one under way. It opens where you left it.`}
    </AppText>
  );
}

/** An earlier wheel's draft could otherwise be found only by picking its date again. */
export function UnfinishedEarlier(): ReactElement | null {
  const day = useSyncExternalStore(watchJournalAndDrafts, unfinishedDay);
  if (!day) return null;
  const date = dateText(day);
  return (
    <ActionButton
      label={t`Finish the wheel dated ${date}`}
      tone="plain"
      onPress={() => router.navigate(`/wheel/assess?date=${day}`)}
    />
  );
}

function unfinishedDay(): string | undefined {
  const { key: prefix } = DRAFTS.assessmentOn("");
  return storedDraftKeys(prefix)
    .map((key) => draftKeyOf(key).slice(prefix.length))
    .find((day) => isUnderWay(readDraft(DRAFTS.assessmentOn(day)) ?? BLANK_DRAFT));
}
