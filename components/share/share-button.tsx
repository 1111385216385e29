import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { ActionButton, IconAction } from "@/components/kit/buttons";

export interface ShareSheetProps {
  onClose: () => void;
}

interface ShareButtonProps {
  label: string;
  /** The icon alone. */
  compact?: boolean;
  sheet: (props: ShareSheetProps) => ReactElement;
}

export function ShareButton({ label, compact, sheet }: ShareButtonProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const opener = { icon: "share", onPress: () => setOpen(true) } as const;
  return (
    <>
      {compact ? (
        <IconAction label={label} ink="accent" {...opener} />
      ) : (
        <ActionButton label={t`Share`} aria-label={label} tone="tinted" fill {...opener} />
      )}
      {isOpen && sheet({ onClose: () => setOpen(false) })}
    </>
  );
}
