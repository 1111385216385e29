import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Animated, type StyleProp, type ViewStyle } from "react-native";

import { useCalmMotion } from "@/lib/state/surroundings";

export interface SlidingProps {
  x: number;
  y: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Springs to a place on the UI thread. Core Animated keeps Reanimated out of the launch. */
export function Sliding({ x, y, style, children }: SlidingProps): ReactElement {
  const [place] = useState(() => new Animated.ValueXY({ x, y }));
  const calm = useCalmMotion();
  useEffect(() => {
    if (calm) return place.setValue({ x, y });
    const spring = { stiffness: 320, damping: 28, useNativeDriver: true };
    Animated.spring(place, { toValue: { x, y }, ...spring }).start();
  }, [calm, place, x, y]);
  return (
    <Animated.View style={[style, { transform: place.getTranslateTransform() }]}>
      {children}
    </Animated.View>
  );
}
