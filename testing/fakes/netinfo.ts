import { NativeModules } from "react-native";

import { nativeConnectionState, setConnected } from "../phone-network";

// Only the native half is replaced. NetInfo's own JavaScript runs, so its polling would be caught.
Object.assign(NativeModules.RNCNetInfo, {
  configure: () => undefined,
  getCurrentState: async () => nativeConnectionState(),
  addListener: () => undefined,
  removeListeners: () => undefined,
});

beforeEach(() => setConnected(true));
