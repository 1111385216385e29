import { TabRouter, withLayoutContext } from "expo-router";
import { useNavigationBuilder } from "expo-router/react-navigation";
import { type ReactElement, type ReactNode, useState } from "react";

import { TabSwitch } from "./tab-switch";

/**
 * Tabs for the listed routes only. A tab is drawn on its first visit and then kept. expo-router's
 * ready-made Tabs would also animate and measure on every change.
 */
export const TabNavigator = withLayoutContext(Tabs, undefined, true);

function Tabs(props: { id?: string; children: ReactNode }): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    id: props.id,
    children: props.children,
  });
  const current = state.routes[state.index];
  const [visited, setVisited] = useState<readonly string[]>([]);
  if (current && !visited.includes(current.key)) setVisited([...visited, current.key]);

  const scenes = state.routes
    .filter(({ key }) => visited.includes(key))
    .map(({ key, name }) => ({ key, name, content: descriptors[key]?.render() }));
  const rewind = (): void => {
    const { routes, index } = navigation.getState();
    const stack = routes[index]?.state;
    if (stack?.index) navigation.dispatch({ type: "POP_TO_TOP", target: stack.key });
  };

  return (
    <NavigationContent>
      <TabSwitch
        scenes={scenes}
        current={current?.name}
        onOpen={(name) => navigation.navigate(name)}
        onRewind={rewind}
      />
    </NavigationContent>
  );
}
