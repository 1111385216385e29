import type { ReactElement } from "react";

import { topSheet, usePrompts } from "@/lib/state/prompts";

import { AfterFirstFrame } from "./after-first-frame";
import { MessageBar } from "./message-bar";
import { useOnScreen } from "./use-on-screen";

/** Where a page or a sheet makes room for the passing message, so that it covers nothing. */
export function MessagePlace({ sheet }: { sheet?: string }): ReactElement | null {
  const onScreen = useOnScreen();
  const message = usePrompts((all) => onScreen && topSheet(all) === sheet && all.message);
  if (!message) return null;
  // The wait lets a message that is shown on the way out of a screen belong to the next one.
  return (
    <AfterFirstFrame key={message.id}>
      <MessageBar message={message} inSheet={sheet !== undefined} />
    </AfterFirstFrame>
  );
}
