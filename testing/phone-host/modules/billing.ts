import { FakeAppStore, FakeGooglePlay, playPurchase } from "../../phone-stores";
import { type Device, keptOnDevice } from "../device";
import type { StandIn } from "../stand-in";

/** `linked` is false for a build that lacks the billing module. */
export const storesOf = keptOnDevice(() => ({
  apple: new FakeAppStore(),
  google: new FakeGooglePlay(),
  linked: true,
}));

/** The user's store account has bought Pro. */
export function ownPro(device: Device): void {
  storesOf(device).apple.latest = "verified";
  storesOf(device).google.held = [{ ...playPurchase(1), acknowledged: true }];
}

function methods<Store>(store: Store, ...names: (keyof Store)[]): object {
  return Object.fromEntries(
    names.map((name) => [name, async (...args: unknown[]) => Object(store)[name](...args)]),
  );
}

export const billing: StandIn = (app) => {
  const { apple, google, linked } = storesOf(app.device);
  const os = linked && !app.device.settings.expoGo && app.device.os;
  apple.listeners.clear();
  google.listeners.clear();
  apple.listeners.add(() => app.emitFrom("AppStoreBilling", "onTransaction"));
  google.listeners.add((report) => app.emitFrom("PlayBilling", "onPurchasesUpdated", report));
  const appStore = {
    ...methods(apple, "price", "purchase", "sync"),
    ...methods(apple, "isEntitled", "latestTransaction", "finishTransactions"),
  };
  const play = methods(google, "connect", "price", "launchPurchase", "purchases", "acknowledge");
  return {
    expo: {
      AppStoreBilling: os === "ios" ? appStore : null,
      PlayBilling: os === "android" ? play : null,
    },
  };
};
