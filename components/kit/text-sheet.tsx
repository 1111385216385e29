import type { ReactElement, ReactNode } from "react";
import * as v from "valibot";

import { fitsLimit, hasText, TEXT_LIMITS } from "@/lib/journal/fields";
import type { Outcome } from "@/lib/state/apply";
import { draftSlot, useDraft } from "@/lib/state/drafts";

import { ActionButton } from "./buttons";
import { Sheet } from "./sheet";
import { TextField } from "./text-field";
import { useOnce } from "./use-once";

interface TextSheetProps {
  title: string;
  label: string;
  /** The name of the draft that keeps the text if the sheet is closed without saving. */
  draft: string;
  initial?: string;
  /** Makes the text required, and Enter saves it. Without a limit it is prose, and may be left empty. */
  limit?: number;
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
  onSave,
  onClose,
  children,
}: TextSheetProps): ReactElement {
  const [text, setText, clear] = useDraft(draftSlot(draft, v.string()), initial);
  const isProse = limit === undefined;
  const ready = (isProse || hasText(text)) && fitsLimit(text, limit ?? TEXT_LIMITS.prose);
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
        onChangeText={setText}
        limit={limit}
        multiline
        autoFocus
        {...(!isProse && {
          lines: 2,
          blurOnSubmit: true,
          returnKeyType: "done",
          onSubmitEditing: save,
        })}
      />
      {children}
    </Sheet>
  );
}
