import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Platform, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/kit/app-text";
import { Icon, type IconName } from "@/components/kit/icon";
import { themedStyles } from "@/components/kit/look";
import { Tap } from "@/components/kit/tap";
import { RAIL_WIDTH, useWindowShape } from "@/components/kit/window-shape";
import { CORNERS, GAPS } from "@/lib/look/scales";
import { FACES } from "@/lib/look/type";

import { Sliding } from "./sliding";

export const MAIN_TABS: readonly { route: string; label: MessageDescriptor; icon: IconName }[] = [
  { route: "wheel", label: msg({ message: "Wheel", context: "tab" }), icon: "wheel" },
  { route: "values", label: msg({ message: "Values", context: "tab" }), icon: "gem" },
  { route: "compass", label: msg({ message: "Compass", context: "tab" }), icon: "compass" },
  { route: "summary", label: msg({ message: "Summary", context: "tab" }), icon: "page" },
  { route: "more", label: msg({ message: "More", context: "tab" }), icon: "sliders" },
];

/** iOS has no trait for a tab. VoiceOver calls a button in a tab bar "tab, 1 of 5". */
const ROLES =
  Platform.OS === "ios"
    ? ({ bar: { accessibilityRole: "tabbar", collapsable: false }, tab: "button" } as const)
    : ({ bar: { role: "tablist" }, tab: "tab" } as const);

interface MainTabsProps {
  current: string | undefined;
  onOpen: (route: string) => void;
}

/** The bar at the bottom of a phone, or the rail at the left of a wide window. */
export function MainTabs({ current, onOpen }: MainTabsProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasRail, width } = useWindowShape();
  const index = MAIN_TABS.findIndex(({ route }) => route === current);
  const edge = hasRail
    ? [styles.rail, { paddingTop: insets.top + GAPS.inset, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];
  const slot = hasRail ? styles.railSlot : styles.barSlot;
  return (
    <View role="navigation" style={edge}>
      <View {...ROLES.bar} style={!hasRail && styles.across}>
        <Sliding
          x={hasRail ? 0 : (index * width) / MAIN_TABS.length}
          y={hasRail ? index * SLOT_HEIGHT : 0}
          style={[slot, styles.markerPlace]}
        >
          <View style={styles.marker} />
        </Sliding>
        {MAIN_TABS.map((tab) => (
          <Tab
            key={tab.route}
            tab={tab}
            chosen={tab.route === current}
            slot={slot}
            onOpen={onOpen}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps extends Pick<MainTabsProps, "onOpen"> {
  tab: (typeof MAIN_TABS)[number];
  chosen: boolean;
  slot: ViewStyle;
}

function Tab({ tab, chosen, slot, onOpen }: TabProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap role={ROLES.tab} aria-selected={chosen} onPress={() => onOpen(tab.route)} style={slot}>
      <Icon name={tab.icon} ink={chosen ? "accent" : "quiet"} />
      <AppText
        ink={chosen ? "strong" : "quiet"}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.label, chosen && styles.chosenLabel]}
      >
        {i18n._(tab.label)}
      </AppText>
    </Tap>
  );
}

const SLOT_HEIGHT = 66;

const useStyles = themedStyles((look) => {
  const slot = { height: SLOT_HEIGHT, alignItems: "center", gap: 6, paddingTop: 12 } as const;
  return {
    bar: { backgroundColor: look.raised, borderTopWidth: 1, borderColor: look.hairline },
    rail: { backgroundColor: look.raised, borderRightWidth: 1, borderColor: look.hairline },
    across: { flexDirection: "row" },
    barSlot: { ...slot, width: "20%" },
    railSlot: { ...slot, width: RAIL_WIDTH - 1 },
    markerPlace: { position: "absolute", paddingTop: 8 },
    marker: { width: 54, height: 30, borderRadius: CORNERS.pill, backgroundColor: look.tintLine },
    label: { fontSize: 11, lineHeight: 16 },
    chosenLabel: { fontFamily: FACES.strong },
  };
});
