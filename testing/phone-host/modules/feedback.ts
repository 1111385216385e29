import { keptOnDevice } from "../device";
import { promised, type StandIn } from "../stand-in";

/** The tags under which the app is keeping the screen on. */
export const wakeLocksOf = keptOnDevice(() => new Set<string>());

export const feedback: StandIn = ({ device }) => {
  const locks = wakeLocksOf(device);
  locks.clear();
  return {
    expo: {
      ExpoHaptics: {
        ...promised("selectionAsync", "notificationAsync", "impactAsync"),
        ...(device.os === "android" && promised("performHapticsAsync")),
      },
      ExpoKeepAwake: {
        activate: async (tag: string) => void locks.add(tag),
        deactivate: async (tag: string) => void locks.delete(tag),
      },
    },
  };
};
