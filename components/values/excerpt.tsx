import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";

/** More than five lines hold on any screen, so a very long text costs no more to lay out. */
const ENOUGH = 800;

export function Excerpt({ text }: { text: string }): ReactElement {
  return (
    <AppText kind="words" numberOfLines={5}>
      {text.slice(0, ENOUGH)}
    </AppText>
  );
}
