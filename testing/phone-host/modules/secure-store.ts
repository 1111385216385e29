import { type Device, keptOnDevice } from "../device";
import type { StandIn } from "../stand-in";

const ACCESSIBILITIES = [
  "AFTER_FIRST_UNLOCK",
  "AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY",
  "ALWAYS",
  "WHEN_PASSCODE_SET_THIS_DEVICE_ONLY",
  "ALWAYS_THIS_DEVICE_ONLY",
  "WHEN_UNLOCKED",
  "WHEN_UNLOCKED_THIS_DEVICE_ONLY",
];

export const secretsOf = keptOnDevice(() => ({
  items: new Map<string, string>(),
  /** The items that iOS would carry to a new phone. Android's Keystore never moves. */
  travelling: new Set<string>(),
  /** A write on Android and a delete on iOS can fail and still resolve. */
  dropsChanges: false,
}));

/** What deleting the app does. Keychain items outlive it. */
export function uninstallSecrets(device: Device): void {
  if (device.os === "android") secretsOf(device).items.clear();
}

/** Leaves what a transfer to a new phone would. */
export function transferSecrets(device: Device): void {
  const { items, travelling } = secretsOf(device);
  for (const name of items.keys()) if (!travelling.has(name)) items.delete(name);
}

export const secureStore: StandIn = ({ device }) => {
  const secrets = secretsOf(device);
  const isIos = device.os === "ios";
  const constants = ACCESSIBILITIES.map((name, code) => [name, isIos ? code : undefined]);
  return {
    expo: {
      ExpoSecureStore: {
        ...Object.fromEntries(constants),
        getValueWithKeyAsync: async (name: string) => secrets.items.get(name) ?? null,
        async setValueWithKeyAsync(value: string, name: string, { keychainAccessible = -1 }) {
          if (secrets.dropsChanges) return;
          secrets.items.set(name, value);
          const stays = ACCESSIBILITIES[keychainAccessible]?.endsWith("THIS_DEVICE_ONLY");
          if (isIos && !stays) secrets.travelling.add(name);
        },
        async deleteValueWithKeyAsync(name: string) {
          if (!secrets.dropsChanges) secrets.items.delete(name);
        },
      },
    },
  };
};
