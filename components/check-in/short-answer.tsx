import type { ComponentProps, ReactElement } from "react";

import { TextField } from "@/components/kit/text-field";

type ShortAnswerProps = Omit<ComponentProps<typeof TextField>, "label"> & { question: string };

/** One line that wraps as it is typed. Enter ends it, and a pasted line break is a space. */
export function ShortAnswer({ onChangeText, ...field }: ShortAnswerProps): ReactElement {
  return (
    <TextField
      label={field.question}
      multiline
      lines={1}
      blurOnSubmit
      returnKeyType="done"
      onChangeText={(text) => onChangeText?.(text.replace(/[\r\n]+/g, " "))}
      {...field}
    />
  );
}
