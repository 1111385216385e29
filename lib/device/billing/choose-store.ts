import { isRunningInExpoGo } from "expo";

import { localStore } from "./local-store";
import type { ProStore } from "./pro-store";

const unreachable = async (): Promise<"unreachable"> => "unreachable";

const NO_STORE: ProStore = {
  getPrice: async () => undefined,
  buy: unreachable,
  restore: unreachable,
  checkEntitlement: unreachable,
};

/** A release build never gets the local store, which would give Pro away. */
export function proStore(): ProStore {
  return __DEV__ || isRunningInExpoGo() ? localStore : NO_STORE;
}
