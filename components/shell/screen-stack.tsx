import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useLook } from "@/components/kit/look";
import { useCalmMotion } from "@/lib/state/surroundings";

/** The stack at the root and in each tab. Pages draw their own title bars. */
export function ScreenStack(): ReactElement {
  const contentStyle = { backgroundColor: useLook().ground };
  const animation = useCalmMotion() ? "fade" : "default";
  return <Stack screenOptions={{ headerShown: false, contentStyle, animation }} />;
}
