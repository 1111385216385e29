import type { ReactElement } from "react";
import { View } from "react-native";

import type { WashProps } from "./wash";

/** In a browser, expo-linear-gradient would measure itself and draw a second time. */
export function Wash({ from, to, style }: WashProps): ReactElement {
  const gradient: object = { backgroundImage: `linear-gradient(110deg, ${from}, ${to})` };
  return <View style={[style, gradient]} />;
}
