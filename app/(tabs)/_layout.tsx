import type { ReactElement } from "react";

import { MAIN_TABS } from "@/components/shell/main-tabs";
import { TabNavigator } from "@/components/shell/tab-navigator";

export default function TabsFrame(): ReactElement {
  return (
    <TabNavigator>
      {MAIN_TABS.map(({ route }) => (
        <TabNavigator.Screen key={route} name={route} />
      ))}
    </TabNavigator>
  );
}
