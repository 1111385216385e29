import { act, screen } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";

import type { Journal } from "@/lib/journal/schema";
import { currentJournal } from "@/lib/state/journal-store";
import { LAUNCH_CHECK_DELAY_MS } from "@/lib/state/purchase";

import { NEW_JOURNAL, withPro } from "../journals";
import { launchApp, press, relaunchApp, settle } from "../launch-app";
import { setConnected } from "../phone-network";
import { FakeAppStore, FakeGooglePlay, linkedStores, playPurchase } from "../phone-stores";

// The whole app as a release build, over a stand-in for this platform's store.

let apple: FakeAppStore;
let google: FakeGooglePlay;
const ios = Platform.OS === "ios";

beforeEach(async () => {
  // The screens load as a development build, since that is the React that the tests run on.
  await launchApp(NEW_JOURNAL, "/paywall");
  Object.assign(globalThis, { __DEV__: false });
  apple = new FakeAppStore();
  google = new FakeGooglePlay();
  Object.assign(linkedStores, { apple: ios ? apple : null, google: ios ? null : google });
});

afterEach(() => Object.assign(globalThis, { __DEV__: true }));

async function launch(journal: Journal, path = "/paywall"): Promise<void> {
  await launchApp(journal, path);
  await settle(LAUNCH_CHECK_DELAY_MS);
}

async function relaunchAfter(days: number): Promise<void> {
  const then = Date.now() + days * 86_400_000;
  await relaunchApp();
  jest.setSystemTime(then);
  await settle(LAUNCH_CHECK_DELAY_MS);
}

async function returnToApp(): Promise<void> {
  const calls = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => calls.forEach(([event, listener]) => event === "change" && listener("active")));
  await settle();
}

const isPro = (): boolean => currentJournal().settings.isPro;

function expectPurchaseSettled(): void {
  if (ios) expect(apple).toMatchObject({ latest: "verified", unfinished: false });
  else expect(google.held).toMatchObject([{ acknowledged: true }]);
}

async function beginPendingPurchase(): Promise<void> {
  apple.sheet = "pending";
  google.sheet = { code: 0, purchases: [playPurchase(2)] };
  await launch(NEW_JOURNAL);
  await press(/^Buy/);
  expect(isPro()).toBe(false);
}

function approveUnheard(): void {
  Object.assign(apple, { latest: "verified", unfinished: true });
  google.held = [playPurchase(1)];
}

test("Pro is bought at the store's price, and the purchase is settled with the store", async () => {
  await launch(NEW_JOURNAL);
  expect(screen.queryByText(/No money is charged/)).toBeNull();
  await press("Buy Pro for 12,99 €");
  expect(isPro()).toBe(true);
  expectPurchaseSettled();
});

test("without the native module the store is unavailable, and the local store is never asked", async () => {
  Object.assign(linkedStores, { apple: null, google: null });
  await launch(NEW_JOURNAL);
  for (const button of [/^Buy/, /^Restore/]) {
    await press(button);
    expect(screen.getByText("Store unavailable, try later")).toBeOnTheScreen();
    expect(isPro()).toBe(false);
  }
});

test("a native call that throws counts as an unreachable store", async () => {
  const broken = () => Promise.reject(new Error("No activity"));
  apple.purchase = google.launchPurchase = broken;
  await launch(NEW_JOURNAL);
  await press(/^Buy/);
  expect(screen.getByText("Store unavailable, try later")).toBeOnTheScreen();
});

test("an approval unlocks Pro while the paywall is open, even if NetInfo says offline", async () => {
  await beginPendingPurchase();
  setConnected(false);
  apple.deliver("verified");
  google.deliver({ code: 0, purchases: [playPurchase(1)] });
  await settle();
  expect(isPro()).toBe(true);
  expect(screen.queryByRole("heading", { name: "Wheel Life Pro" })).toBeNull();
  expectPurchaseSettled();
});

test("an approval that came while the app was away unlocks Pro on the return", async () => {
  await beginPendingPurchase();
  approveUnheard();
  await returnToApp();
  expect(isPro()).toBe(true);
  expectPurchaseSettled();
});

test("offline, the launch check waits for a launch with a connection", async () => {
  await beginPendingPurchase();
  approveUnheard();
  setConnected(false);
  await relaunchAfter(1);
  expect(isPro()).toBe(false);
  if (!ios) expectPurchaseSettled();
  setConnected(true);
  await relaunchAfter(1);
  expect(isPro()).toBe(true);
});

test("an empty answer keeps Pro, and a refund ends it", async () => {
  await launch(withPro(NEW_JOURNAL), "/wheel");
  await relaunchAfter(2);
  expect(isPro()).toBe(true);
  // Play never says "refunded": the purchase just stays off its list.
  apple.latest = "revoked";
  await relaunchAfter(2);
  expect(currentJournal()).toEqual(NEW_JOURNAL);
});

test("a slow check cannot undo a purchase made meanwhile", async () => {
  let answer = (): void => undefined;
  const late = new Promise<void>((resolve) => (answer = resolve));
  // Play's empty list would be doubted anyway, so both presets use the App Store's firm answer.
  linkedStores.apple = apple;
  apple.latestTransaction = () => late.then(() => "revoked");
  await launch(NEW_JOURNAL);
  await press(/^Buy/);
  answer();
  await settle();
  expect(isPro()).toBe(true);
});
