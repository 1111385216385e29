import type * as Library from "expo-notifications";
import { AndroidImportance } from "expo-notifications/build/NotificationChannelManager.types";
import { Platform } from "react-native";

type Request = Library.NotificationRequestInput & { trigger: Library.MonthlyTriggerInput };
type Permission = "unasked" | "granted" | "denied" | "switchedOff" | "provisional";

/** The system's side of expo-notifications, with the differences between the platforms. */
class PhoneNotifications {
  permission: Permission = "unasked";
  /** What the user says to the system's prompt. */
  answer: "granted" | "denied" = "granted";
  prompts = 0;
  channelMuted = false;
  failScheduling = false;
  channels = new Set<string>();
  /** Each request, with the instant at which it next fires. */
  alarms = new Map<string, { request: Request; at: Date }>();
  handler: Library.NotificationHandler | null = null;
  lastResponse: object | null = null;
  listeners = new Set<(response: object) => void>();

  reset(): void {
    Object.assign(this, new PhoneNotifications());
  }

  get requests(): Request[] {
    return [...this.alarms.values()].map(({ request }) => request);
  }

  /** Taps the delivered reminder. With the app closed, the response waits for the launch. */
  tap(): void {
    const response = { notification: { request: this.requests[0] } };
    this.lastResponse = response;
    for (const listener of this.listeners) listener(response);
  }
}

export const phoneNotifications = new PhoneNotifications();
const phone = phoneNotifications;

async function getPermissionsAsync(): Promise<object> {
  const { permission } = phone;
  if (Platform.OS === "android") {
    return {
      status: permission === "granted" ? "granted" : "denied",
      granted: permission === "granted" || permission === "switchedOff",
      canAskAgain: permission !== "denied",
    };
  }
  const code = { unasked: 0, denied: 1, switchedOff: 1, granted: 2, provisional: 3 }[permission];
  const status = ["undetermined", "denied", "granted", "undetermined"][code];
  return { status, granted: code === 2, canAskAgain: code !== 1, ios: { status: code } };
}

function within(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

export const notificationsApi = {
  getPermissionsAsync,
  async requestPermissionsAsync(): Promise<object> {
    if (phone.permission === "unasked" && (Platform.OS === "ios" || phone.channels.size > 0)) {
      phone.prompts += 1;
      phone.permission = phone.answer;
    }
    return getPermissionsAsync();
  },
  async setNotificationChannelAsync(id: string, channel: object): Promise<object | null> {
    if (Platform.OS === "ios") return null;
    phone.channels.add(id);
    return { id, ...channel, ...(phone.channelMuted && { importance: AndroidImportance.NONE }) };
  },
  async scheduleNotificationAsync(request: Request): Promise<string> {
    const { type, day, hour, minute } = request.trigger;
    if (phone.failScheduling) throw new Error("Failed to schedule the notification.");
    if (type !== "monthly" || !within(day, 1, 28) || !within(hour, 0, 23) || !within(minute, 0, 59))
      throw new RangeError("The trigger is not a monthly one that suits every month.");
    const now = new Date();
    const at = new Date(now.getFullYear(), now.getMonth(), day, hour, minute);
    if (at <= now) at.setMonth(at.getMonth() + 1);
    const id = request.identifier ?? `request-${phone.alarms.size}`;
    phone.alarms.set(id, { request, at });
    return id;
  },
  async cancelScheduledNotificationAsync(id: string): Promise<void> {
    phone.alarms.delete(id);
  },
  setNotificationHandler(handler: Library.NotificationHandler): void {
    phone.handler = handler;
  },
  getLastNotificationResponse: (): object | null => phone.lastResponse,
  clearLastNotificationResponse(): void {
    phone.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener: (response: object) => void): object {
    phone.listeners.add(listener);
    return { remove: () => phone.listeners.delete(listener) };
  },
};
