import type { ReactNode } from "react";

export function RestoreOffer({ children }: { children: ReactNode }): ReactNode {
  return children;
}
