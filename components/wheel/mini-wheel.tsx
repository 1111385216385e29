import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { useLook } from "@/components/kit/look";
import { reachOf, spokesPath, wedgePath } from "@/lib/journal/wheel/geometry";
import type { Slice } from "@/lib/journal/wheel/slices";

interface MiniWheelProps {
  slices: readonly Slice[];
  size: number;
  /** Gives each wedge a ghost in its own colour. Leave it off in a long list, to draw less. */
  ghosts?: boolean;
  /** The area whose ghost is brighter. */
  focusId?: string;
}

/** A wheel too small for names. It is decoration: the text beside it says what it shows. */
export function MiniWheel({ slices, size, ghosts, focusId }: MiniWheelProps): ReactElement {
  const look = useLook();
  const count = slices.length;
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden style={{ flexShrink: 0 }}>
      {ghosts ? (
        slices.map(({ id, color }, index) => (
          <Path
            key={id}
            d={wedgePath(index, count, 50)}
            fill={color}
            fillOpacity={id === focusId ? 0.33 : 0.17}
          />
        ))
      ) : (
        <Circle r={50} fill={look.well} />
      )}
      {slices.map(({ id, color, score }, index) =>
        score ? (
          <Path key={id} d={wedgePath(index, count, reachOf(score, 50))} fill={color} />
        ) : null,
      )}
      <Path d={spokesPath(count, 50)} stroke={look.ground} strokeWidth={120 / size} />
    </Svg>
  );
}
