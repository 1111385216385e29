import type { Journal } from "@/lib/journal/schema";

/** With the reminder on, for the 12th at 08:05. */
export function withReminder(journal: Journal): Journal {
  const reminder = { reminderOn: true, reminderDay: 12, reminderTime: "08:05" };
  return { ...journal, settings: { ...journal.settings, ...reminder } };
}
