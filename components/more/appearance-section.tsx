import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { useLook } from "@/components/kit/look";
import { Panel, Section } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { SwatchChoice } from "@/components/kit/swatch-choice";
import { changePreferences } from "@/lib/journal/edits/settings";
import { COLOUR_THEMES } from "@/lib/look/palettes";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";

const THEME_MODES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function AppearanceSection(): ReactElement {
  const { themeMode, palette } = useJournal(({ settings }) => settings);
  const { mode } = useLook();
  const palettes = Object.entries(COLOUR_THEMES).map(([value, theme]) => ({
    value,
    name: theme.name,
    colour: theme[mode].accent,
  }));
  return (
    <Section title="Appearance">
      <Panel>
        <AppText kind="strong">Theme</AppText>
        <PillChoice
          label="Theme"
          options={THEME_MODES}
          value={themeMode}
          onChange={(value) => apply(changePreferences, { themeMode: value })}
        />
        <AppText kind="strong" style={styles.next}>
          Colour theme
        </AppText>
        <SwatchChoice
          label="Colour theme"
          options={palettes}
          across={palettes.length}
          value={palette}
          onChange={(value) => apply(changePreferences, { palette: value })}
        />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({ next: { marginTop: GAPS.row } });
