import type { Settings } from "../schema";

export interface MonthlyTime {
  day: number;
  hour: number;
  minute: number;
}

/** Android's inexact alarms come up to about an hour late. This allows twice that. */
const LATENESS_MS = 2 * 3_600_000;

export function monthlyTimeOf({ reminderDay, reminderTime }: Settings): MonthlyTime {
  return {
    day: reminderDay,
    hour: Number(reminderTime.slice(0, 2)),
    minute: Number(reminderTime.slice(3)),
  };
}

/** Just after the due time, when setting the reminder again would replace one still on its way. */
export function mayStillArrive({ day, hour, minute }: MonthlyTime, now: Date): boolean {
  // Late on 28 February, the wait runs into the next month.
  return [now.getMonth(), now.getMonth() - 1].some((month) => {
    const since = now.getTime() - new Date(now.getFullYear(), month, day, hour, minute).getTime();
    return since >= 0 && since < LATENESS_MS;
  });
}
