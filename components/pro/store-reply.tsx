import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { STORE_REPLIES } from "@/lib/content/pro";
import { announce } from "@/lib/device/announce";
import { askStore } from "@/lib/state/purchase";

type Ask = (occasion: "buy" | "restore") => Promise<void>;

/** The store's last reply to this screen's buttons, and the way to ask it again. */
export function useStoreReply(): [reply: string | undefined, ask: Ask] {
  const [reply, setReply] = useState<string>();
  const ask: Ask = async (occasion) => {
    setReply(undefined);
    const answer = await askStore(occasion);
    // Unlocking has its own message, which outlives the paywall.
    const text = answer && answer !== "owned" ? STORE_REPLIES[answer] : undefined;
    setReply(text);
    if (text) announce(text);
  };
  return [reply, ask];
}

/** Stays beside the buttons, because "pending" is too much to read in a passing message. */
export function StoreReply({ text }: { text: string | undefined }): ReactElement | null {
  return text ? <AppText kind="small">{text}</AppText> : null;
}
