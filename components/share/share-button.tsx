import { type ReactElement, useState } from "react";

import { IconAction } from "@/components/kit/buttons";

export interface ShareSheetProps {
  onClose: () => void;
}

interface ShareButtonProps {
  label: string;
  sheet: (props: ShareSheetProps) => ReactElement;
}

export function ShareButton({ label, sheet }: ShareButtonProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconAction label={label} icon="share" ink="accent" onPress={() => setOpen(true)} />
      {isOpen && sheet({ onClose: () => setOpen(false) })}
    </>
  );
}
