import { TabRouter, withLayoutContext } from "expo-router";
import { useNavigationBuilder } from "expo-router/react-navigation";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useWindowShape } from "@/components/kit/look";
import { haptic } from "@/lib/device/haptics";

import { MainTabs } from "./main-tabs";
import { Scene, Scenes } from "./scenes";

/**
 * The open tab and the tab bar, for the listed routes only. A tab is drawn on its first visit and
 * then kept. expo-router's ready-made Tabs would also animate and measure on every change.
 */
export const TabNavigator = withLayoutContext(Tabs, undefined, true);

function Tabs(props: { id?: string; children: ReactNode }): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    id: props.id,
    children: props.children,
  });
  const { hasRail } = useWindowShape();
  const current = state.routes[state.index];
  const [visited, setVisited] = useState<readonly string[]>([]);
  if (current && !visited.includes(current.key)) setVisited([...visited, current.key]);

  const open = (name: string): void => {
    const { routes, index } = navigation.getState();
    const here = routes[index];
    if (name !== here?.name) {
      haptic("tick");
      navigation.navigate(name);
    } else if (here.state?.index) {
      navigation.dispatch({ type: "POP_TO_TOP", target: here.state.key });
    }
  };

  return (
    <NavigationContent>
      <View style={[styles.frame, hasRail && styles.railed]}>
        <Scenes>
          {state.routes
            .filter(({ key }) => visited.includes(key))
            .map(({ key }) => (
              <Scene key={key} shown={key === current?.key}>
                {descriptors[key]?.render()}
              </Scene>
            ))}
        </Scenes>
        <MainTabs current={current?.name} onOpen={open} />
      </View>
    </NavigationContent>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, railed: { flexDirection: "row-reverse" } });
