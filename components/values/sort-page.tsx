import type { ReactElement } from "react";

import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Page } from "@/components/kit/page";
import { Settling } from "@/components/kit/settling";
import { sortStep, turnsIn } from "@/lib/journal/values/card-sort";
import { useJournal } from "@/lib/state/journal-store";
import { ask } from "@/lib/state/prompts";

import { GatherStep } from "./gather-step";
import { PileStep } from "./pile-step";
import { ResultStep } from "./result-step";
import { clearMoves, undoMove, useMoves } from "./use-moves";
import { WeighStep } from "./weigh-step";

/** "Help me choose": sort into piles, check the top pile, weigh pairs, accept the result. */
export function SortPage(): ReactElement {
  const moves = useMoves();
  const now = sortStep(
    useJournal((journal) => journal),
    moves,
  );
  const begun = moves.length > 0;
  return (
    // The key starts each step at the top of the page.
    <Page
      key={now.step}
      title="Help me choose"
      action={
        <IconAction label="Undo" icon="undo" ink="accent" disabled={!begun} onPress={undoMove} />
      }
    >
      <Settling turn={turnsIn(moves)} gap="section">
        {now.step === "sort" && <PileStep {...now} />}
        {now.step === "gather" && <GatherStep {...now} />}
        {now.step === "weigh" && <WeighStep {...now} />}
        {now.step === "result" && <ResultStep ranked={now.ranked} />}
        {begun && <ActionButton label="Start again" tone="plain" onPress={startAgain} />}
      </Settling>
    </Page>
  );
}

async function startAgain(): Promise<void> {
  const sure = await ask({
    title: "Start again?",
    message: "Your piles and answers here are cleared. Your chosen values stay as they are.",
    action: "Clear",
    destructive: true,
  });
  if (sure) await clearMoves();
}
