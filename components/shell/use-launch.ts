import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { JetBrainsMono_500Medium } from "@expo-google-fonts/jetbrains-mono/500Medium";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { Platform } from "react-native";

import { nextFrameDrawn } from "@/lib/device/frames";
import { startLock, useAppLock } from "@/lib/state/app-lock";
import { useJournalStore } from "@/lib/state/journal-store";
import { followLanguage, useLanguageKey } from "@/lib/state/language";
import { finishLaunch } from "@/lib/state/launch";
import { watchSurroundings } from "@/lib/state/surroundings";

const FONT_FILES = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  JetBrainsMono_500Medium,
  Outfit_700Bold,
};

void SplashScreen.preventAutoHideAsync();

/** Tells when the first screen has its records, fonts and words. The rest of the journal follows it. */
export function useLaunch(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // A browser sets the text again when a font arrives. A phone does not, so it waits.
  const fontsReady = fontsLoaded || fontError !== null || Platform.OS === "web";
  const worded = useLanguageKey() !== undefined;
  const lockIsKnown = useAppLock(({ setting }) => setting !== undefined);
  const hasRecords = useJournalStore((state) => state.phase !== "opening");
  const ready = hasRecords && fontsReady && worded && lockIsKnown;

  useEffect(() => void startLock(), []);
  useEffect(watchSurroundings, []);
  useEffect(followLanguage, []);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    void nextFrameDrawn().then(finishLaunch);
  }, [ready]);
  return ready;
}
