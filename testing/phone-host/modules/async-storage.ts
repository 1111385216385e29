import { byCallback } from "../native-calls";
import type { StandIn } from "../stand-in";

export const asyncStorage: StandIn = ({ device: { storage } }) => ({
  turbo: {
    PlatformLocalStorage: null,
    RNC_AsyncSQLiteDBStorage: null,
    RNCAsyncStorage: {
      multiGet: byCallback((keys: string[]) =>
        Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
      ),
      multiSet: byCallback(async (entries: [string, string][]) => {
        for (const [key, value] of entries) await storage.setItem(key, value);
      }),
      multiRemove: byCallback(async (keys: string[]) => {
        for (const key of keys) await storage.removeItem(key);
      }),
      getAllKeys: byCallback(() => storage.getAllKeys()),
    },
  },
});
