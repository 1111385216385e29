import type { ReactElement } from "react";

import { useLook } from "@/components/kit/look";
import { useWindowShape } from "@/components/kit/window-shape";
import { LifeWheel } from "@/components/wheel/life-wheel";
import type { Slice } from "@/lib/journal/wheel/slices";
import { tinted } from "@/lib/look/colour";

/** Above a form, a wheel takes this `share` of the window's height. Beside one it takes more. */
export function useWheelSize(share: number): number {
  const { columnWidth, hasColumns, height } = useWindowShape();
  return Math.round(Math.min(columnWidth, Math.max(240, height * (hasColumns ? 0.55 : share))));
}

interface AreaWheelProps {
  slices: readonly Slice[];
  areaId: string;
  /** Marked by a dashed arc. */
  hoped?: number;
  onChoose: (areaId: string) => void;
}

/** One area in front and the others standing back, each a touch away. */
export function AreaWheel({ slices, areaId, hoped, onChoose }: AreaWheelProps): ReactElement {
  const { ground } = useLook();
  return (
    <LifeWheel
      slices={slices.map((slice) =>
        slice.id === areaId
          ? { ...slice, earlier: hoped }
          : { ...slice, earlier: undefined, color: tinted(ground, slice.color, 0.4) },
      )}
      size={useWheelSize(0.3)}
      focusId={areaId}
      onPressArea={onChoose}
    />
  );
}
