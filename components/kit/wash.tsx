import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import type { ViewStyle } from "react-native";

export interface WashProps {
  from: string;
  to: string;
  style: ViewStyle;
}

/** A gradient that runs down and to the right. */
export function Wash({ from, to, style }: WashProps): ReactElement {
  return (
    <LinearGradient
      colors={[from, to]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={style}
    />
  );
}
