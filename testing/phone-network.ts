import { DeviceEventEmitter, Platform } from "react-native";

/** Every attempt to use the network since the last check. None of them is carried out. */
export const networkCalls: string[] = [];

/** Runs after every test under the phone presets, so it also sees a failure that was swallowed. */
export function expectNoNetworkCalls(): void {
  const calls = networkCalls.splice(0);
  if (calls.length > 0) throw new Error(`The app used the network: ${calls.join(", ")}`);
}

let connected = true;

/** What NetInfo's native side reports. On iOS it has no `isInternetReachable`, so NetInfo polls. */
export function nativeConnectionState(): object {
  return {
    type: connected ? "wifi" : "none",
    isConnected: connected,
    details: {},
    ...(Platform.OS === "android" && { isInternetReachable: connected }),
  };
}

export function setConnected(now: boolean): void {
  connected = now;
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", nativeConnectionState());
}
