import type { ReactElement } from "react";

import { AppText } from "./app-text";
import { Column } from "./flow";
import { UserText, type UserTextProps } from "./user-text";

/** The user's text under a small label. Unlike `OwnWords` it has no button, so a `Tap` can hold it. */
export function Quotation({
  label,
  fill,
  ...text
}: UserTextProps & { label: string }): ReactElement {
  return (
    <Column gap="none" fill={fill}>
      <AppText kind="hint">{label}</AppText>
      <UserText {...text} />
    </Column>
  );
}
