import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { Row } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { Panel, Section } from "@/components/kit/panel";
import { UserText } from "@/components/kit/user-text";
import {
  assessmentBefore,
  assessmentById,
  hasFocus,
  stepsDoneBetween,
} from "@/lib/journal/check-in/lookups";
import type { Assessment } from "@/lib/journal/schema";
import { useJournal } from "@/lib/state/journal-store";

import { FocusCard } from "./focus-card";

const MOST_STEPS = 5;

interface LastTimeProps {
  assessment: Assessment;
  /** The id of the assessment that holds last time's focus. */
  focusOf?: string;
}

/** What the user set out to do last time, and the steps that they have taken since. */
export function LastTime({ assessment, focusOf }: LastTimeProps): ReactElement {
  const last = useJournal((journal) => assessmentById(journal, focusOf));
  const before = useJournal((journal) => assessmentBefore(journal, assessment.id));
  const steps = useJournal((journal) => journal.steps);
  const done = before ? stepsDoneBetween(steps, before, assessment) : [];
  return (
    <>
      {hasFocus(last) && <FocusCard assessment={last} looksBack />}
      {done.length > 0 && (
        <Panel>
          <Section title={t`Steps done since last time`} aside={String(done.length)}>
            {done.slice(0, MOST_STEPS).map(({ id, text }) => (
              <Row key={id} gap="loose">
                <Icon name="check" ink="accent" size={18} />
                <UserText fill>{text}</UserText>
              </Row>
            ))}
          </Section>
        </Panel>
      )}
    </>
  );
}
