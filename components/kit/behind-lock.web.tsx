import type { ReactNode } from "react";

/** A browser has no lock and no app switcher. */
export function BehindLock({ children }: { children: ReactNode }): ReactNode {
  return children;
}
