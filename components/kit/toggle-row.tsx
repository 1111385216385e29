import type { ReactElement } from "react";
import { Switch } from "react-native-paper";

import { ListRow } from "./list-row";
import { usePaperTheme } from "./paper-theme";

interface ToggleRowProps {
  title: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
  /** Needed when several rows have the same title. */
  label?: string;
}

export function ToggleRow({
  title,
  hint,
  label = title,
  onChange,
  ...state
}: ToggleRowProps): ReactElement {
  const theme = usePaperTheme();
  const control = (
    <Switch
      theme={theme}
      aria-label={label}
      hitSlop={12}
      onValueChange={(value) => void onChange(value)}
      {...state}
    />
  );
  return <ListRow title={title} hint={hint} after={control} />;
}
