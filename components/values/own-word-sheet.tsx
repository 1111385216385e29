import type { ReactElement } from "react";
import * as v from "valibot";

import { ActionButton } from "@/components/kit/buttons";
import { Sheet } from "@/components/kit/sheet";
import { TextField } from "@/components/kit/text-field";
import { fitsLimit, hasText, TEXT_LIMITS } from "@/lib/journal/fields";
import type { Value } from "@/lib/journal/schema";
import { clashFor, correctWord, removeWord } from "@/lib/journal/values/choosing";
import { apply, type Outcome } from "@/lib/state/apply";
import { draftSlot, useDraft } from "@/lib/state/drafts";
import { useJournal } from "@/lib/state/journal-store";
import { ask } from "@/lib/state/prompts";

export function OwnWordSheet(props: { value: Value; onClose: () => void }): ReactElement {
  const { value, onClose } = props;
  const [word, setWord, clear] = useDraft(draftSlot(`word:${value.id}`, v.string()), value.word);
  const clash = useJournal((journal) => clashFor(journal, value.id, word));
  const ready = hasText(word) && fitsLimit(word, TEXT_LIMITS.valueWord) && !clash;

  const finish = ({ saved }: Outcome): void => {
    if (!saved) return;
    clear();
    onClose();
  };
  const save = async (): Promise<void> => {
    if (ready) finish(await apply(correctWord, { valueId: value.id, word }));
  };
  const remove = async (): Promise<void> => {
    const sure = await ask({
      title: `Remove ${value.word}?`,
      message:
        "It leaves the list and your chosen values. Anything you wrote about it stays in your past values.",
      action: "Remove",
      destructive: true,
    });
    if (sure) finish(await apply(removeWord, value.id));
  };

  return (
    <Sheet
      title="Your own word"
      onClose={onClose}
      action={<ActionButton label="Save" disabled={!ready} onPress={save} />}
    >
      <TextField
        label="Word"
        value={word}
        limit={TEXT_LIMITS.valueWord}
        error={clash}
        onChangeText={setWord}
        onSubmitEditing={() => void save()}
      />
      <ActionButton label="Remove word" tone="destructive" icon="bin" onPress={remove} />
    </Sheet>
  );
}
