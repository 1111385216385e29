import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { create } from "zustand";

import { useOnScreen } from "./use-on-screen";
import { WithoutTabs } from "./window-shape";

const useFullScreens = create(() => 0);

export function useTabsHidden(): boolean {
  return useFullScreens((showing) => showing > 0);
}

/** Wraps a route that takes the whole window, with no tab bar or rail. */
export function FullScreen({ children }: { children: ReactNode }): ReactElement {
  const onScreen = useOnScreen();
  useLayoutEffect(() => {
    if (!onScreen) return;
    useFullScreens.setState((showing) => showing + 1);
    return () => useFullScreens.setState((showing) => showing - 1);
  }, [onScreen]);
  return <WithoutTabs value>{children}</WithoutTabs>;
}
