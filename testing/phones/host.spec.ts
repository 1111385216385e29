// Every phone test relies on these guards, so each is shown to fail.
import { runInContext } from "node:vm";

import { NEW_JOURNAL } from "@/testing/journals";
import { bundleFor } from "@/testing/phone-host/bundle";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

/** Names no host, so nothing could be reached even without the guard. */
const NOWHERE = '"data:,"';

async function runInApp(phone: Phone, code: string): Promise<unknown> {
  let result: unknown;
  phone.app.loop.later(() => void (result = runInContext(code, phone.app.realm)));
  await phone.wait();
  return result;
}

const swallowed = (code: string): string => `void (async () => { ${code} })().catch(() => {})`;

test.beforeEach(({ phone }) => phone.open({ journal: NEW_JOURNAL }));

const MISDEEDS: [code: string, report: string][] = [
  ["void nativeModuleProxy.Vibration", "The module Vibration has no stand-in"],
  ["void expo.modules.ExpoCamera", "The module ExpoCamera has no stand-in"],
  [swallowed("expo.modules.ExpoSharing.open()"), "ExpoSharing.open has no stand-in"],
  [swallowed("nativeModuleProxy.RNCAsyncStorage.clear()"), "RNCAsyncStorage.clear has no stand-in"],
  [
    swallowed("new expo.modules.FileSystem.FileSystemFile('').upload()"),
    "FileSystemFile.upload has no stand-in",
  ],
  ["setTimeout(() => { throw Error('late') }, 50)", "The app threw: Error: late"],
  ["queueMicrotask(() => { throw Error('soon') })", "The app threw: Error: soon"],
  ["ErrorUtils.reportFatalError(Error('fatal'))", "The app threw: Error: fatal"],
  ["void Promise.reject(Error('dropped'))", "Unhandled rejection: Error: dropped"],
  [swallowed("new ReadableStream()"), "The app used ReadableStream"],
  ["console.warn('careful')", "The app logged: careful"],
  ["console.error('wrong')", "The app logged: wrong"],
  [swallowed(`await fetch(${NOWHERE})`), "The app used the network"],
  [swallowed(`new WebSocket(${NOWHERE})`), "The app used the network"],
  [
    swallowed(`const call = new XMLHttpRequest(); call.open("GET", ${NOWHERE}); call.send()`),
    "The app used the network",
  ],
];

test("each misdeed fails the test, even when the app swallows the error", async ({ phone }) => {
  for (const [code, report] of MISDEEDS) {
    await expect(runInApp(phone, code), code).rejects.toThrow(report);
  }
});

test("a use of what Metro emptied fails the test", async ({ phone }) => {
  const { source } = bundleFor(phone.os);
  for (const name of ["ExperimentalStack", "SvgXml", "withSpring"]) {
    const index = new RegExp(`\\)\\.${name};[^]*?^\\},(\\d+),`, "m").exec(source)?.[1];
    await expect(runInApp(phone, `__r(${index}).${name}`)).rejects.toThrow(`used ${name}`);
  }
});

test("a covered control cannot be tapped", async ({ phone }) => {
  const { tree } = phone.app;
  const props = { position: "absolute", inset: 0, testID: "veil" };
  tree.commit([...tree.root.children, { tag: -1, kind: "RCTView", props, children: [] }]);
  await expect(phone.press("Rate my areas")).rejects.toThrow('is covered by RCTView "veil"');
});

test("a control with no size cannot be tapped", async ({ phone }) => {
  for (const view of phone.button("Rate my areas").views()) {
    view.props = { role: "button", accessibilityLabel: "Rate my areas", height: 0 };
  }
  phone.app.tree.commit(phone.app.tree.root.children);
  await expect(phone.press("Rate my areas")).rejects.toThrow("has no size");
});

test("the keyboard and the system's bars take the touches on them", async ({ phone }) => {
  await expect(phone.touch([{ x: 9, y: 9 }])).rejects.toThrow("under the status bar");
  await expect(phone.touch([{ x: 9, y: 840 }])).rejects.toThrow("under the home bar");
  await phone.goTo("/compass/new-goal");
  await phone.field("Title").tap();
  await expect(phone.touch([{ x: 9, y: 700 }])).rejects.toThrow("covered by the keyboard");
});

test("any native call can be made to fail, or to kill the app", async ({ phone }) => {
  const outcome = (call: string) =>
    runInApp(phone, `(async () => ${call})().then(() => "done", (error) => error.message)`);
  const calls = {
    "ExpoHaptics.selectionAsync": "expo.modules.ExpoHaptics.selectionAsync()",
    "FileSystemFile.write":
      "new expo.modules.FileSystem.FileSystemFile('file:///cache/a').write('')",
    "RNCAsyncStorage.multiSet": `new Promise((done, fail) => nativeModuleProxy.RNCAsyncStorage
      .multiSet([["a", "1"]], (errors) => (errors ? fail(errors[0]) : done())))`,
  };
  for (const [name, call] of Object.entries(calls)) {
    phone.fail(name, 1);
    expect([await outcome(call), await outcome(call)]).toEqual([`${name} failed`, "done"]);
  }

  phone.storage.values.delete("a");
  phone.fault = ({ name }) => (name === "RNCAsyncStorage.multiSet" ? "kill" : undefined);
  await runInApp(phone, `void ${calls["RNCAsyncStorage.multiSet"]}`);
  expect([phone.isRunning, phone.storage.values.has("a")]).toEqual([false, false]);
});

test("the app has the phone's clock and zone, and lacks what Hermes lacks", async ({ phone }) => {
  await phone.set({ now: "2030-05-31T20:00:00Z", timeZone: "Asia/Tokyo" });
  expect(await runInApp(phone, "new Date().toString()")).toMatch(/^Sat Jun 01 2030 05:00/);
  expect(await runInApp(phone, "[].toSorted ?? Intl.Segmenter")).toBeUndefined();
});
