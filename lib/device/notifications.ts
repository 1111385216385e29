import { t } from "@lingui/core/macro";
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  IosAuthorizationStatus,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Linking, Platform } from "react-native";

import type { MonthlyTime } from "@/lib/journal/reminder/timing";

import { whenUnlocked } from "./lock-status";
import { withSystemScreen } from "./system-screen";

export const CAN_NOTIFY: boolean = true;

/** Names the request and its Android channel. Scheduling under a used name replaces the request. */
const REMINDER = "monthly-reminder";

/** Android prompts only once a channel exists, and its permission says nothing of a muted one. */
async function channelIsOpen(): Promise<boolean> {
  if (Platform.OS !== "android") return true;
  const wanted = { name: t`Monthly reminder`, importance: AndroidImportance.DEFAULT };
  // Expo Go cannot make a channel. The reminder then arrives on the library's general one.
  const channel = await setNotificationChannelAsync(REMINDER, wanted).catch(() => null);
  return channel?.importance !== AndroidImportance.NONE;
}

/** Goes by `status`, since Android's `granted` stays true when notifications are switched off. */
function permits({ status, ios }: NotificationPermissionsStatus): boolean {
  const { PROVISIONAL, EPHEMERAL } = IosAuthorizationStatus;
  return status === "granted" || ios?.status === PROVISIONAL || ios?.status === EPHEMERAL;
}

export async function mayNotify({ prompt }: { prompt: boolean }): Promise<boolean> {
  if (!(await channelIsOpen())) return false;
  const permission = await getPermissionsAsync();
  if (permits(permission)) return true;
  // Android says "denied" of a user who was never asked, so only `canAskAgain` tells.
  return (
    prompt && permission.canAskAgain && permits(await withSystemScreen(requestPermissionsAsync))
  );
}

export interface ScheduledReminder {
  /** What it was scheduled with. A reminder that 1.0.0 set has none. */
  key?: unknown;
}

export async function scheduledReminder(): Promise<ScheduledReminder | undefined> {
  const requests = await getAllScheduledNotificationsAsync();
  const request = requests.find(({ identifier }) => identifier === REMINDER);
  return request && { key: request.content.data?.key };
}

export async function scheduleReminder(time: MonthlyTime, key: string): Promise<void> {
  const type = SchedulableTriggerInputTypes.MONTHLY;
  await scheduleNotificationAsync({
    identifier: REMINDER,
    content: { title: "Wheel Life", body: t`Time for your monthly check-in`, data: { key } },
    trigger: { type, channelId: REMINDER, ...time },
  });
}

export function cancelReminder(): Promise<void> {
  return cancelScheduledNotificationAsync(REMINDER);
}

/** Lets the reminder show over the open app, and reports taps, also the one that launched it. */
export function watchReminderTaps(listener: () => void): () => void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner without it.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const handle = (response: NotificationResponse | null): void => {
    if (response?.notification.request.identifier !== REMINDER) return;
    clearLastNotificationResponse();
    whenUnlocked(listener);
  };
  const watch = addNotificationResponseReceivedListener(handle);
  handle(getLastNotificationResponse());
  return () => watch.remove();
}

export function openSystemSettings(): Promise<void> {
  return Linking.openSettings();
}
