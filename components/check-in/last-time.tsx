import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";

import { Row } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { Panel, Section } from "@/components/kit/panel";
import { UserText } from "@/components/kit/user-text";
import { assessmentById } from "@/lib/journal/assessment/lookups";
import { assessmentBefore, hasFocus, stepsDoneBetween } from "@/lib/journal/check-in/lookups";
import { dayOf } from "@/lib/journal/dates";
import { useJournal } from "@/lib/state/journal-store";

import { FocusCard } from "./focus-card";

const MOST_STEPS = 5;

interface LastTimeProps {
  /** The new assessment's. */
  id: string;
  day: string;
  /** The id of the assessment that holds last time's focus. */
  focusOf?: string;
}

/** What the user set out to do last time, and the steps that they have taken since. */
export function LastTime({ id, day, focusOf }: LastTimeProps): ReactElement {
  const last = useJournal((journal) => assessmentById(journal, focusOf));
  const since = useJournal(
    useShallow((journal) => {
      const before = assessmentBefore(journal, id);
      return before && { at: before.createdAt, localDate: dayOf(before) };
    }),
  );
  const steps = useJournal((journal) => journal.steps);
  const done = since ? stepsDoneBetween(steps, since, day) : [];
  return (
    <>
      {hasFocus(last) && <FocusCard assessment={last} looksBack />}
      {done.length > 0 && (
        <Panel>
          <Section title={t`Steps done since last time`} aside={String(done.length)}>
            {done.slice(0, MOST_STEPS).map((step) => (
              <Row key={step.id} gap="loose">
                <Icon name="check" ink="accent" size={18} />
                <UserText fill>{step.text}</UserText>
              </Row>
            ))}
          </Section>
        </Panel>
      )}
    </>
  );
}
