import { useEffect, useRef } from "react";
import { Platform } from "react-native";

import { announce } from "@/lib/device/announce";

/** Speaks `text` each time it changes. Phones do nothing for a text's `aria-live` or an alert role. */
export function useSpokenChanges(text: string | undefined): void {
  const last = useRef(text);
  useEffect(() => {
    if (text && text !== last.current && Platform.OS !== "web") announce(text);
    last.current = text;
  }, [text]);
}
