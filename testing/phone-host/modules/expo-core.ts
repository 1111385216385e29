import { readFileSync } from "node:fs";

import type { Device } from "../device";
import { accepted, promised, type StandIn } from "../stand-in";

const { expo } = JSON.parse(readFileSync("app.json", "utf8"));
// A build runs the router's config plugin, which copies its options into the manifest.
const [, router] = expo.plugins.find(([name]: string[]) => name === "expo-router");
const config = { ...expo, extra: { router } };
const EXPO_GO_HOST = "localhost:8081";

export function linkTo({ settings }: Device, path: string): string {
  return settings.expoGo ? `exp://${EXPO_GO_HOST}/--${path}` : `${config.scheme}://${path}`;
}

export const expoCore: StandIn = ({ device: { os, settings }, url }) => {
  const manifest = settings.expoGo ? { ...config, hostUri: EXPO_GO_HOST } : config;
  const fonts: string[] = [];
  return {
    turbo: { NativeUnimoduleProxy: null, EXDevLauncher: null, ExponentKernel: null },
    expo: {
      ExponentConstants: {
        manifest: os === "ios" ? manifest : JSON.stringify(manifest),
        executionEnvironment: settings.expoGo ? "storeClient" : "bare",
        name: undefined,
        appOwnership: settings.expoGo ? "expo" : null,
        ...(settings.expoGo && { linkingUri: `exp://${EXPO_GO_HOST}` }),
      },
      ExpoGo: settings.expoGo ? { projectConfig: "{}" } : null,
      ExpoLinking: { getLinkingURL: () => url },
      ExpoAsset: { downloadAsync: async (uri: string) => uri },
      ExpoFontLoader: {
        getLoadedFonts: () => fonts,
        loadAsync: async (name: string) => void fonts.push(name),
      },
      ExpoSplashScreen: {
        ...accepted("hide"),
        ...promised("preventAutoHideAsync", "internalPreventAutoHideAsync"),
        ...promised("internalMaybeHideAsync"),
      },
      ExpoSystemUI: promised("setBackgroundColorAsync"),
      // Looked up as their libraries load, and never called.
      ExpoFontUtils: {},
      ExpoGlassEffect: { isLiquidGlassAvailable: false },
      ExpoHead: {},
      ExpoLinearGradient: {},
      ExpoUpdates: null,
      ExpoObserve: null,
      NativeModulesProxy: null,
    },
  };
};
