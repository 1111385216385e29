import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { TextSheet } from "@/components/kit/text-sheet";
import type { Value } from "@/lib/journal/schema";
import { TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { correctWord, removeWord } from "@/lib/journal/values/own-words";
import { wordClash } from "@/lib/journal/values/word-matching";
import { isolated } from "@/lib/language/names";
import { wordText } from "@/lib/language/value-words";
import { clashText } from "@/lib/language/values";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { currentJournal } from "@/lib/state/journal-store";
import { ask } from "@/lib/state/prompts";

import { saveWordings } from "./meaning-drafts";

export function OwnWordSheet(props: { value: Value; onClose: () => void }): ReactElement {
  const { value, onClose } = props;
  const remove = async (): Promise<void> => {
    const word = isolated(value.word);
    const sure = await ask({
      title: t`Remove “${word}”?`,
      message: t`It leaves the list and your chosen values. Any meaning that you gave it stays in your past values.`,
      action: t`Remove`,
      destructive: true,
    });
    if (!sure || !(await saveWordings([value.id]))) return;
    if ((await apply(removeWord, value.id)).saved) onClose();
  };
  const errorFor = (word: string): string | undefined => {
    const clash = wordClash(currentJournal(), { valueId: value.id, word }, wordText);
    return clash && clashText(clash);
  };

  return (
    <TextSheet
      title={t`Your own word`}
      label={t`Word`}
      draft={DRAFTS.word(value.id)}
      initial={value.word}
      limit={TEXT_LIMITS.valueWord}
      errorFor={errorFor}
      onSave={(word) => apply(correctWord, { valueId: value.id, word })}
      onClose={onClose}
    >
      <ActionButton label={t`Remove word`} tone="destructive" icon="bin" onPress={remove} />
    </TextSheet>
  );
}
