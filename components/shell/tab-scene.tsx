import type { ReactNode } from "react";

/** A phone's navigator already detaches the tabs that are not showing. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
