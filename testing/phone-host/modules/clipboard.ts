import { keptOnDevice } from "../device";
import type { StandIn } from "../stand-in";

export const clipboardOf = keptOnDevice(() => ({ text: "" }));

export const clipboard: StandIn = ({ device }) => ({
  expo: {
    ExpoClipboard: {
      isPasteButtonAvailable: true,
      async setStringAsync(text: string) {
        clipboardOf(device).text = text;
        return true;
      },
    },
  },
});
