import type { ReactElement } from "react";
import { Platform } from "react-native";

import { TextField } from "@/components/kit/text-field";

interface KeyFieldProps {
  label: string;
  value: string;
  error?: string;
  onChange: (typed: string) => void;
  onSubmit: () => void;
}

/** Has a Latin keyboard that neither corrects the key nor learns it. */
export function KeyField({ onChange, onSubmit, ...field }: KeyFieldProps): ReactElement {
  return (
    <TextField
      {...field}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      autoFocus
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      keyboardType={Platform.select({ ios: "ascii-capable", android: "visible-password" })}
    />
  );
}
