import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useLook } from "@/components/kit/look";
import { useCalmMotion } from "@/lib/state/surroundings";

import { screenLayout } from "./screen-stack-content";

/** The stack at the root and in each tab. Pages draw their own title bars. */
export function ScreenStack(): ReactElement {
  const contentStyle = { backgroundColor: useLook().ground };
  const animation = useCalmMotion() ? "fade" : "default";
  // Back is a swipe from the edge only, or dragging a slider to the right would leave the screen.
  const fixed = { headerShown: false, fullScreenGestureEnabled: false };
  return (
    <Stack screenLayout={screenLayout} screenOptions={{ ...fixed, contentStyle, animation }} />
  );
}
