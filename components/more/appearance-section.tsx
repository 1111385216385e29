import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { useLook } from "@/components/kit/look";
import { Panel, Section } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { SwatchChoice } from "@/components/kit/swatch-choice";
import { changePreferences } from "@/lib/journal/edits/settings";
import { colourThemeName } from "@/lib/language/colours";
import { COLOUR_THEMES, type ColourThemeId } from "@/lib/look/palettes";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";

const THEME_IDS = Object.keys(COLOUR_THEMES) as ColourThemeId[];

export function AppearanceSection(): ReactElement {
  const { themeMode, palette } = useJournal(({ settings }) => settings);
  const { mode } = useLook();
  const modes = [
    { value: "system", label: t({ message: "System", context: "theme" }) },
    { value: "light", label: t({ message: "Light", context: "theme" }) },
    { value: "dark", label: t({ message: "Dark", context: "theme" }) },
  ] as const;
  const palettes = THEME_IDS.map((id) => ({
    value: id,
    name: colourThemeName(id),
    colour: COLOUR_THEMES[id][mode].accent,
  }));
  return (
    <Section title={t`Appearance`}>
      <Panel>
        <AppText kind="strong">{t`Theme`}</AppText>
        <PillChoice
          label={t`Theme`}
          options={modes}
          value={themeMode}
          onChange={(value) => apply(changePreferences, { themeMode: value })}
        />
        <AppText kind="strong" style={styles.next}>
          {t`Colour theme`}
        </AppText>
        <SwatchChoice
          label={t`Colour theme`}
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
