import { selectOrdinal, t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { ChoiceSheet } from "@/components/kit/choice-sheet";
import { ListRow } from "@/components/kit/list-row";
import { Panel, Section } from "@/components/kit/panel";
import { ToggleRow } from "@/components/kit/toggle-row";
import { WhenField } from "@/components/kit/when-field";
import { CAN_NOTIFY, openSystemSettings } from "@/lib/device/notifications";
import { changePreferences } from "@/lib/journal/edits/settings";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";
import { type ReminderProblem, useReminder } from "@/lib/state/reminder";

const DAYS = Array.from({ length: 28 }, (_, at) => ({ value: at + 1, label: `${at + 1}` }));

interface ReminderProps {
  /** The day of the month that turning it on starts from, in place of the stored one. */
  firstDay?: number;
}

export function ReminderSection({ firstDay }: ReminderProps): ReactElement {
  return (
    <Section title={t`Reminder`}>
      {CAN_NOTIFY ? (
        <ReminderSettings firstDay={firstDay} />
      ) : (
        <Panel rows>
          <ListRow
            title={t`Monthly reminder`}
            hint={t`Reminders need the phone app. A browser can't send one while it is closed.`}
          />
        </Panel>
      )}
    </Section>
  );
}

function ReminderSettings({ firstDay }: ReminderProps): ReactElement {
  const { reminderOn, reminderDay, reminderTime } = useJournal(({ settings }) => settings);
  const { problem } = useReminder();
  const start = firstDay ? { reminderDay: Math.min(firstDay, DAYS.length) } : {};
  return (
    <>
      <Panel rows>
        <ToggleRow
          title={t`Monthly reminder`}
          hint={t`One notification a month, when it is time to check in`}
          value={reminderOn}
          onChange={(on) => apply(changePreferences, { reminderOn: on, ...start })}
        />
        {reminderOn && <DayRow day={reminderDay} />}
      </Panel>
      {reminderOn && (
        <WhenField
          label={t({ message: "Time", comment: "The time of day of the reminder" })}
          mode="time"
          value={reminderTime}
          onChange={(time) => apply(changePreferences, { reminderTime: time })}
        />
      )}
      {problem && <ProblemNotice problem={problem} />}
    </>
  );
}

function ProblemNotice({ problem }: { problem: ReminderProblem }): ReactElement {
  const text = {
    notAllowed: t`Notifications are off for Wheel Life. Allow them in the system settings, then turn the reminder on again.`,
    notSet: t`Couldn't set the reminder. Turn it on to try again.`,
    notCancelled: t`Couldn't stop the reminder, so it may still arrive. You can turn notifications off in the system settings.`,
  }[problem];
  return (
    <Panel featured>
      <AppText>{text}</AppText>
      {problem !== "notSet" && (
        <ActionButton label={t`Open system settings`} tone="outline" onPress={openSystemSettings} />
      )}
    </Panel>
  );
}

function DayRow({ day }: { day: number }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <ListRow
        title={t({ message: "Day", comment: "The day of the month of the reminder" })}
        hint={selectOrdinal(day, {
          one: "The #st of each month",
          two: "The #nd of each month",
          few: "The #rd of each month",
          other: "The #th of each month",
        })}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          label={t`Day of the month`}
          options={DAYS}
          value={day}
          onChange={(reminderDay) => apply(changePreferences, { reminderDay })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
