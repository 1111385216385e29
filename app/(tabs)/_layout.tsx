import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { useLook, useWindowShape } from "@/components/kit/look";
import { MAIN_TABS, MainTabs } from "@/components/shell/main-tabs";
import { TabScene } from "@/components/shell/tab-scene";

export default function TabsFrame(): ReactElement {
  const sceneStyle = { backgroundColor: useLook().ground };
  const tabBarPosition = useWindowShape().hasRail ? "left" : "bottom";
  return (
    <Tabs
      tabBar={(props) => <MainTabs {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, sceneStyle, tabBarPosition }}
    >
      {MAIN_TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
