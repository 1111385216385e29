import type { Device } from "../device";
import { accepted, EMITS, type StandIn } from "../stand-in";

/** On iOS it has no `isInternetReachable`, so NetInfo would poll unless it is told not to. */
export function connectionOf({ os, settings: { connected } }: Device): object {
  return {
    type: connected ? "wifi" : "none",
    isConnected: connected,
    details: {},
    ...(os === "android" && { isInternetReachable: connected }),
  };
}

/** Every way out reports the attempt, and none is carried out. */
export const network: StandIn = (app) => {
  const refuse = (...request: unknown[]): void =>
    app.report(`The app used the network: ${JSON.stringify(request.slice(0, 2))}`);
  class NativeRequest {
    start = async (url: string): Promise<never> => {
      refuse(url);
      return new Promise(() => undefined);
    };
  }
  class NativeResponse {
    addListener = (): void => undefined;
  }
  return {
    turbo: {
      RNCNetInfo: {
        ...EMITS,
        ...accepted("configure"),
        getCurrentState: async () => connectionOf(app.device),
      },
      Networking: { ...EMITS, sendRequest: refuse },
      WebSocketModule: { ...EMITS, connect: refuse },
      BlobModule: {
        ...accepted("createFromParts", "addNetworkingHandler"),
        getConstants: () => ({}),
      },
    },
    expo: { ExpoFetchModule: { NativeRequest, NativeResponse } },
  };
};
