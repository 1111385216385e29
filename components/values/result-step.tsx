import { router } from "expo-router";
import { type ReactElement, useEffect } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { ListRow } from "@/components/kit/list-row";
import { Panel } from "@/components/kit/panel";
import { announce } from "@/lib/device/announce";
import { acceptRanking } from "@/lib/journal/values/choosing";
import { glossOf, wordKey } from "@/lib/journal/values/words";
import { listOf } from "@/lib/journal/wording";
import { apply } from "@/lib/state/apply";

import { RankBadge } from "./rank-badge";
import { clearMoves } from "./use-moves";
import { useChosenWords } from "./use-values";

export function ResultStep({ ranked }: { ranked: string[] }): ReactElement {
  const kept = ranked.map(wordKey);
  const leaving = useChosenWords().flatMap(({ word }) =>
    kept.includes(wordKey(word)) ? [] : word,
  );
  const spoken = `Your values, in order: ${listOf(ranked)}`;
  useEffect(() => announce(spoken), [spoken]);

  const accept = async (): Promise<void> => {
    const { saved } = await apply(acceptRanking, ranked);
    if (!saved) return;
    router.dismissTo("/values");
    await clearMoves();
  };

  return (
    <Column gap="inset">
      <AppText kind="headline" level={2}>
        What you kept coming back to
      </AppText>
      <Panel featured rows>
        {ranked.map((word, at) => (
          <ListRow
            key={word}
            title={word}
            hint={glossOf(word)}
            before={<RankBadge rank={at + 1} />}
          />
        ))}
      </Panel>
      <AppText>
        {leaving.length > 0
          ? `Using these lets go of ${listOf(leaving)}. Anything you wrote is kept in your past values.`
          : "Nothing changes until you use these. You can reorder or swap them afterwards."}
      </AppText>
      <ActionButton label="Use these values" disabled={ranked.length === 0} onPress={accept} />
    </Column>
  );
}
