import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { openEntry } from "@/components/journal/open-entry";
import { AppText } from "@/components/kit/app-text";
import { Panel } from "@/components/kit/panel";
import { UserText } from "@/components/kit/user-text";
import { writtenAYearAgo } from "@/lib/journal/timeline/year-ago";
import { dateText } from "@/lib/language/dates";
import { isolated } from "@/lib/language/names";
import { previewOf } from "@/lib/language/summary";
import { kindName, namingIn, promptName, subjectName } from "@/lib/language/timeline";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

const QUOTE_LENGTH = 160;

export function YearAgo(): ReactElement | null {
  const journal = useJournal((whole) => whole);
  const today = useToday();
  const { assessments, reflections, notes, reviews } = journal;
  const entry = writtenAYearAgo({ assessments, reflections, notes, reviews }, today);
  const writing = entry?.writings[0];
  if (!entry?.day || !writing) return null;
  const facts = [
    writing.prompt ? promptName(writing.prompt) : kindName(entry),
    isolated(subjectName(entry, namingIn(journal))),
    dateText(entry.day),
  ];
  return (
    <Panel featured onPress={() => openEntry(entry)}>
      <AppText kind="caps" ink="accent">{t`About a year ago`}</AppText>
      <UserText kind="subheading">{previewOf(writing.text, QUOTE_LENGTH)}</UserText>
      <AppText kind="hint">{facts.filter(Boolean).join(" · ")}</AppText>
    </Panel>
  );
}
