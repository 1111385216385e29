import { appStoreBilling } from "@/modules/store-billing/app-store-billing";
import { playBilling } from "@/modules/store-billing/play-billing";

import { appStore } from "./app-store";
import { googlePlay } from "./google-play";
import { localStore } from "./local-store";
import type { ProStore } from "./pro-store";

const unreachable = async (): Promise<"unreachable"> => "unreachable";

const NO_STORE: ProStore = {
  getPrice: async () => undefined,
  buy: unreachable,
  restore: unreachable,
  checkEntitlement: unreachable,
};

/** Development, which includes Expo Go, gets the local store. A release would give Pro away with it. */
export function proStore(): ProStore {
  if (__DEV__) return localStore;
  const apple = appStoreBilling();
  if (apple) return appStore(apple);
  const google = playBilling();
  return google ? googlePlay(google) : NO_STORE;
}
