import { accepted, EMITS, promised, type StandIn } from "../stand-in";

interface Exception {
  message: string;
  stack: { methodName: string; lineNumber: number }[];
}

export const reactNative: StandIn = (app) => {
  const { device, loop } = app;
  const links = { ...EMITS, ...promised("openSettings"), getInitialURL: async () => app.url };
  const only = (os: string, module: object): object | null => (device.os === os ? module : null);
  return {
    turbo: {
      PlatformConstants: {
        // Gesture Handler looks for these outside `getConstants`.
        reactNativeVersion: undefined,
        forceTouchAvailable: undefined,
        getConstants: () => ({
          reactNativeVersion: { major: 0, minor: 86, patch: 3 },
          isTesting: false,
          ...(device.os === "ios"
            ? { osVersion: "26.0", interfaceIdiom: "phone" }
            : { Version: 36 }),
        }),
      },
      SourceCode: { getConstants: () => ({ scriptURL: "file:///app/main.jsbundle" }) },
      // It has every flag and sets none, so each takes its default.
      NativeReactNativeFeatureFlagsCxx: new Proxy({}, { has: () => true }),
      NativeMicrotasksCxx: {
        queueMicrotask: (work: () => void) => queueMicrotask(() => app.guard(work)),
      },
      NativeIdleCallbacksCxx: {
        requestIdleCallback: (work: (deadline: object) => void) =>
          loop.later(() => work({ didTimeout: false, timeRemaining: () => 50 }), 1),
        cancelIdleCallback: loop.cancel,
      },
      NativeDOMCxx: {
        ...accepted("linkRootNode", "setNativeProps"),
        measure: app.fabric.measure,
        measureInWindow: app.fabric.measureInWindow,
        measureLayout: app.fabric.measureLayout,
      },
      ExceptionsManager: {
        reportException({ message, stack }: Exception) {
          const frames = stack.slice(0, 8).map((at) => `\n  ${at.methodName}:${at.lineNumber}`);
          app.report(`The app threw: ${message}${frames.join("")}`);
        },
      },
      AppState: {
        ...EMITS,
        getConstants: () => ({ initialAppState: app.state }),
        getCurrentAppState: (done: (state: object) => void) =>
          void loop.later(() => done({ app_state: app.state })),
      },
      StatusBarManager: {
        ...accepted("setStyle", "setHidden", "setColor", "setTranslucent"),
        ...accepted("setNetworkActivityIndicatorVisible"),
        getConstants: () => ({ HEIGHT: device.settings.insets.top }),
      },
      LinkingManager: only("ios", links),
      IntentAndroid: only("android", links),
      DeviceEventManager: only("android", {
        invokeDefaultBackPressHandler: () => app.moveTo("background"),
      }),
      SoundManager: only("android", accepted("playTouchSound")),
      KeyboardObserver: only("ios", EMITS),
      ModalManager: only("ios", EMITS),
      RNSModule: {},
      RNEdgeToEdge: null,
      FrameRateLogger: null,
      NativePerformanceCxx: null,
      UIManager: null,
    },
  };
};
