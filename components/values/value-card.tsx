import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { goalsServing } from "@/lib/journal/values/goals";
import { choiceOf } from "@/lib/journal/values/lookups";
import { areasMarked } from "@/lib/journal/values/matrix";
import { useJournal } from "@/lib/state/journal-store";

import { AreaNames } from "./area-names";
import { Excerpt } from "./excerpt";
import { RankBadge } from "./rank-badge";
import { useJournalList } from "./use-values";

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
      <AreasAndGoals id={id} />
    </Panel>
  );
}

function Meaning({ id }: { id: string }): ReactElement {
  const text = useJournal((journal) => choiceOf(journal, id)?.meaning.trim());
  return text ? (
    <Excerpt text={text} />
  ) : (
    <AppText>{t`What does it mean to you? Add a sentence.`}</AppText>
  );
}

const AREAS_NAMED = 3;

function AreasAndGoals({ id }: { id: string }): ReactElement | null {
  const areas = useJournalList((journal) => areasMarked(journal, id, 1));
  const goals = useJournal(
    (journal) => goalsServing(journal, id).filter(({ status }) => status === "active").length,
  );
  if (areas.length === 0 && goals === 0) return null;
  const moreAreas = areas.length - AREAS_NAMED;
  const notes = [
    moreAreas > 0 && t`+${moreAreas} more`,
    goals > 0 && plural(goals, { one: "# goal", other: "# goals" }),
  ];
  return (
    <AreaNames
      areas={areas.slice(0, AREAS_NAMED)}
      kind="hint"
      note={notes.filter(Boolean).join(" · ")}
    />
  );
}
