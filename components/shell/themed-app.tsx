import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { Appearance, useColorScheme } from "react-native";

import { LookProvider } from "@/components/kit/look";
import { lookFor } from "@/lib/look/look";
import { useJournal } from "@/lib/state/journal-store";

/** Applies the chosen theme to the app and to what the system draws around it. */
export function ThemedApp({ children }: { children: ReactNode }): ReactElement {
  const palette = useJournal(({ settings }) => settings.palette);
  const themeMode = useJournal(({ settings }) => settings.themeMode);
  const systemMode = useColorScheme() === "dark" ? "dark" : "light";
  const look = lookFor(palette, themeMode === "system" ? systemMode : themeMode);

  useEffect(() => void setBackgroundColorAsync(look.ground), [look]);
  useEffect(() => {
    // Reaches the pickers and Android's navigation bar. Browsers have no such call.
    Appearance.setColorScheme?.(themeMode === "system" ? "unspecified" : themeMode);
  }, [themeMode]);

  return (
    <LookProvider look={look}>
      <StatusBar style={look.mode === "dark" ? "light" : "dark"} />
      {children}
    </LookProvider>
  );
}
