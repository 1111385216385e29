import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Section } from "@/components/kit/panel";
import { TextSheet } from "@/components/kit/text-sheet";
import { MiniWheel } from "@/components/wheel/mini-wheel";
import { saveReview, wheelWillLock } from "@/lib/journal/reviews/reviews";
import { todaysSnapshot } from "@/lib/journal/reviews/snapshot";
import { dateText } from "@/lib/language/dates";
import { apply, type Outcome } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { currentJournal, useJournal } from "@/lib/state/journal-store";
import { showMessage } from "@/lib/state/prompts";
import { useToday } from "@/lib/state/surroundings";

async function save(comment: string): Promise<Outcome> {
  const outcome = await apply(saveReview, comment);
  const onPress = (): void =>
    router.navigate(`/summary/review/${outcome.id}`, { withAnchor: true });
  // The keyboard may have hidden the sheet's own word about Pro.
  const text = wheelWillLock(currentJournal())
    ? t`Review saved. Its wheel will need Pro once you have a newer one.`
    : t`Review saved.`;
  const label = t({ message: "Open", comment: "A button that opens the review just saved" });
  if (outcome.saved) showMessage(text, { label, onPress });
  return outcome;
}

export function SaveReviewButton(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ActionButton label={t`Save review`} onPress={() => setOpen(true)} />
      {open && (
        <TextSheet
          title={t`Today's review`}
          label={t`What do you want to remember?`}
          draft={DRAFTS.review()}
          onSave={save}
          onClose={() => setOpen(false)}
        >
          <WhatIsKept />
        </TextSheet>
      )}
    </>
  );
}

function WhatIsKept(): ReactElement {
  const journal = useJournal((whole) => whole);
  const { areas, assessedOn, goals, values } = todaysSnapshot(journal, useToday()).frozen;
  const date = assessedOn && dateText(assessedOn);
  const [goalCount, valueCount] = [goals.length, values.length];
  return (
    <Section title={t`Kept with it`}>
      <Row gap="loose">
        {areas.length > 0 && <MiniWheel slices={areas} size={60} />}
        <Column gap="none" fill>
          <AppText>{date ? t`Your wheel of ${date}` : t`No wheel yet`}</AppText>
          <AppText>
            {plural(goalCount, {
              0: "No active goals",
              one: "# active goal and its progress",
              other: "# active goals and their progress",
            })}
          </AppText>
          <AppText>
            {plural(valueCount, {
              0: "No chosen values",
              one: "# value, as you word it today",
              other: "# values, as you word them today",
            })}
          </AppText>
        </Column>
      </Row>
      {wheelWillLock(journal) && (
        <AppText kind="hint">
          {t`Once you have a newer assessment, seeing this review's wheel will need Pro. Your words, goals and values stay free to read.`}
        </AppText>
      )}
    </Section>
  );
}
