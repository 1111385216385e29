import { t } from "@lingui/core/macro";
import { type ReactElement, useEffect, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { ReminderSection } from "@/components/reminder/reminder-section";
import { CAN_NOTIFY } from "@/lib/device/notifications";
import type { Assessment } from "@/lib/journal/schema";
import { uuid } from "@/lib/journal/schema/fields";
import { deviceFact, readFact, storeFact } from "@/lib/state/device-facts";
import { currentJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { FocusFields } from "./focus-fields";
import { type Course, StepPage } from "./step-page";
import { useFocusForm } from "./use-focus-form";

const REMINDER_HEIGHT = 240;

export function FocusStep(props: { course: Course; assessment: Assessment }): ReactElement {
  const { course, assessment } = props;
  const form = useFocusForm(assessment, course.place.reflectedId);
  const today = useToday();
  const offersReminder = useReminderOffer(assessment.id);
  return (
    <StepPage
      course={course}
      title={t`Your focus`}
      button={
        <ActionButton
          label={t`Done`}
          disabled={!form.fits}
          doubleTap="once"
          onPress={async () => (form.saysNothing || (await form.save())) && course.next()}
        />
      }
    >
      <AppText kind="headline" level={2} maxFontSizeMultiplier={1.4}>
        {t`Where do you want your care to go this month?`}
      </AppText>
      <FocusFields form={form} roomBelow={offersReminder ? REMINDER_HEIGHT : 0}>
        {offersReminder && <ReminderSection firstDay={Number(today.slice(8))} />}
      </FocusFields>
    </StepPage>
  );
}

/** The id of the first assessment whose check-in came this far. */
const REMINDER_OFFERED = deviceFact("reminder-offered", uuid);

function useReminderOffer(id: string): boolean {
  const [isOffered] = useState(
    () => !currentJournal().settings.reminderOn && (readFact(REMINDER_OFFERED) ?? id) === id,
  );
  useEffect(() => {
    if (CAN_NOTIFY && !readFact(REMINDER_OFFERED)) void storeFact(REMINDER_OFFERED, id);
  }, [id]);
  return CAN_NOTIFY && isOffered;
}
