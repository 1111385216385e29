import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import type { GAPS } from "@/lib/look/scales";

import { Column } from "./flow";

/** Longer than the gap in a double tap, and shorter than it takes to read a word. */
export const SETTLING_MS = 300;

/** True for a moment after the first render, and after each change of `turn`. */
export function useSettling(turn = 0): boolean {
  const [settled, setSettled] = useState<number>();
  useEffect(() => {
    const wait = setTimeout(() => setSettled(turn), SETTLING_MS);
    return () => clearTimeout(wait);
  }, [turn]);
  return settled !== turn;
}

interface SettlingProps {
  /** Changes whenever a tap puts something new under the finger. */
  turn?: number;
  gap?: keyof typeof GAPS;
  children: ReactNode;
}

/** A column that ignores touches as it appears or changes, so that a double tap acts once. */
export function Settling({ turn, gap, children }: SettlingProps): ReactElement {
  const settling = useSettling(turn);
  return (
    // Flattening the view as it settles would move its children, and a screen reader's focus.
    <Column gap={gap} collapsable={false} style={settling && styles.untouchable}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: "none" } });
