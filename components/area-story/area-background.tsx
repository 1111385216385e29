import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { DraftNotice } from "@/components/kit/draft-notice";
import { Column } from "@/components/kit/flow";
import { ListRow } from "@/components/kit/list-row";
import { Panel, Section } from "@/components/kit/panel";
import { TextField } from "@/components/kit/text-field";
import { answersBehind } from "@/lib/journal/assessment/answers";
import { describeTen } from "@/lib/journal/reflection/edits";
import { answerWords, statementsIn } from "@/lib/language/statements";
import { apply } from "@/lib/state/apply";
import { useLatestAssessment } from "@/lib/state/assessment-lookups";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { useAutosave } from "@/lib/state/drafts/use-draft";
import { useJournal } from "@/lib/state/journal-store";

/** The answers behind the latest score, when it came from questions. */
export function AreaAnswers({ areaId }: { areaId: string }): ReactElement | null {
  const questionAnswers = useJournal((journal) => journal.questionAnswers);
  const given = answersBehind(questionAnswers, useLatestAssessment(), areaId);
  if (!given) return null;
  const statements = statementsIn(given.set);
  return (
    <Section title={t`Your answers`}>
      <Panel rows>
        {given.answers.map((answer, at) => (
          <ListRow
            key={at}
            title={statements[at] ?? ""}
            hint={answerWords()[answer - 1]}
            after={<AppText kind="figure">{`${answer}/5`}</AppText>}
          />
        ))}
      </Panel>
    </Section>
  );
}

export function AreaVision({ areaId }: { areaId: string }): ReactElement {
  const draft = DRAFTS.vision(areaId);
  const vision = useAutosave(draft, (text) => apply(describeTen, { areaId, vision: text }));
  return (
    <Column>
      <TextField
        label={t`What a 10 looks like for me`}
        placeholder={t`Optional. Saved as you type, and shown when you rate.`}
        multiline
        lines={2}
        {...vision}
      />
      <DraftNotice draft={draft} />
    </Column>
  );
}
