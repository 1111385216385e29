import { type ReactNode, useDeferredValue } from "react";

import { useJournalStore } from "@/lib/state/journal-store";

/** False in the first frame, and at launch until the whole journal has been read. */
export function useAfterFirstFrame(): boolean {
  const isRead = useJournalStore(({ phase }) => phase === "open");
  return useDeferredValue(true, false) && isRead;
}

/** For what can wait a frame, such as a long page's closing sections, so that the rest shows sooner. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useAfterFirstFrame() ? children : null;
}
