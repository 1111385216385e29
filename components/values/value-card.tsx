import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { goalsServing } from "@/lib/journal/values/goals";
import { areasMarked } from "@/lib/journal/values/matrix";
import { heldValue } from "@/lib/journal/values/meanings";
import { countOf } from "@/lib/journal/wording";
import { useJournal } from "@/lib/state/journal-store";

import { AreaNames } from "./area-names";
import { Excerpt } from "./excerpt";
import { RankBadge } from "./rank-badge";
import { useJournalInView, useJournalList } from "./use-values";

interface ValueCardProps {
  id: string;
  word: string;
  rank: number;
}

export function ValueCard({ id, word, rank }: ValueCardProps): ReactElement {
  return (
    <Panel featured onPress={() => router.navigate(`/values/value/${id}`)}>
      <Row>
        <RankBadge rank={rank} />
        <AppText kind="heading">{word}</AppText>
      </Row>
      <Meaning id={id} />
      <Ties id={id} />
    </Panel>
  );
}

function Meaning({ id }: { id: string }): ReactElement {
  const text = useJournalInView((journal) => heldValue(journal, id)?.meaning.trim());
  return text ? (
    <Excerpt text={text} />
  ) : (
    <AppText>What does it mean to you? Add a sentence.</AppText>
  );
}

const AREAS_NAMED = 3;

function Ties({ id }: { id: string }): ReactElement | null {
  const areas = useJournalList((journal) => areasMarked(journal, id, 1));
  const goals = useJournal(
    (journal) => goalsServing(journal, id).filter(({ status }) => status === "active").length,
  );
  if (areas.length === 0 && goals === 0) return null;
  const notes = [
    areas.length > AREAS_NAMED && `+${areas.length - AREAS_NAMED} more`,
    goals > 0 && countOf(goals, "goal"),
  ];
  return (
    <AreaNames
      areas={areas.slice(0, AREAS_NAMED)}
      kind="hint"
      note={notes.filter(Boolean).join(" · ")}
    />
  );
}
