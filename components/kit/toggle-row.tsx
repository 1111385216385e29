import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { Switch } from "react-native-paper";

import { isLocked } from "@/lib/device/lock-status";

import { ListRow } from "./list-row";
import { usePaperTheme } from "./paper-theme";

interface ToggleRowProps {
  title: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  /** Needed when several rows have the same title. */
  label?: string;
}

export function ToggleRow({
  title,
  hint,
  label = title,
  value,
  onChange,
}: ToggleRowProps): ReactElement {
  const theme = usePaperTheme();
  const change = (wanted: boolean): void => void (isLocked() || onChange(wanted));
  const control = (
    <Switch
      theme={theme}
      // Not `aria-label`, which a phone's switch ignores.
      accessibilityLabel={label}
      onValueChange={change}
      value={value}
    />
  );
  // The whole row is the target for a thumb. A keyboard or a screen reader finds only the switch.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => change(!value)}>
      <ListRow title={title} hint={hint} after={control} />
    </Pressable>
  );
}
