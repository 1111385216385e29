import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { DraftNotice } from "@/components/kit/draft-notice";
import { Column } from "@/components/kit/flow";
import { TextField } from "@/components/kit/text-field";
import { writeLine } from "@/lib/journal/check-in/edits";
import { fitsLimit, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { oneLine } from "@/lib/journal/text/one-line";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { useAutosave, useDraftPart } from "@/lib/state/drafts/use-draft";

/** A short text that wraps as it is typed, and which Enter ends. */
export const WRAPPING_LINE = {
  multiline: true,
  lines: 1,
  blurOnSubmit: true,
  returnKeyType: "done",
} as const;

export function useLineFits(id: string): boolean {
  return useDraftPart(DRAFTS.line(id), (line = "") => fitsLimit(line, TEXT_LIMITS.line));
}

/** The month in a line, saved as it is typed. */
export function LineField({ id }: { id: string }): ReactElement {
  const draft = DRAFTS.line(id);
  const { value, onChangeText, ...field } = useAutosave(draft, async (line) =>
    fitsLimit(line, TEXT_LIMITS.line) ? apply(writeLine, { id, line }) : { saved: false },
  );
  // A save tidies the line, and must not take away the space that was just typed.
  const [typed, setTyped] = useState("");
  const question = t`What do you notice?`;
  return (
    <Column>
      <TextField
        label={question}
        question={question}
        placeholder={t`The month in a line`}
        limit={TEXT_LIMITS.line}
        {...WRAPPING_LINE}
        {...field}
        value={oneLine(typed) === value ? typed : value}
        onChangeText={(text) => {
          setTyped(text);
          onChangeText(text);
        }}
      />
      <DraftNotice draft={draft} />
    </Column>
  );
}
