import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { create } from "zustand";

import {
  CAN_NOTIFY,
  cancelReminder,
  mayNotify,
  openSystemSettings,
  type ScheduledReminder,
  scheduledReminder,
  scheduleReminder,
  watchReminderTaps,
} from "@/lib/device/notifications";
import { watchPresence } from "@/lib/device/presence";
import { changePreferences } from "@/lib/journal/edits/settings";
import { mayStillArrive, monthlyTimeOf } from "@/lib/journal/reminder/timing";
import type { Settings } from "@/lib/journal/schema";

import { apply } from "./apply";
import { currentJournal, useJournalStore } from "./journal-store";
import { closeDialogs, dismissMessage, isWaitingOnScreen, showMessage } from "./prompts";
import { mayWrite } from "./session";

/** Why the reminder is not as the user set it. */
export type ReminderProblem = "notAllowed" | "notSet" | "notCancelled";

export const useReminder = create<{ problem?: ReminderProblem }>(() => ({}));

let turningOff = false;
let lastSync: Promise<void> = Promise.resolve();

function timingKey({ reminderOn, reminderDay, reminderTime }: Settings): string {
  return reminderOn ? `${reminderDay} ${reminderTime}` : "off";
}

async function schedule(
  settings: Settings,
  scheduled: ScheduledReminder | undefined,
): Promise<ReminderProblem | undefined> {
  const time = monthlyTimeOf(settings);
  const key = `${timingKey(settings)} ${new Date().getTimezoneOffset()}`;
  const unchanged = scheduled?.key === key;
  try {
    // A reminder that is new to this phone asks, also after an import or a transfer. One whose
    // permission was withdrawn does not.
    if (!(await mayNotify({ prompt: !scheduled }))) return "notAllowed";
    // Even when unchanged: Android drops alarms on a force stop, and ignores a change of clock.
    if (!unchanged || !mayStillArrive(time, new Date())) await scheduleReminder(time, key);
    return undefined;
  } catch {
    return unchanged ? undefined : "notSet";
  }
}

function cancel(): Promise<ReminderProblem | undefined> {
  return cancelReminder().then(
    () => undefined,
    () => "notCancelled",
  );
}

function notAllowedText(): string {
  return t`Your monthly reminder is off, because notifications aren't allowed.`;
}

async function turnOff(problem: ReminderProblem): Promise<void> {
  // Not followed, since a failed save turns the setting on again and would repeat this for ever.
  turningOff = true;
  const { saved } = await apply(changePreferences, { reminderOn: false });
  turningOff = false;
  if (!saved) return;
  const isOff = (): boolean => !currentJournal().settings.reminderOn;
  if (problem === "notAllowed") {
    const label = t({ message: "Settings", comment: "Opens the phone's settings" });
    showMessage(notAllowedText(), { label, onPress: openSystemSettings }, isOff);
  } else {
    const text = t`Your monthly reminder is off, because this phone couldn't set it.`;
    showMessage(text, undefined, isOff);
  }
  await cancel();
}

async function matchSettings(): Promise<void> {
  // The system is asked, because a note of ours would travel to a new phone without the alarm.
  // If it cannot say, the reminder is taken to be there, so that it is still replaced or cancelled.
  const scheduled = await scheduledReminder().catch((): ScheduledReminder => ({}));
  // Settings that could not be read say nothing about what the user wants.
  if (!mayWrite()) return;
  const { settings } = currentJournal();
  if (settings.reminderOn) {
    const problem = await schedule(settings, scheduled);
    useReminder.setState({ problem });
    if (problem) await turnOff(problem);
  } else if (scheduled) {
    useReminder.setState({ problem: await cancel() });
  } else if (useReminder.getState().problem === "notAllowed") {
    if (!(await mayNotify({ prompt: false }).catch(() => false))) return;
    useReminder.setState({ problem: undefined });
    dismissMessage(notAllowedText());
  }
}

/** One at a time, so that the last change wins. */
function sync(): void {
  lastSync = lastSync.then(matchSettings, matchSettings);
}

function openAssessment(): void {
  closeDialogs();
  // Or a second set of tabs would open over the paywall, with its action waiting for ever.
  if (isWaitingOnScreen()) router.back();
  router.navigate("/wheel/assess", { withAnchor: true });
}

/** Keeps the one notification in step with the settings, permission, time zone and language. */
export function watchReminder(): () => void {
  if (!CAN_NOTIFY) return () => undefined;
  sync();
  const stops = [
    useJournalStore.subscribe(({ journal }, before) => {
      if (!turningOff && timingKey(journal.settings) !== timingKey(before.journal.settings)) sync();
    }),
    watchPresence(sync),
    i18n.on("change", sync),
    watchReminderTaps(openAssessment),
  ];
  return () => stops.forEach((stop) => stop());
}
