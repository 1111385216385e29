import type { ReactElement, ReactNode } from "react";
import * as v from "valibot";

import { fitsLimit, hasText, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import type { Outcome } from "@/lib/state/apply";
import { commitSlot, draftSlot, type Slot, useDraft } from "@/lib/state/drafts";

import { ActionButton } from "./buttons";
import { Sheet } from "./sheet";
import { TextField } from "./text-field";
import { UnsavedNotice } from "./unsaved-notice";
import { useOnce } from "./use-once";

interface TextSheetProps {
  title: string;
  label: string;
  /** The name of the draft that keeps the text if the sheet is closed without saving. */
  draft: string;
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

const textSlot = (draft: string): Slot<string> => draftSlot(draft, v.string());

/** Forgets unsaved text, once the record that it belongs to is gone. */
export function discardText(draft: string): Promise<void> {
  return commitSlot(textSlot(draft), undefined);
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
  const [text, setText, clear] = useDraft(textSlot(draft), initial);
  const isProse = limit === undefined;
  const error = errorFor?.(text);
  const ready = (isProse || hasText(text)) && fitsLimit(text, limit ?? TEXT_LIMITS.prose) && !error;
  const save = useOnce(async () => {
    if (!ready || !(await onSave(text)).saved) return false;
    clear();
    onClose();
    return true;
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      action={<ActionButton label="Save" disabled={!ready} onPress={save} />}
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
      <UnsavedNotice differs={initial !== "" && text !== initial} onDiscard={clear} />
      {children}
    </Sheet>
  );
}
