import { type ReactElement, useState } from "react";

import { AppText } from "./app-text";
import { ActionButton } from "./buttons";
import { Row } from "./flow";

interface UnsavedProps {
  /** The form holds something other than its saved record. */
  differs: boolean;
  /** Leave it out in a form that has its own way to discard. */
  onDiscard?: () => void;
}

/** For a form that opens on a draft, which would otherwise pass for what is saved. */
export function UnsavedNotice({ differs, onDiscard }: UnsavedProps): ReactElement | null {
  const [resumed, setResumed] = useState(differs);
  if (resumed && !differs) setResumed(false);
  if (!resumed) return null;
  return (
    <Row spread wrap gap="none">
      <AppText kind="hint">Your earlier changes are not saved yet.</AppText>
      {onDiscard && (
        <ActionButton
          label="Discard"
          aria-label="Discard changes"
          tone="plain"
          onPress={onDiscard}
        />
      )}
    </Row>
  );
}
