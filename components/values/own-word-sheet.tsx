import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { discardText, TextSheet } from "@/components/kit/text-sheet";
import type { Value } from "@/lib/journal/schema";
import { TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { clashFor, correctWord, removeWord } from "@/lib/journal/values/choosing";
import { apply } from "@/lib/state/apply";
import { currentJournal } from "@/lib/state/journal-store";
import { ask } from "@/lib/state/prompts";

export function OwnWordSheet(props: { value: Value; onClose: () => void }): ReactElement {
  const { value, onClose } = props;
  const draft = `word:${value.id}`;
  const remove = async (): Promise<void> => {
    const sure = await ask({
      title: `Remove ${value.word}?`,
      message:
        "It leaves the list and your chosen values. Anything you wrote about it stays in your past values.",
      action: "Remove",
      destructive: true,
    });
    if (!sure || !(await apply(removeWord, value.id)).saved) return;
    onClose();
    await discardText(draft);
  };

  return (
    <TextSheet
      title="Your own word"
      label="Word"
      draft={draft}
      initial={value.word}
      limit={TEXT_LIMITS.valueWord}
      errorFor={(word) => clashFor(currentJournal(), value.id, word)}
      onSave={(word) => apply(correctWord, { valueId: value.id, word })}
      onClose={onClose}
    >
      <ActionButton label="Remove word" tone="destructive" icon="bin" onPress={remove} />
    </TextSheet>
  );
}
