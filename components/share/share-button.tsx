import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { ActionButton, IconAction } from "@/components/kit/buttons";

export interface ShareSheetProps {
  title: string;
  onClose: () => void;
}

interface ShareButtonProps {
  /** Names both the button and the sheet that it opens. */
  title: string;
  /** The icon alone. */
  compact?: boolean;
  sheet: (props: ShareSheetProps) => ReactElement;
}

export function ShareButton({ title, compact, sheet }: ShareButtonProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const opener = { icon: "share", onPress: () => setOpen(true) } as const;
  return (
    <>
      {compact ? (
        <IconAction label={title} ink="accent" {...opener} />
      ) : (
        <ActionButton label={t`Share`} aria-label={title} tone="tinted" fill {...opener} />
      )}
      {isOpen && sheet({ title, onClose: () => setOpen(false) })}
    </>
  );
}
