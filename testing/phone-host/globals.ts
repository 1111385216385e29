import { setClock } from "./realm";
import type { RunningApp } from "./running-app";

type Callback = (...args: unknown[]) => void;

const WARNING_LEVEL = 2;
const STREAMS = ["ReadableStream", "TransformStream", "WritableStream"];
/** The library says this to every app that loads it in Expo Go. */
const EXPO_GO_NOTICE = "`expo-notifications` functionality is not fully supported in Expo Go";

/** What Hermes and React Native's native side install before the bundle runs. */
export function installGlobals(app: RunningApp): void {
  const { realm, loop, device } = app;
  const leftOut = (name: string): void =>
    app.report(`The app used ${name}, which metro/left-out.js leaves out.`);
  for (const name of STREAMS) {
    Object.defineProperty(realm, name, { configurable: true, get: () => leftOut(name) });
  }
  setClock(realm, () => Math.floor(device.now));
  Object.assign(realm, {
    RN$Bridgeless: true,
    RN$registerCallableModule: () => undefined,
    RN$LegacyInterop_UIManager_getConstants: () => ({ ViewManagerNames: [] }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    HermesInternal: {
      hasPromise: () => true,
      enablePromiseRejectionTracker: () => undefined,
      getRuntimeProperties: () => ({}),
    },
    TextEncoder: class {
      encode = (text = ""): Uint8Array => new realm.Uint8Array(Buffer.from(text));
    },
    atob,
    btoa,
    setTimeout: (run: Callback, delay?: number, ...args: unknown[]) =>
      loop.later(() => run(...args), delay, { pauses: true }),
    setInterval: (run: Callback, delay?: number) =>
      loop.later(run, delay, { every: delay || 1, pauses: true }),
    requestAnimationFrame: (draw: Callback) => loop.nextFrame(draw),
    clearTimeout: loop.cancel,
    clearInterval: loop.cancel,
    cancelAnimationFrame: loop.cancel,
    nativePerformanceNow: () => loop.elapsed,
    nativeLoggingHook(message: string, level: number) {
      if (device.settings.expoGo && message.startsWith(EXPO_GO_NOTICE)) return;
      if (level >= WARNING_LEVEL) app.report(`The app logged: ${message}`);
    },
    __emptiedModule: new Proxy(
      {},
      {
        get(_, key) {
          // Paper reads its icon font's component as it loads, so only drawing one counts as a use.
          if (key === "default") return () => leftOut("a default export");
          if (key !== "__esModule") leftOut(String(key));
        },
      },
    ),
  });
}
