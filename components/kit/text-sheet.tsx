import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";

import { fitsLimit, hasText, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import type { Outcome } from "@/lib/state/apply";
import { useDraft } from "@/lib/state/drafts/use-draft";
import type { Draft } from "@/lib/state/drafts/versions";

import { ActionButton } from "./buttons";
import { DraftNotice } from "./draft-notice";
import { Sheet } from "./sheet";
import { usePress } from "./tap";
import { TextField } from "./text-field";

interface TextSheetProps {
  title: string;
  label: string;
  /** Keeps the text if the sheet is closed without saving. */
  draft: Draft<string>;
  initial?: string;
  /** Makes the text required, and Enter saves it. Without a limit it is prose, and may be left empty. */
  limit?: number;
  /** Why this text cannot be saved. It is shown beside the field, and Save waits. */
  errorFor?: (text: string) => string | undefined;
  onSave: (text: string) => Promise<Outcome>;
  onClose: () => void;
  /** Shown under the field. */
  children?: ReactNode;
}

/** A sheet that asks for one piece of text. */
export function TextSheet({
  title,
  label,
  draft,
  initial = "",
  limit,
  errorFor,
  onSave,
  onClose,
  children,
}: TextSheetProps): ReactElement {
  const { value: text, change: setText, save: saveText } = useDraft(draft, initial);
  const isProse = limit === undefined;
  const error = errorFor?.(text);
  const ready = (isProse || hasText(text)) && fitsLimit(text, limit ?? TEXT_LIMITS.prose) && !error;
  const save = usePress(async () => {
    if (ready && (await saveText(onSave)).saved) onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      action={<ActionButton label={t`Save`} disabled={!ready} onPress={save} />}
    >
      <TextField
        label={label}
        value={text}
        // A short text wraps as it is typed, but a pasted line break is not part of it.
        onChangeText={(typed) => setText(isProse ? typed : typed.replace(/[\r\n]+/g, " "))}
        limit={limit}
        error={error}
        multiline
        autoFocus
        {...(!isProse && {
          lines: limit > TEXT_LIMITS.valueWord ? 2 : 1,
          blurOnSubmit: true,
          returnKeyType: "done",
          onSubmitEditing: save,
        })}
      />
      <DraftNotice draft={draft} />
      {children}
    </Sheet>
  );
}
