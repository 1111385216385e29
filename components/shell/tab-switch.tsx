import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTabsHidden } from "@/components/kit/full-screen";
import { InLanguage } from "@/components/kit/in-language";
import { useWindowShape } from "@/components/kit/window-shape";
import { haptic } from "@/lib/device/haptics";

import { MainTabs } from "./main-tabs";
import { Scene, Scenes } from "./scenes";
import { TabShown } from "./screen-stack-content";

interface TabSwitchProps {
  /** The tabs that have been visited. */
  scenes: readonly { key: string; name: string; content: ReactNode }[];
  current: string | undefined;
  onOpen: (name: string) => void;
  /** The open tab was pressed again, which leads to its first screen. */
  onRewind: () => void;
}

/** The open tab and the tab bar. A visited tab shows at once, and the router follows a frame later. */
export function TabSwitch({ scenes, current, onOpen, onRewind }: TabSwitchProps): ReactElement {
  const { hasRail } = useWindowShape();
  const tabsHidden = useTabsHidden();
  const { bottom } = useSafeAreaInsets();
  const [ahead, setAhead] = useState<{ name: string; from: string | undefined }>();
  if (ahead && ahead.from !== current) setAhead(undefined);
  const shown = ahead?.name ?? current;

  const due = useDeferredValue(ahead);
  const follow = useEffectEvent(onOpen);
  useEffect(() => {
    if (due) follow(due.name);
  }, [due]);

  const press = (name: string): void => {
    if (name === shown) return onRewind();
    haptic("tick");
    if (scenes.some((scene) => scene.name === name)) setAhead({ name, from: current });
    else onOpen(name);
  };
  // The bar gets a handler that never changes, or each page that opens would draw all five tabs.
  const latestPress = useRef(press);
  useLayoutEffect(() => {
    latestPress.current = press;
  });
  const pressTab = (name: string): void => latestPress.current(name);

  return (
    <View style={[styles.frame, hasRail && styles.railed]}>
      {/* Without the tab bar, nothing else keeps the screens clear of the system's own. */}
      <View style={[styles.frame, (hasRail || tabsHidden) && { paddingBottom: bottom }]}>
        <Scenes>
          {scenes.map(({ key, name, content }) => (
            <Scene key={key} shown={name === shown}>
              <TabShown value={name === shown}>{content}</TabShown>
            </Scene>
          ))}
        </Scenes>
      </View>
      <InLanguage>{!tabsHidden && <MainTabs current={shown} onOpen={pressTab} />}</InLanguage>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minWidth: 0 },
  railed: { flexDirection: "row-reverse" },
});
