import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { TextSheet } from "@/components/kit/text-sheet";
import { addAnchor, deleteAnchor, rewordAnchor } from "@/lib/journal/compass/anchors";
import type { Anchor } from "@/lib/journal/schema";
import { TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { anchorWords } from "@/lib/language/compass";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { askToDelete } from "@/lib/state/prompts";

/** An anchor, or only the kind of one that is yet to be added. */
export type OpenAnchor = Pick<Anchor, "kind"> & Partial<Anchor>;

export function AnchorSheet({
  anchor,
  onClose,
}: {
  anchor: OpenAnchor;
  onClose: () => void;
}): ReactElement {
  const { id, kind } = anchor;
  const { add, question } = anchorWords(kind);
  const remove = async (): Promise<void> => {
    if (!id || !(await askToDelete(t`Delete this anchor?`, anchor.text))) return;
    onClose();
    await apply(deleteAnchor, id);
  };
  return (
    <TextSheet
      title={id ? t`Edit anchor` : add}
      label={question}
      draft={DRAFTS.anchor(kind, id)}
      initial={anchor.text}
      limit={TEXT_LIMITS.anchor}
      onSave={(text) => (id ? apply(rewordAnchor, { id, text }) : apply(addAnchor, { kind, text }))}
      onClose={onClose}
    >
      {id ? <ActionButton label={t`Delete anchor`} tone="destructive" onPress={remove} /> : null}
    </TextSheet>
  );
}
