import type { ComponentProps, ReactElement } from "react";

import { PillChoice } from "./pills";
import { Sheet } from "./sheet";

/** A `PillChoice` in a sheet, which closes as an option is chosen. */
export function ChoiceSheet<Value extends string | number>({
  onChange,
  onClose,
  ...choice
}: ComponentProps<typeof PillChoice<Value>> & { onClose: () => void }): ReactElement {
  const choose = (value: Value): unknown => {
    onClose();
    return onChange(value);
  };
  return (
    <Sheet title={choice.label} onClose={onClose}>
      <PillChoice {...choice} onChange={choose} />
    </Sheet>
  );
}
