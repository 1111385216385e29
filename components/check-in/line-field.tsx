import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { DraftNotice } from "@/components/kit/draft-notice";
import { Column } from "@/components/kit/flow";
import { writeLine } from "@/lib/journal/check-in/edits";
import { fitsLimit, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { oneLine } from "@/lib/journal/text/one-line";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { useAutosave, useDraftPart } from "@/lib/state/drafts/use-draft";

import { ShortAnswer } from "./short-answer";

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
  return (
    <Column>
      <ShortAnswer
        question={t`What do you notice?`}
        placeholder={t`The month in a line`}
        limit={TEXT_LIMITS.line}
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
