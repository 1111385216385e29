import { plural, t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { offerToDelete } from "@/components/history/assessment-actions";
import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import {
  assessmentOfDay,
  assessmentsInOrder,
  assessmentsSoFar,
} from "@/lib/journal/assessment/lookups";
import { moveToToday } from "@/lib/journal/assessment/save";
import { dayOf } from "@/lib/journal/dates";
import { dateText } from "@/lib/language/dates";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

/** Says that an assessment is dated ahead. Either clock may be the wrong one, so the user decides. */
export function AheadNotice(): ReactElement | null {
  const today = useToday();
  const assessments = useJournal((journal) => journal.assessments);
  const count = assessments.length - assessmentsSoFar(assessments, today).length;
  const newest = assessmentsInOrder(assessments).at(-1);
  if (!newest || count === 0) return null;

  const date = dateText(dayOf(newest));
  const canMove = !assessmentOfDay(assessments, today, today);
  return (
    <Panel>
      <AppText kind="subheading" level={2}>
        {plural(count, {
          one: "# assessment is dated ahead",
          other: "# assessments are dated ahead",
        })}
      </AppText>
      <AppText>
        {canMove
          ? t`Check your phone's date. If it is right, you can move or delete the one dated ${date}.`
          : t`Check your phone's date. If it is right, you can delete the one dated ${date}. Today already has its own.`}
      </AppText>
      <Row wrap>
        {canMove && (
          <ActionButton
            label={t`Move to today`}
            tone="tinted"
            doubleTap="once"
            fill
            onPress={() => apply(moveToToday, newest.id)}
          />
        )}
        <ActionButton
          label={t`Delete`}
          tone="destructive"
          fill
          onPress={() => offerToDelete(newest.id)}
        />
      </Row>
    </Panel>
  );
}
