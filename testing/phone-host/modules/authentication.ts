import { keptOnDevice } from "../device";
import type { StandIn } from "../stand-in";

const LEVELS = { none: 0, passcode: 1, biometrics: 3 };
const ANSWER_MS = 200;
/** The answer reaches the app before the prompt has gone. */
const CLOSING_MS = 100;

interface ScreenLock {
  kind: keyof typeof LEVELS;
  /** How each prompt ends: "success", one of the library's errors, or "wait" for `finish`. */
  answer: string;
  /** Before Android 11 the passcode is another activity, so the app goes to the background. */
  oldAndroid: boolean;
  /** Ends the prompt that is open. */
  finish?: (answer: string) => void;
}

export const screenLockOf = keptOnDevice((): ScreenLock => ({
  kind: "biometrics",
  answer: "success",
  oldAndroid: false,
}));

export const authentication: StandIn = (app) => {
  const { device, loop } = app;
  const lock = screenLockOf(device);
  const isIos = device.os === "ios";
  lock.finish = undefined;

  async function prompt(): Promise<string> {
    const behind = isIos ? "inactive" : lock.oldAndroid ? "background" : undefined;
    if (behind) app.moveTo(behind);
    const answer = await new Promise<string>((finish) => {
      lock.finish = finish;
      if (lock.answer !== "wait") loop.later(() => finish(lock.answer), ANSWER_MS);
    });
    lock.finish = undefined;
    loop.later(() => app.state === behind && app.moveTo("active"), CLOSING_MS);
    return answer;
  }

  async function answerTo(biometricsOnly: boolean): Promise<string> {
    if (lock.kind === "none") return isIos ? "passcode_not_set" : "not_enrolled";
    if (lock.kind === "passcode" && biometricsOnly) return isIos ? "not_enrolled" : "not_available";
    if (lock.finish) return "app_cancel";
    return app.state === "background" ? "system_cancel" : prompt();
  }

  return {
    expo: {
      ExpoLocalAuthentication: {
        getEnrolledLevelAsync: async () => LEVELS[lock.kind],
        cancelAuthenticate: isIos ? undefined : async () => lock.finish?.("user_cancel"),
        async authenticateAsync({ disableDeviceFallback = false }) {
          const answer = await answerTo(disableDeviceFallback);
          return answer === "success" ? { success: true } : { success: false, error: answer };
        },
      },
    },
  };
};
