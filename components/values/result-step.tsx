import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { type ReactElement, useEffect } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { ListRow } from "@/components/kit/list-row";
import { Panel } from "@/components/kit/panel";
import { announce } from "@/lib/device/announce";
import { acceptRanking } from "@/lib/journal/values/choosing";
import { chosenIds } from "@/lib/journal/values/lookups";
import { wordKey } from "@/lib/journal/values/words";
import { isolated, nameList } from "@/lib/language/names";
import { glossText } from "@/lib/language/value-glosses";
import { wordText } from "@/lib/language/value-words";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { saveDraft } from "@/lib/state/drafts/draft";
import { currentJournal } from "@/lib/state/journal-store";

import { offerToUndoChoice } from "./choice-actions";
import { saveWordings } from "./meaning-drafts";
import { RankBadge } from "./rank-badge";
import { useChosenWords } from "./use-values";

export function ResultStep({ ranked }: { ranked: string[] }): ReactElement {
  const kept = ranked.map(wordKey);
  const leaving = nameList(
    useChosenWords().flatMap(({ word }) =>
      kept.includes(wordKey(word)) ? [] : isolated(wordText(word)),
    ),
  );
  const words = nameList(ranked.map(wordText));
  const spoken = t`Your values, in order: ${words}`;
  useEffect(() => announce(spoken), [spoken]);

  const accept = async (): Promise<void> => {
    const before = chosenIds(currentJournal());
    if (!(await saveWordings(before))) return;
    const { saved } = await saveDraft(DRAFTS.helpMeChoose(), () => apply(acceptRanking, ranked));
    if (!saved) return;
    router.dismissTo("/values");
    if (leaving) offerToUndoChoice(t`No longer chosen: ${leaving}.`, before);
  };

  return (
    <Column gap="inset">
      <AppText kind="headline" level={2}>{t`What you kept coming back to`}</AppText>
      <Panel featured rows>
        {ranked.map((word, at) => (
          <ListRow
            key={word}
            title={wordText(word)}
            hint={glossText(word)}
            before={<RankBadge rank={at + 1} />}
          />
        ))}
      </Panel>
      <AppText>
        {leaving
          ? t`Using these lets others go: ${leaving}. Anything you wrote is kept in your past values.`
          : t`Nothing changes until you use these. You can reorder or swap them afterwards.`}
      </AppText>
      <ActionButton label={t`Use these values`} disabled={ranked.length === 0} onPress={accept} />
    </Column>
  );
}
