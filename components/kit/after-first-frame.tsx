import { type ReactNode, useDeferredValue } from "react";

/** For what can wait a frame, such as a long page's closing sections, so that the rest shows sooner. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
