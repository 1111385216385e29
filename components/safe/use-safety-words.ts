import { plural, t } from "@lingui/core/macro";

import { dayNumber } from "@/lib/journal/dates";
import { dateText } from "@/lib/language/dates";
import { AUTOMATIC, LAST_EXPORT, type Trouble } from "@/lib/state/backups/facts";
import { useFact } from "@/lib/state/device-facts";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

interface SafetyWords {
  title: string;
  detail: string;
}

/** How safe the journal is, as far as the app knows. */
export function useSafetyWords(): SafetyWords {
  const { on, trouble, last, serial, isBehind } = useFact(AUTOMATIC) ?? {};
  const lastExport = useFact(LAST_EXPORT);
  const checkIns = useJournal(({ assessments }) => assessments.length);
  const today = useToday();
  if (on && trouble) {
    const title = trouble === "failed" ? t`Couldn't back up` : t`Backups are paused`;
    return { title, detail: troubleText(trouble) };
  }
  if (on && last) {
    const detail = isBehind
      ? t`What you have changed since is not in it yet.`
      : holdsText(checkIns);
    return { title: successText(last.day, today), detail };
  }
  if (lastExport) {
    const date = dateText(lastExport);
    return {
      title: t`Export started ${date}`,
      detail: t`Wheel Life can't tell whether that file was kept. Check that you have it somewhere other than this device.`,
    };
  }
  return {
    title: serial && !on ? t`Automatic backup is off` : t`No backup made here yet`,
    detail: on
      ? t`The first is made once your journal has something in it.`
      : t`Without a backup, losing this device means losing your journal.`,
  };
}

function troubleText(trouble: Trouble): string {
  switch (trouble) {
    case "key":
      return t`Your recovery key is not on this phone.`;
    case "folder":
      return t`Wheel Life can't reach your backup folder.`;
    case "damaged":
      return t`Part of your journal could not be read, so your earlier backups are left as they are.`;
    case "failed":
      return t`Check that this device has free space, then try again.`;
  }
}

function successText(day: string, today: string): string {
  const age = dayNumber(today) - dayNumber(day);
  if (age === 0) return t`Backed up today`;
  const date = dateText(day, today);
  return age === 1 ? t`Backed up yesterday` : t`Backed up ${date}`;
}

function holdsText(checkIns: number): string {
  return plural(checkIns, {
    0: "It holds everything that you have saved.",
    one: "It holds your # check-in and everything else that you have saved.",
    other: "It holds your # check-ins and everything else that you have saved.",
  });
}
