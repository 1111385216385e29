import NetInfo from "@react-native-community/netinfo";
import { Platform } from "react-native";

import { currentJournal } from "@/lib/state/journal-store";

import { threeYears } from "../journals";
import { launchApp, press, settle } from "../launch-app";
import { expectNoNetworkCalls, setConnected } from "../phone-network";

// testing/fakes/network.ts holds every phone test to this. These show that the guard works.

/** Names no host, so nothing could be reached even without the guard. */
const NOWHERE = "data:,";

test("a launch, a purchase, every tab and a change of connection use no network", async () => {
  await launchApp(threeYears(), "/paywall");
  await settle(1000);
  await press(/^Buy/);
  expect(currentJournal().settings.isPro).toBe(true);
  for (const tab of ["Values", "Compass", "Summary", "More", "Wheel"]) await press(tab, "tab");
  for (const connected of [false, true]) setConnected(connected);
  await settle(2 * 60_000);
  expect(expectNoNetworkCalls).not.toThrow();
});

test.each([
  ["fetch", () => fetch(NOWHERE)],
  ["XMLHttpRequest", () => new XMLHttpRequest()],
  ["WebSocket", () => new WebSocket(NOWHERE)],
  ["EventSource", () => new EventSource(NOWHERE)],
])("the guard reports %s even when its error is caught", async (name, call) => {
  await expect(async () => call()).rejects.toThrow();
  expect(expectNoNetworkCalls).toThrow(name);
});

test("the guard would catch NetInfo's polling, which only iOS does", async () => {
  NetInfo.configure({ reachabilityUrl: NOWHERE });
  await NetInfo.fetch();
  NetInfo.configure({ reachabilityShouldRun: () => false });
  if (Platform.OS === "ios") expect(expectNoNetworkCalls).toThrow(`fetch(${NOWHERE})`);
  else expect(expectNoNetworkCalls).not.toThrow();
});
