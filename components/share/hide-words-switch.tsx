import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { ActionButton, IconAction } from "@/components/kit/buttons";
import { useWindowShape } from "@/components/kit/window-shape";
import { setWordsHidden, useWordsHidden } from "@/lib/state/hidden-words";

/** For a page's bar. It is the icon alone when `compact`, and wherever the bar has little room. */
export function HideWordsSwitch({ compact }: { compact?: boolean }): ReactElement {
  const hidden = useWordsHidden();
  const { largeText, width } = useWindowShape();
  const control = {
    role: "switch",
    "aria-checked": hidden,
    label: t`Hide words`,
    icon: hidden ? "eyeShut" : "eye",
    onPress: () => setWordsHidden(!hidden),
  } as const;
  return compact || largeText || width < 360 ? (
    <IconAction {...control} ink={hidden ? "accent" : "soft"} />
  ) : (
    <ActionButton {...control} tone={hidden ? "solid" : "outline"} />
  );
}
