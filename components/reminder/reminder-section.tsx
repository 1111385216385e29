import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { ListRow } from "@/components/kit/list-row";
import { Panel, Section } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { Sheet } from "@/components/kit/sheet";
import { ToggleRow } from "@/components/kit/toggle-row";
import { WhenField } from "@/components/kit/when-field";
import { CAN_NOTIFY, openSystemSettings } from "@/lib/device/notifications";
import { changePreferences } from "@/lib/journal/edits/settings";
import { ordinal } from "@/lib/journal/reminder/timing";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";
import { useReminderBlock } from "@/lib/state/reminder";

const DAYS = Array.from({ length: 28 }, (_, at) => ({ value: at + 1, label: `${at + 1}` }));

export function ReminderSection(): ReactElement {
  return (
    <Section title="Reminder">
      {CAN_NOTIFY ? (
        <ReminderSettings />
      ) : (
        <Panel rows>
          <ListRow
            title="Monthly reminder"
            hint="Reminders need the phone app. A browser can't send one while it is closed."
          />
        </Panel>
      )}
    </Section>
  );
}

function ReminderSettings(): ReactElement {
  const { reminderOn, reminderDay, reminderTime } = useJournal(({ settings }) => settings);
  const { blocked } = useReminderBlock();
  return (
    <>
      <Panel rows>
        <ToggleRow
          title="Monthly reminder"
          hint="One notification a month, when it is time to check in"
          value={reminderOn}
          onChange={(on) => apply(changePreferences, { reminderOn: on })}
        />
        {reminderOn && <DayRow day={reminderDay} />}
      </Panel>
      {reminderOn && (
        <WhenField
          label="Time"
          mode="time"
          value={reminderTime}
          onChange={(time) => apply(changePreferences, { reminderTime: time })}
        />
      )}
      {blocked && (
        <Panel featured>
          <AppText>
            Notifications are off for Wheel Life. Allow them in the system settings, then turn the
            reminder on again.
          </AppText>
          <ActionButton label="Open system settings" tone="outline" onPress={openSystemSettings} />
        </Panel>
      )}
    </>
  );
}

function DayRow({ day }: { day: number }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const choose = (reminderDay: number): void => {
    setChoosing(false);
    void apply(changePreferences, { reminderDay });
  };
  return (
    <>
      <ListRow
        title="Day"
        hint={`The ${ordinal(day)} of each month`}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title="Day of the month" onClose={() => setChoosing(false)}>
          <PillChoice label="Day of the month" options={DAYS} value={day} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
