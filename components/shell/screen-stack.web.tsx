import { Navigator } from "expo-router";
import type { ReactElement } from "react";

import { Scene, Scenes } from "./scenes";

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
        {state.routes.map(({ key }, index) => (
          <Scene key={key} shown={index === state.index}>
            {descriptors[key]?.render()}
          </Scene>
        ))}
      </Scenes>
    </NavigationContent>
  );
}
