import type { ReactElement } from "react";

import { UserText } from "@/components/kit/user-text";
import { cutTo } from "@/lib/journal/text/opening";

/** More than five lines hold on any screen, so a very long text costs no more to lay out. */
const ENOUGH = 800;

export function Excerpt({ text, lines = 5 }: { text: string; lines?: number }): ReactElement {
  return <UserText numberOfLines={lines}>{cutTo(text, ENOUGH)}</UserText>;
}
