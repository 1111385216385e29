import { type ReactNode, useDeferredValue } from "react";

/** The closing sections of a long page. They follow its first frame, so that the top shows sooner. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
