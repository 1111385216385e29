import { Navigator } from "expo-router";
import { NavigationContext } from "expo-router/react-navigation";
import type { ReactElement } from "react";

import { Scene, Scenes } from "./scenes";
import { screenLayout } from "./screen-stack-content";

/** In a browser, expo-router's Stack forces a layout for each stack and builds unused headers. */
export function ScreenStack(): ReactElement {
  return (
    <Navigator>
      <TopScreen />
    </Navigator>
  );
}

// NavigationContent throws unless it renders with its Navigator, so this takes no other hook.
function TopScreen(): ReactElement {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <Scenes>
        {state.routes.map((route, index) => (
          <Scene key={route.key} shown={index === state.index}>
            <NavigationContext value={descriptors[route.key]?.navigation}>
              {screenLayout({ route, children: descriptors[route.key]?.render() })}
            </NavigationContext>
          </Scene>
        ))}
      </Scenes>
    </NavigationContent>
  );
}
