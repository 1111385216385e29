import type { ReactElement } from "react";

import type { Ink } from "@/lib/look/look";

import { useLook } from "./look";
import { Path, Svg } from "./plain-svg";

const RING = "M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0";
const EYE =
  "M2.5 12S6 5.5 12 5.5 21.5 12 21.5 12 18 18.5 12 18.5 2.5 12 2.5 12zM9 12a3 3 0 1 0 6 0a3 3 0 1 0-6 0";

/** Outlines on a 24-point grid. */
const DRAWINGS = {
  wheel: `${RING}M12 3v18M3 12h18M5.6 5.6l12.8 12.8M18.4 5.6L5.6 18.4`,
  gem: "M7 4.5h10l4 5.5-9 10-9-10zM3 10h18",
  compass: `${RING}M15.5 8.5l-2 5-5 2 2-5z`,
  page: "M7 3.5h10a2 2 0 0 1 2 2v13a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-13a2 2 0 0 1 2-2zM9 8.5h6M9 12h6M9 15.5h3.5",
  sliders:
    "M4 8h3M11 8h9M4 16h9M17 16h3M7 8a2 2 0 1 0 4 0a2 2 0 1 0-4 0M13 16a2 2 0 1 0 4 0a2 2 0 1 0-4 0",
  left: "M14.5 5.5L8 12l6.5 6.5",
  right: "M9.5 5.5L16 12l-6.5 6.5",
  up: "M5.5 14.5L12 8l6.5 6.5",
  down: "M5.5 9.5L12 16l6.5-6.5",
  close: "M6 6l12 12M18 6L6 18",
  check: "M5 12.5l4.5 4.5L19 7.5",
  plus: "M12 5v14M5 12h14",
  minus: "M5 12h14",
  lock: "M7 11h10a1.5 1.5 0 0 1 1.5 1.5v6A1.5 1.5 0 0 1 17 20H7a1.5 1.5 0 0 1-1.5-1.5v-6A1.5 1.5 0 0 1 7 11zM8.5 11V8a3.5 3.5 0 0 1 7 0v3",
  bin: "M4.5 7h15M9.5 7V4.5h5V7M6.5 7l1 13h9l1-13M10.5 11v5M13.5 11v5",
  pencil: "M4 20l1-4.5L16 4.5l3.5 3.5-11 11zM13.5 7l3.5 3.5",
  eye: EYE,
  eyeShut: `${EYE}M4.5 20l15-16`,
  share: "M12 15V4M8 7.5l4-4 4 4M5.5 12.5V20h13v-7.5",
  bookmark: "M7 4h10v16l-5-4-5 4z",
  search: "M4 10.5a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0-13 0M15.2 15.2L20 20",
  play: "M8 5v14l11-7z",
  undo: "M9 5L4.5 9.5 9 14M4.5 9.5H15a4.75 4.75 0 0 1 0 9.5h-4",
  heart: "M12 20s-8-4.7-8-10.3A4.4 4.4 0 0 1 12 7.2a4.4 4.4 0 0 1 8 2.5C20 15.3 12 20 12 20z",
} as const;

export type IconName = keyof typeof DRAWINGS;

interface IconProps {
  name: IconName;
  ink?: Ink;
  size?: number;
  filled?: boolean;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, ink = "soft", size = 22, filled }: IconProps): ReactElement {
  const colour = useLook()[ink];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path
        d={DRAWINGS[name]}
        fill={filled ? colour : "none"}
        stroke={colour}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
