import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ListRow } from "@/components/kit/list-row";
import { Panel, Section } from "@/components/kit/panel";
import { TextField } from "@/components/kit/text-field";
import { ANSWER_WORDS } from "@/lib/content/statements";
import { latestAssessment } from "@/lib/journal/assessment/lookups";
import { answersBehind } from "@/lib/journal/assessment/standing";
import { describeTen } from "@/lib/journal/reflection/edits";
import type { LifeArea } from "@/lib/journal/schema";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";
import { useAutosave } from "@/lib/state/use-autosave";

/** The answers behind the latest score, when it came from questions. */
export function AreaAnswers({ areaId }: { areaId: string }): ReactElement | null {
  const questionAnswers = useJournal((journal) => journal.questionAnswers);
  const answers = answersBehind(questionAnswers, useJournal(latestAssessment), areaId);
  if (answers.length === 0) return null;
  return (
    <Section title="Your answers">
      <Panel rows>
        {answers.map(({ statement, answer }) => (
          <ListRow
            key={statement}
            title={statement}
            hint={ANSWER_WORDS[answer - 1]}
            after={<AppText kind="figure">{`${answer}/5`}</AppText>}
          />
        ))}
      </Panel>
    </Section>
  );
}

export function AreaVision({ area }: { area: LifeArea }): ReactElement {
  const vision = useAutosave(`vision:${area.id}`, area.vision ?? "", (text) =>
    apply(describeTen, { areaId: area.id, vision: text }),
  );
  return (
    <TextField
      label="What a 10 looks like for me"
      placeholder="Optional. Saved as you type, and shown when you rate."
      multiline
      lines={2}
      {...vision}
    />
  );
}
