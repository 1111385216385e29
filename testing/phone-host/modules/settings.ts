import { type DeviceSettings, keptOnDevice } from "../device";
import type { RunningApp } from "../running-app";
import { EMITS, type StandIn } from "../stand-in";
import { connectionOf } from "./network";

/** Everything that the app has had the screen reader say. */
export const announcementsOf = keptOnDevice((): string[] => []);

/** The light or dark that an app has chosen for itself, over the phone's. */
const chosenSchemes = new WeakMap<RunningApp, string>();

function schemeOf(app: RunningApp): string {
  return chosenSchemes.get(app) ?? app.device.settings.colorScheme;
}

function dimensionsOf({ window, fontScale }: DeviceSettings): object {
  const metrics = { ...window, scale: 3, fontScale };
  return { window: metrics, screen: metrics };
}

function localeOf(languageTag: string): object {
  const { language, region } = new Intl.Locale(languageTag);
  const parts = new Intl.NumberFormat(languageTag).formatToParts(0.5);
  const decimalSeparator = parts.find(({ type }) => type === "decimal")?.value;
  return { languageTag, languageCode: language, regionCode: region ?? null, decimalSeparator };
}

export function announceSettings(app: RunningApp, changes: Partial<DeviceSettings>): void {
  const { os, settings } = app.device;
  const changed = (...names: (keyof DeviceSettings)[]) => names.some((name) => name in changes);
  if (changed("window", "fontScale", "insets")) {
    app.emit("didUpdateDimensions", dimensionsOf(settings));
    app.tree.commit(app.tree.root.children);
  }
  if (changed("colorScheme")) app.emit("appearanceChanged", { colorScheme: schemeOf(app) });
  if (changed("connected")) app.emit("netInfo.networkStatusDidChange", connectionOf(app.device));
  if (changed("locales")) app.emitFrom("ExpoLocalization", "onLocaleSettingsChanged");
  if (changed("timeZone", "uses24Hours")) {
    app.emitFrom("ExpoLocalization", "onCalendarSettingsChanged");
  }
  if (changed("reduceMotion")) {
    app.emit(os === "ios" ? "reduceMotionChanged" : "reduceMotionDidChange", settings.reduceMotion);
  }
  if (changed("screenReader")) {
    const event = os === "ios" ? "screenReaderChanged" : "touchExplorationDidChange";
    app.emit(event, settings.screenReader);
  }
}

/** The modules through which the app reads the phone's settings. */
export const settings: StandIn = (app) => {
  const { os, settings: phone } = app.device;
  const tells = (read: () => boolean) => (done: (on: boolean) => void) =>
    void app.loop.later(() => done(read()));
  const say = (text: string): void => void announcementsOf(app.device).push(text);
  const talkBack = {
    isReduceMotionEnabled: tells(() => phone.reduceMotion),
    isTouchExplorationEnabled: tells(() => phone.screenReader),
    announceForAccessibility: say,
  };
  const voiceOver = {
    getCurrentReduceMotionState: tells(() => phone.reduceMotion),
    getCurrentVoiceOverState: tells(() => phone.screenReader),
    getCurrentPrefersCrossFadeTransitionsState: tells(() => false),
    announceForAccessibility: say,
    announceForAccessibilityWithOptions: say,
  };
  return {
    turbo: {
      AccessibilityInfo: os === "android" ? talkBack : null,
      AccessibilityManager: os === "ios" ? voiceOver : null,
      DeviceInfo: { getConstants: () => ({ Dimensions: dimensionsOf(phone), isEdgeToEdge: true }) },
      I18nManager: { getConstants: () => ({ isRTL: false }) },
      RNCSafeAreaContext: {
        getConstants: () => ({
          initialWindowMetrics: { insets: phone.insets, frame: { x: 0, y: 0, ...phone.window } },
        }),
      },
      Appearance: {
        ...EMITS,
        getColorScheme: () => schemeOf(app),
        setColorScheme(scheme: string) {
          const before = schemeOf(app);
          if (scheme === "light" || scheme === "dark") chosenSchemes.set(app, scheme);
          else chosenSchemes.delete(app);
          const colorScheme = schemeOf(app);
          if (colorScheme !== before) app.emit("appearanceChanged", { colorScheme });
        },
      },
    },
    expo: {
      ExpoLocalization: {
        getLocales: () => phone.locales.map(localeOf),
        getCalendars: () => [{ uses24hourClock: phone.uses24Hours, timeZone: phone.timeZone }],
      },
    },
  };
};
