import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useWindowShape } from "@/components/kit/window-shape";

interface FormLayout {
  /** The toggle and the wheel stay in view while the rest scrolls. */
  pinned: boolean;
  /** They stand in a column of their own. */
  split: boolean;
  width: number;
  wheelSize: number;
}

/** Below this height there would be no room left to scroll the sliders in, under the wheel. */
const STACKS_FROM = 460;
/** The title bar, the toggle and the row that holds Save. */
const BARS = 184;

export function useFormLayout(): FormLayout {
  const { pageWidth, columnWidth, gutter, hasColumns, largeText, ...window } = useWindowShape();
  const { top, bottom } = useSafeAreaInsets();
  const height = window.height - top - bottom;
  const stacks = height >= STACKS_FROM;
  const split = !largeText && (hasColumns || (!stacks && pageWidth > STACKS_FROM));
  const pinned = split || (!largeText && stacks);
  const width = !split ? pageWidth : hasColumns ? columnWidth : (pageWidth - gutter) / 2;
  const room = split ? height - BARS : pinned ? height * 0.38 : Math.max(280, height * 0.5);
  return { pinned, split, width, wheelSize: Math.floor(Math.min(width, room)) };
}
