import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { useLook } from "@/components/kit/look";
import { spokesPath, wedgePath } from "@/lib/journal/wheel/geometry";
import type { Slice } from "@/lib/journal/wheel/slices";
import { wedgeShapes } from "@/lib/journal/wheel/wedge-shapes";

interface MiniWheelProps {
  slices: readonly Slice[];
  size: number;
  /** Gives each wedge a ghost in its own colour. Leave it off in a long list, to draw less. */
  ghosts?: boolean;
  /** The area whose ghost is brighter. */
  focusId?: string;
}

const RADIUS = 50;

/** A wheel too small for names. It is decoration: the text beside it says what it shows. */
export function MiniWheel({ slices, size, ghosts, focusId }: MiniWheelProps): ReactElement {
  const look = useLook();
  const count = slices.length;
  const wedges = slices.map(({ id, color, score }, index) => ({
    id,
    color,
    ...wedgeShapes(index, count, RADIUS, score),
  }));
  const rated = count > 0 ? wedges.map(({ ghost }) => ghost).join("") : wedgePath(0, 1, RADIUS);
  const point = (2 * RADIUS) / size;
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden style={{ flexShrink: 0 }}>
      {ghosts && count > 0 ? (
        wedges.map(({ id, color, ghost }) =>
          ghost ? (
            <Path key={id} d={ghost} fill={color} fillOpacity={id === focusId ? 0.33 : 0.17} />
          ) : null,
        )
      ) : (
        <Path d={rated} fill={look.well} />
      )}
      {wedges.map(({ id, color, fill }) => (fill ? <Path key={id} d={fill} fill={color} /> : null))}
      <Path d={spokesPath(count, RADIUS)} stroke={look.ground} strokeWidth={1.2 * point} />
      {wedges.map(({ id, color, outline }) =>
        outline ? (
          <Path
            key={id}
            d={outline}
            fill="none"
            stroke={color}
            strokeWidth={(id === focusId ? 2 : 0.7) * point}
            strokeLinejoin="round"
          />
        ) : null,
      )}
    </Svg>
  );
}
