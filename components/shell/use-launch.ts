import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { JetBrainsMono_500Medium } from "@expo-google-fonts/jetbrains-mono/500Medium";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { Platform } from "react-native";

import { useJournalStore } from "@/lib/state/journal-store";
import { followLanguage, useLanguageKey } from "@/lib/state/language";
import { openJournal } from "@/lib/state/session";
import { watchSurroundings } from "@/lib/state/surroundings";

const FONT_FILES = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  JetBrainsMono_500Medium,
  Outfit_700Bold,
};

void SplashScreen.preventAutoHideAsync();

/** Reads the journal, the fonts and the catalog behind the splash screen, and tells when all are there. */
export function useLaunch(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // A browser sets the text again when a font arrives. A phone does not, so it waits.
  const fontsReady = fontsLoaded || fontError !== null || Platform.OS === "web";
  const worded = useLanguageKey() !== undefined;
  const ready = useJournalStore((state) => state.phase !== "opening") && fontsReady && worded;

  useEffect(() => {
    void openJournal();
    return watchSurroundings();
  }, []);
  useEffect(followLanguage, []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready;
}
