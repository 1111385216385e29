import { keptOnDevice, type Os } from "../device";
import type { Phone } from "../phone";
import type { StandIn } from "../stand-in";

type Permission = "unasked" | "granted" | "denied" | "switchedOff" | "provisional";

interface Request {
  identifier: string;
  content: { title?: string; body?: string; data?: object };
  trigger: { type: string; day: number; hour: number; minute: number; channelId?: string };
}

const MUTED_IMPORTANCE = 2;

/** The system's side of notifications. */
class Notifications {
  permission: Permission = "unasked";
  /** What the user says to the system's prompt. */
  answer: "granted" | "denied" = "granted";
  prompts = 0;
  channelMuted = false;
  channels = new Map<string, { name: string }>();
  /** By identifier. Android still lists a request after a force stop has dropped its alarm. */
  requests = new Map<string, Request>();
  /** When each request next fires. */
  alarms = new Map<string, Date>();
  lastResponse: object | null = null;
}

export const notificationsOf = keptOnDevice(() => new Notifications());

/** Taps the delivered reminder, which launches the app or brings it to the front. */
export async function tapNotification(phone: Phone): Promise<void> {
  const system = notificationsOf(phone);
  const [request] = system.requests.values();
  if (!request) throw new Error("No notification is scheduled.");
  const response = { notification: { date: phone.now, request: asListed(phone.os, request) } };
  system.lastResponse = response;
  if (!phone.isRunning) return phone.launch();
  phone.app.emitFrom("ExpoNotificationsEmitter", "onDidReceiveNotificationResponse", response);
  await phone.moveTo("active");
}

function asListed(os: Os, request: Request): object {
  const { data, ...content } = request.content;
  const dataString = data && JSON.stringify(data);
  return os === "ios" ? request : { ...request, content: { ...content, dataString } };
}

function statusOf(os: Os, permission: Permission): object {
  if (os === "android") {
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

function nextFiring({ type, day, hour, minute }: Request["trigger"], now: Date): Date {
  if (type !== "monthly" || day > 28) throw new Error("The trigger does not suit every month.");
  const at = new Date(now.getFullYear(), now.getMonth(), day, hour, minute);
  if (at <= now) at.setMonth(at.getMonth() + 1);
  return at;
}

export const notifications: StandIn = ({ device }) => {
  const { os } = device;
  const system = notificationsOf(device);
  const lacksChannels = os === "ios" || device.settings.expoGo;
  return {
    expo: {
      ExpoNotificationPermissionsModule: {
        getPermissionsAsync: async () => statusOf(os, system.permission),
        async requestPermissionsAsync() {
          // Android prompts only once a channel exists.
          if (system.permission === "unasked" && (lacksChannels || system.channels.size > 0)) {
            system.prompts++;
            system.permission = system.answer;
          }
          return statusOf(os, system.permission);
        },
      },
      ExpoNotificationChannelManager: {
        async setNotificationChannelAsync(id: string, channel: { name: string }) {
          if (lacksChannels) throw new Error("null cannot be cast to non-null type");
          system.channels.set(id, structuredClone(channel));
          return { id, ...channel, ...(system.channelMuted && { importance: MUTED_IMPORTANCE }) };
        },
      },
      ExpoNotificationScheduler: {
        async scheduleNotificationAsync(
          identifier: string,
          content: Request["content"],
          trigger: Request["trigger"],
        ) {
          system.alarms.set(identifier, nextFiring(trigger, new Date(device.now)));
          system.requests.set(identifier, structuredClone({ identifier, content, trigger }));
          return identifier;
        },
        async cancelScheduledNotificationAsync(identifier: string) {
          system.alarms.delete(identifier);
          system.requests.delete(identifier);
        },
        getAllScheduledNotificationsAsync: async () =>
          [...system.requests.values()].map((request) => asListed(os, request)),
      },
      ExpoNotificationsEmitter: {
        getLastNotificationResponse: () => system.lastResponse,
        clearLastNotificationResponse: () => void (system.lastResponse = null),
      },
      ExpoNotificationsHandlerModule: { handleNotificationAsync: async () => undefined },
      ExpoPushTokenManager: {},
    },
  };
};
