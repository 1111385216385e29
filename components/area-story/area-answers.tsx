import { t } from "@lingui/core/macro";
import { type ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ListRow } from "@/components/kit/list-row";
import { Panel, Section } from "@/components/kit/panel";
import { answersBehind } from "@/lib/journal/assessment/answers";
import { answerWords, statementsIn } from "@/lib/language/statements";
import { useLatestAssessment } from "@/lib/state/assessment-lookups";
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
