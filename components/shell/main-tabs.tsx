import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Icon, type IconName } from "@/components/kit/icon";
import { RAIL_WIDTH, themedStyles, useWindowShape } from "@/components/kit/look";
import { Tap } from "@/components/kit/tap";
import { haptic } from "@/lib/device/haptics";
import { CORNERS, GAPS } from "@/lib/look/scales";
import { FACES } from "@/lib/look/type";

import { Sliding } from "./sliding";

export const MAIN_TABS: readonly { route: string; label: string; icon: IconName }[] = [
  { route: "wheel", label: "Wheel", icon: "wheel" },
  { route: "values", label: "Values", icon: "gem" },
  { route: "compass", label: "Compass", icon: "compass" },
  { route: "summary", label: "Summary", icon: "page" },
  { route: "more", label: "More", icon: "sliders" },
];

/** The bar at the bottom of a phone, or the rail at the left of a wide window. */
export function MainTabs({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { hasRail, width } = useWindowShape();
  const current = state.routes[state.index]?.name;
  const index = MAIN_TABS.findIndex(({ route }) => route === current);

  const open = (name: string): void => {
    const target = state.routes.find((route) => route.name === name)?.key;
    // The tab's stack hears this, and returns to its first screen if the tab is already open.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    if (name === current) return;
    haptic("tick");
    navigation.navigate(name);
  };

  const edge = hasRail
    ? [styles.rail, { paddingTop: insets.top + GAPS.inset, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];
  const slot = hasRail ? styles.railSlot : styles.barSlot;
  return (
    <View role="navigation" style={edge}>
      <View role="tablist" style={!hasRail && styles.across}>
        <Sliding
          x={hasRail ? 0 : (index * width) / MAIN_TABS.length}
          y={hasRail ? index * SLOT_HEIGHT : 0}
          style={[slot, styles.markerPlace]}
        >
          <View style={styles.marker} />
        </Sliding>
        {MAIN_TABS.map(({ route, label, icon }) => (
          <Tap
            key={route}
            role="tab"
            aria-selected={route === current}
            onPress={() => open(route)}
            style={slot}
          >
            <Icon name={icon} ink={route === current ? "accent" : "quiet"} />
            <AppText
              ink={route === current ? "strong" : "quiet"}
              maxFontSizeMultiplier={1.2}
              style={[styles.label, route === current && styles.currentLabel]}
            >
              {label}
            </AppText>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const SLOT_HEIGHT = 66;

const useStyles = themedStyles((look) => {
  const slot = { height: SLOT_HEIGHT, alignItems: "center", gap: 7, paddingTop: 12 } as const;
  return {
    bar: { backgroundColor: look.raised, borderTopWidth: 1, borderColor: look.hairline },
    rail: { backgroundColor: look.raised, borderRightWidth: 1, borderColor: look.hairline },
    across: { flexDirection: "row" },
    barSlot: { ...slot, width: "20%" },
    railSlot: { ...slot, width: RAIL_WIDTH - 1 },
    markerPlace: { position: "absolute", paddingTop: 8 },
    marker: { width: 54, height: 30, borderRadius: CORNERS.pill, backgroundColor: look.tintLine },
    label: { fontSize: 11, lineHeight: 14 },
    currentLabel: { fontFamily: FACES.strong },
  };
});
