import { type NativeStackNavigationProp, useNavigation } from "expo-router";
import type { ParamListBase } from "expo-router/react-navigation";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useLayoutEffect,
  useState,
} from "react";

import { InLanguage } from "@/components/kit/in-language";
import { JournalSource, useJournalStore } from "@/lib/state/journal-store";

/** True a frame before the router gives the tab its focus. */
export const TabShown = createContext(true);

/** Goes round each screen of a stack. The tabs are a navigator, whose state must stay. */
export function screenLayout(screen: {
  route: { name: string };
  children: ReactNode;
}): ReactElement {
  if (screen.route.name === "(tabs)") return <>{screen.children}</>;
  return (
    <RestsWhileCovered>
      <InLanguage>{screen.children}</InLanguage>
    </RestsWhileCovered>
  );
}

/** The journal's store, telling of edits only while `isShown`, and of the rest on `catchUp`. */
function restingSource(isShown: () => boolean) {
  const missed = new Map<unknown, () => void>();
  const subscribe: typeof useJournalStore.subscribe = (listener) => {
    const stop = useJournalStore.subscribe((now, before) => {
      if (isShown() || now.phase !== before.phase) listener(now, before);
      else missed.set(listener, () => listener(now, before));
    });
    return () => {
      missed.delete(listener);
      stop();
    };
  };
  const catchUp = (): void => {
    missed.forEach((tell) => tell());
    missed.clear();
  };
  const { getState, getInitialState } = useJournalStore;
  return { getState, getInitialState, subscribe, catchUp };
}

/** A covered screen stays mounted, and would otherwise be drawn again at every autosave. */
function RestsWhileCovered({ children }: { children: ReactNode }): ReactElement {
  const screen = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const tabShown = use(TabShown);
  const [source] = useState(() => restingSource(screen.isFocused));
  useLayoutEffect(() => {
    if (!tabShown) return;
    source.catchUp();
    const stops = [
      screen.addListener("focus", source.catchUp),
      // A swipe back uncovers it before it has the focus.
      screen.addListener("transitionStart", source.catchUp),
    ];
    return () => stops.forEach((stop) => stop());
  }, [screen, source, tabShown]);
  return <JournalSource value={source}>{children}</JournalSource>;
}
