import { router } from "expo-router";
import * as v from "valibot";
import { create } from "zustand";

import {
  CAN_NOTIFY,
  cancelMonthly,
  mayNotify,
  openSystemSettings,
  scheduleMonthly,
  watchReminderTaps,
} from "@/lib/device/notifications";
import { watchPresence } from "@/lib/device/presence";
import { changePreferences } from "@/lib/journal/edits/settings";
import { mayStillArrive, monthlyTimeOf } from "@/lib/journal/reminder/timing";
import type { Settings } from "@/lib/journal/schema";

import { apply } from "./apply";
import { commitSlot, deviceSlot, readSlot } from "./drafts";
import { currentJournal, useJournalStore } from "./journal-store";
import { usePaywallWait } from "./pro-gate";
import { closeModals, showMessage } from "./prompts";
import { mayWrite } from "./session";

const REMINDER_TEXT = "Time for your monthly check-in";

/** What this install last scheduled, and in which time zone. Empty while the reminder is off. */
const SCHEDULED = deviceSlot("reminder", v.string());

/** Set from when the system turns the reminder down until it allows notifications again. */
export const useReminderBlock = create(() => ({ blocked: false }));

let turningOff = false;
let lastSync: Promise<void> = Promise.resolve();

function wishOf({ reminderOn, reminderDay, reminderTime }: Settings): string {
  return reminderOn ? `${reminderDay} ${reminderTime}` : "off";
}

async function unschedule(): Promise<void> {
  if (readSlot(SCHEDULED)) await commitSlot(SCHEDULED, undefined);
  await cancelMonthly();
}

async function turnOff(): Promise<void> {
  // Not followed, since a failed save turns the setting on again and would repeat this for ever.
  turningOff = true;
  await apply(changePreferences, { reminderOn: false });
  turningOff = false;
  await unschedule();
}

async function schedule(settings: Settings): Promise<void> {
  const time = monthlyTimeOf(settings);
  const now = new Date();
  const wish = `${wishOf(settings)} ${now.getTimezoneOffset()}`;
  const known = readSlot(SCHEDULED) === wish;
  if (known && mayStillArrive(time, now)) return;
  try {
    // Even when known: Android drops alarms on a force stop, and ignores a change of clock.
    await scheduleMonthly(REMINDER_TEXT, time);
    if (!known) await commitSlot(SCHEDULED, wish);
  } catch {
    if (known) return;
    showMessage("Couldn't set the reminder. Turn it on to try again.");
    await turnOff();
  }
}

async function matchSettings(): Promise<void> {
  // Settings that could not be read say nothing about what the user wants.
  if (!mayWrite()) return;
  const { settings } = currentJournal();
  if (!settings.reminderOn) {
    await unschedule();
    const blocked = useReminderBlock.getState().blocked && !(await mayNotify({ prompt: false }));
    return useReminderBlock.setState({ blocked });
  }
  // A new reminder, an imported one too, asks. One whose permission was withdrawn does not.
  const isNew = readSlot(SCHEDULED) === undefined;
  const blocked = !(await mayNotify({ prompt: isNew }));
  useReminderBlock.setState({ blocked });
  if (!blocked) return schedule(settings);
  showMessage("Your monthly reminder is off, because notifications aren't allowed.", {
    label: "Settings",
    onPress: () => void openSystemSettings(),
  });
  await turnOff();
}

/** One at a time, so that the last change wins. A failure is tried again on the next return. */
function sync(): void {
  lastSync = lastSync.then(matchSettings).catch(() => undefined);
}

function openAssessment(): void {
  closeModals();
  // Or a second set of tabs would open over the paywall, with its action waiting for ever.
  if (usePaywallWait.getState().release) router.back();
  router.navigate("/wheel/assess", { withAnchor: true });
}

/** Keeps the one notification in step with the settings, the permission and the time zone. */
export function watchReminder(): () => void {
  if (!CAN_NOTIFY) return () => undefined;
  useReminderBlock.setState({ blocked: false });
  sync();
  const stops = [
    useJournalStore.subscribe(({ journal }, before) => {
      if (!turningOff && wishOf(journal.settings) !== wishOf(before.journal.settings)) sync();
    }),
    watchPresence(sync),
    watchReminderTaps(openAssessment),
  ];
  return () => stops.forEach((stop) => stop());
}
