import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { ActionButton, IconAction } from "@/components/kit/buttons";
import { DraftNotice, useOffersDiscard } from "@/components/kit/draft-notice";
import { Page } from "@/components/kit/page";
import { sortStep } from "@/lib/journal/values/card-sort";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { discardDraft } from "@/lib/state/drafts/draft";
import { useJournal } from "@/lib/state/journal-store";
import { ask } from "@/lib/state/prompts";

import { GatherStep } from "./gather-step";
import { PileStep } from "./pile-step";
import { ResultStep } from "./result-step";
import { undoMove, useMoves } from "./use-moves";
import { useWordGroups } from "./use-values";
import { WeighStep } from "./weigh-step";

/** "Help me choose": sort into piles, check the top pile, weigh pairs, accept the result. */
export function SortPage(): ReactElement {
  const moves = useMoves();
  const journal = useJournal((whole) => whole);
  const now = sortStep(journal, useWordGroups(), moves);
  const begun = moves.length > 0;
  const draft = DRAFTS.helpMeChoose();
  const offersDiscard = useOffersDiscard(draft);
  return (
    // The key starts each step at the top of the page.
    <Page
      key={now.step}
      title={t`Help me choose`}
      action={
        <IconAction label={t`Undo`} icon="undo" ink="accent" disabled={!begun} onPress={undoMove} />
      }
    >
      <DraftNotice draft={draft} />
      {now.step === "sort" && <PileStep {...now} />}
      {now.step === "gather" && <GatherStep {...now} />}
      {now.step === "weigh" && <WeighStep {...now} />}
      {now.step === "result" && <ResultStep ranked={now.ranked} />}
      {begun && !offersDiscard && (
        <ActionButton label={t`Start again`} tone="plain" onPress={startAgain} />
      )}
    </Page>
  );
}

async function startAgain(): Promise<void> {
  const sure = await ask({
    title: t`Start again?`,
    message: t`Your piles and answers here are cleared. Your chosen values stay as they are.`,
    action: t({ message: "Clear", comment: "A verb" }),
    destructive: true,
  });
  if (sure) discardDraft(DRAFTS.helpMeChoose());
}
